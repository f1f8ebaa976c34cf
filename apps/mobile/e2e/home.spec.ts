import type { Locator, Page } from '@playwright/test';

import { EULJIRO, offsetCoordinates } from './support/coordinates';
import { expect, test } from './support/fixtures';
import { addRankers, createRestaurant, createRestaurants } from './support/restaurants';

const getTopRows = (page: Page): Locator =>
  page.getByRole('region', { name: 'Top three nearby' }).getByRole('button', { name: /rankers/ });

test('acceptance 1: a new account sees the top three at 800 m and an empty ranking', async ({
  page,
  user,
  openApp,
}) => {
  await openApp({ user, location: EULJIRO });

  await expect(getTopRows(page)).toHaveCount(3);
  await expect(page.getByRole('button', { name: 'Range: 800 m · 10 min' })).toBeVisible();
  await page.getByRole('tab', { name: 'Ranking' }).click();
  await expect(page.getByText('No places yet')).toBeVisible();
});

test('acceptance 5: a restaurant with two rankers is not in the top three', async ({
  page,
  user,
  origin,
  openApp,
}) => {
  const [ineligible, eligible] = await createRestaurants(user, origin, [
    'Two Votes',
    'Three Votes',
  ]);
  await addRankers([ineligible], { rankerCount: 2 });
  await addRankers([eligible]);

  await openApp();

  await expect(getTopRows(page)).toHaveText([/Three Votes/]);
  await expect(page.getByText('Two Votes')).toBeHidden();
});

test('acceptance 6: 3 km shows more cards and removes "Widen range?"', async ({
  page,
  user,
  origin,
  openApp,
}) => {
  await addRankers([
    await createRestaurant(user, { name: 'Near', ...offsetCoordinates(origin, 300) }),
    await createRestaurant(user, { name: 'Far North', ...offsetCoordinates(origin, 2000) }),
    await createRestaurant(user, { name: 'Far South', ...offsetCoordinates(origin, -2500) }),
  ]);
  await openApp();
  await expect(getTopRows(page)).toHaveText([/Near.*4 min/]);
  await expect(page.getByText('Widen range?')).toBeVisible();

  await page.getByRole('button', { name: /^Range:/ }).click();
  await page.getByRole('radio', { name: /^3 km/ }).click();

  await expect(getTopRows(page)).toHaveCount(3);
  await expect(page.getByText('Widen range?')).toBeHidden();
});

test('an area without ranked restaurants invites to rank or import', async ({ page, openApp }) => {
  await openApp();

  await expect(page.getByRole('heading', { name: 'Nearby', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Rank a place' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import my places' })).toBeVisible();
});

test('with location denied, a picked neighbourhood is the origin', async ({ page, openApp }) => {
  await openApp({ location: 'blocked' });

  await page.getByLabel('Search neighbourhoods').fill('을지');
  await page.getByRole('radio', { name: 'Euljiro' }).click();

  await expect(getTopRows(page)).toHaveCount(3);
  await expect(page.getByText('Walking times are from the centre of Euljiro')).toBeVisible();
});

test('the title switches to another neighbourhood and back to the device', async ({
  page,
  openApp,
}) => {
  await openApp({ location: EULJIRO });

  await page.getByRole('button', { name: 'Euljiro, change neighbourhood' }).click();
  await page.getByLabel('Search neighbourhoods').fill('seongsu');
  await page.getByRole('radio', { name: 'Seongsu' }).click();
  await page.getByRole('button', { name: 'Seongsu, change neighbourhood' }).click();
  await page.getByRole('button', { name: 'Use my location' }).click();

  await expect(page.getByRole('heading', { name: 'Euljiro' })).toBeVisible();
});

test('"See all" lists the ranking in range and filters it by dish', async ({
  page,
  user,
  origin,
  openApp,
}) => {
  const names = ['Golmok Kalguksu', 'Jeonju Bibimbap', 'Halmae Gukbap', 'Namsan Dongaseu'];
  await addRankers(await createRestaurants(user, origin, names));
  await openApp();
  const rows = page.getByRole('button', { name: /rankers/ });

  await page.getByRole('button', { name: 'See all' }).click();
  await expect(rows).toHaveCount(4);
  await page.getByRole('button', { name: 'Dish: Any dish' }).click();
  await page.getByLabel('Search dishes').fill('칼국수');
  await page.getByRole('radio', { name: 'Kalguksu' }).click();

  await expect(rows).toHaveText([/Golmok Kalguksu/]);
});

test('a start elsewhere without a server shows the last Home', async ({
  page,
  origin,
  openApp,
}) => {
  await openApp({ location: EULJIRO });
  await expect(getTopRows(page)).toHaveCount(3);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('topRestaurants'));

  await page.route('**/home?*', (route) => route.abort());
  await openApp({ location: origin });

  await expect(page.getByText(/Couldn't refresh|Offline/).first()).toBeVisible();
  await expect(getTopRows(page)).toHaveCount(3);
});
