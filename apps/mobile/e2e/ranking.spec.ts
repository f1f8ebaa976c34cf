import type { Page } from '@playwright/test';

import { getSignInCode } from './support/devServer';
import { expect, test } from './support/fixtures';
import {
  answerPairs,
  chooseVisitAction,
  expectListedNames,
  locateCard,
  startRanking,
} from './support/rankingFlow';
import {
  addRankers,
  createRestaurants,
  listRankedVisits,
  rankRestaurants,
} from './support/restaurants';
import { createUniqueEmail, type TestUser } from './support/users';

/** Best first. */
const NAMES = 'Acorn Basil Cumin Dill Endive Fennel Ginger Hazel Juniper Kale'.split(' ');

/** A suffix keeps Search from finding the restaurants of other tests. */
function createNames(count: number): string[] {
  const suffix = Date.now().toString(36);
  return NAMES.slice(0, count).map((name) => `${name} ${suffix}`);
}

async function getRating(user: TestUser, { id }: { id: string }) {
  const { data } = await user.api.GET('/restaurants/{id}', { params: { path: { id } } });
  return { elo: data.elo, comparisonCount: data.comparisonCount };
}

async function expectServerRanking(user: TestUser, expected: string[]) {
  const listNames = async () => (await listRankedVisits(user)).map((item) => item.restaurant.name);
  await expect.poll(listNames).toEqual(expected);
}

async function expectRanking(page: Page, user: TestUser, expected: string[]) {
  await page.getByRole('button', { name: 'See My Ranking' }).click();
  await expectListedNames(page, expected);
  await expectServerRanking(user, expected);
}

test('acceptance 2: the first restaurant takes position 1 without a comparison', async ({
  page,
  user,
  origin,
  openApp,
}) => {
  const names = createNames(1);
  await createRestaurants(user, origin, names);
  await openApp({ user });

  await startRanking(page, names[0]);

  expect(await answerPairs(page, names[0], names)).toBe(0);
  await expectRanking(page, user, names);
  expect((await listRankedVisits(user))[0].position).toBe(1);
});

test('acceptance 3: an eighth restaurant lands where at most three answers imply', async ({
  page,
  user,
  origin,
  openApp,
}) => {
  const names = createNames(8);
  const restaurants = await createRestaurants(user, origin, names);
  await rankRestaurants(user, [...restaurants.slice(0, 5), ...restaurants.slice(6)]);
  await openApp({ user });

  await startRanking(page, names[5]);

  expect(await answerPairs(page, names[5], names)).toBeLessThanOrEqual(3);
  await expect(page.getByRole('heading', { name: "It's your #6" })).toBeVisible();
  await expectRanking(page, user, names);
});

test('acceptance 4: choosing A over B moves 1500 and 1500 to 1516 and 1484', async ({
  page,
  user,
  origin,
  openApp,
}) => {
  const [a, b] = await createRestaurants(user, origin, createNames(2));
  await rankRestaurants(user, [b]);
  await openApp({ user });

  await startRanking(page, a.name);
  await locateCard(page, a.name).click();

  await expect.poll(() => getRating(user, a)).toEqual({ elo: 1516, comparisonCount: 1 });
  expect(await getRating(user, b)).toEqual({ elo: 1484, comparisonCount: 1 });
});

test('acceptance 8: the tenth restaurant in a neighbourhood earns its badge, with a toast', async ({
  page,
  user,
  origin,
  openApp,
}) => {
  const names = createNames(10);
  const restaurants = await createRestaurants(user, origin, names);
  await rankRestaurants(user, restaurants.slice(0, 9));
  await openApp({ user });

  await startRanking(page, names[9]);
  await answerPairs(page, names[9], names);

  await expect(page.getByRole('alert').filter({ hasText: 'Testville master' })).toBeVisible();
  await expect(page.getByRole('listitem').filter({ hasText: 'Testville master' })).toBeVisible();
});

