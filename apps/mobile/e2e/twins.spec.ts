import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { answerPairs, startRanking } from './support/rankingFlow';
import { createRestaurants, rankRestaurants } from './support/restaurants';
import { createRestaurantNames } from './support/social';
import { createUser } from './support/users';

async function openTwins(page: Page) {
  await page.getByRole('tab', { name: 'Me' }).click();
  await page.getByRole('button', { name: 'See all taste twins' }).click();
}

test('acceptance 7: with 4 ranked places, Taste twins asks for 5', async ({
  page,
  openApp,
  user,
  origin,
}) => {
  await rankRestaurants(user, await createRestaurants(user, origin, createRestaurantNames(4)));
  await openApp({ user });

  await openTwins(page);

  await expect(
    page.getByRole('heading', { name: 'Rank 5 places to find your taste twins' }),
  ).toBeVisible();
  await expect(page.getByRole('progressbar', { name: '4 of 5 ranked' })).toBeVisible();
});

test('5 ranked places that nobody shares show "No twins yet"', async ({
  page,
  openApp,
  user,
  origin,
}) => {
  await rankRestaurants(user, await createRestaurants(user, origin, createRestaurantNames(5)));
  await openApp({ user });

  await openTwins(page);

  await expect(page.getByRole('heading', { name: 'No twins yet' })).toBeVisible();
});

test('ranking a fifth shared place finds a twin and their favourite', async ({
  page,
  openApp,
  user,
  origin,
}) => {
  const similarUser = await createUser({ nickname: 'mandu_fan' });
  // The suffix keeps Search from finding the restaurants of other tests.
  const fifthName = `Fifth ${Date.now().toString(36)}`;
  const names = ['Hidden Gem', ...createRestaurantNames(4), fifthName];
  const restaurants = await createRestaurants(similarUser, origin, names);
  await rankRestaurants(similarUser, restaurants);
  await rankRestaurants(user, restaurants.slice(1, 5));
  await openApp({ user });

  await startRanking(page, fifthName);
  await answerPairs(page, fifthName, names);
  await page.getByRole('button', { name: 'See My Ranking' }).click();
  await openTwins(page);

  await expect(page.getByRole('button', { name: /mandu_fan.*100%.*5 shared/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /1 twin.*Hidden Gem/ })).toBeVisible();
});

test("a twin's profile shows where the rankings agree and differ", async ({
  page,
  openApp,
  user,
  origin,
}) => {
  const similarUser = await createUser({ nickname: 'mandu_fan' });
  const restaurants = await createRestaurants(similarUser, origin, createRestaurantNames(5));
  await rankRestaurants(similarUser, [...restaurants.slice(1), restaurants[0]]);
  await rankRestaurants(user, restaurants);
  await openApp({ user });
  await openTwins(page);

  await page.getByRole('button', { name: /mandu_fan/ }).click();

  await expect(page.getByText('60% taste match')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Where you agree' })).toContainText('Kitchen 2');
  await expect(page.getByRole('group', { name: 'Where you differ most' })).toContainText(
    'Kitchen 1',
  );
});