test('a new user signs in, registers eight restaurants and changes the top three', async ({
  page,
  user,
  origin,
  openApp,
}) => {
  test.slow();
  const names = createNames(8);
  const restaurants = await createRestaurants(user, origin, names);
  await addRankers(restaurants, { rankerCount: 2 });
  await addRankers(restaurants.slice(5), { rankerCount: 1 });
  const topThree = page.getByRole('region', { name: 'Top three nearby' });
  await openApp();
  await expect(topThree).toContainText(names[7]);

  const email = createUniqueEmail();
  await page.getByRole('tab', { name: 'Ranking' }).click();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await codeField.waitFor();
  await codeField.fill(await getSignInCode(email));
  await page.getByRole('textbox', { name: 'Nickname' }).fill('new_diner');
  await page.getByRole('checkbox', { name: 'I agree to the community rules' }).click();
  await page.getByRole('button', { name: 'Get started' }).click();
  await expect(page.getByRole('heading', { name: 'No places yet' })).toBeVisible();

  const registeredNames: string[] = [];
  for (const index of [5, 7, 3, 6, 4, 2, 1, 0]) {
    await startRanking(page, names[index]);
    await answerPairs(page, names[index], names);
    await page.getByRole('button', { name: 'See My Ranking' }).click();
    registeredNames.push(names[index]);
    await expectListedNames(page, [...registeredNames].sort());
  }

  await page.getByRole('tab', { name: 'Now' }).click();
  await expect(topThree).toContainText(names[0]);
  await expect(topThree).not.toContainText(names[7]);
});

test.describe('with three ranked restaurants and a fourth to rank', () => {
  let names: string[];
  let restaurants: { id: string }[];

  test.beforeEach(async ({ page, user, origin, openApp }) => {
    names = createNames(4);
    restaurants = await createRestaurants(user, origin, names);
    await rankRestaurants(user, restaurants.slice(0, 3));
    await openApp({ user });
    await startRanking(page, names[3]);
  });

  test('an undone answer changes no rating', async ({ page, user }) => {
    await locateCard(page, names[3]).click();
    await expect(locateCard(page, names[0])).toBeVisible();

    await page.getByRole('button', { name: 'Undo' }).click();
    await answerPairs(page, names[3], names);

    await expectRanking(page, user, names);
    expect(await getRating(user, restaurants[1])).toEqual({ elo: 1516, comparisonCount: 1 });
  });

  test('skipping every pair puts it last and records nothing', async ({ page, user }) => {
    await page.getByRole('button', { name: 'Skip' }).click();
    await expect(locateCard(page, names[0])).toBeVisible();
    await page.getByRole('button', { name: 'Skip' }).click();

    await expectRanking(page, user, names);
    expect(await getRating(user, restaurants[3])).toEqual({ elo: 1500, comparisonCount: 0 });
  });

  test('a tie puts it directly above the compared restaurant', async ({ page, user }) => {
    await page.getByRole('button', { name: "Can't decide" }).click();

    await expectRanking(page, user, [names[0], names[3], names[1], names[2]]);
    expect(await getRating(user, restaurants[3])).toEqual({ elo: 1500, comparisonCount: 1 });
  });

  test('an unfinished visit waits under Unranked, and can be ranked offline', async ({
    page,
    user,
  }) => {
    await locateCard(page, names[3]).click();
    await page.getByRole('button', { name: 'Close' }).click();
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('tab', { name: 'Unranked' }).click();
    await page.context().setOffline(true);

    await chooseVisitAction(page, names[3], 'Rank now');
    await page.getByRole('button', { name: 'Rank it' }).click();
    await answerPairs(page, names[3], names);
    await page.getByRole('button', { name: 'Done' }).click();
    await page.getByRole('tab', { name: 'Ranked', exact: true }).click();

    await expectListedNames(page, names);
    await page.context().setOffline(false);
    await expectServerRanking(user, names);
    expect((await getRating(user, restaurants[3])).comparisonCount).toBe(2);
  });
});

test('a badge earned offline is announced on the open screen after reconnecting', async ({
  page,
  user,
  origin,
  openApp,
}) => {
  const names = createNames(10);
  const restaurants = await createRestaurants(user, origin, names);
  await rankRestaurants(user, restaurants.slice(0, 9));
  await openApp({ user });
  await startRanking(page, names[9]);
  await expect(locateCard(page, names[9])).toBeVisible();
  await page.context().setOffline(true);
  await answerPairs(page, names[9], names);
  await page.getByRole('button', { name: 'See My Ranking' }).click();

  await page.context().setOffline(false);

  await expect(page.getByRole('alert').filter({ hasText: 'Testville master' })).toBeVisible();
});
