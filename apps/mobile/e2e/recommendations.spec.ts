import type { Locator, Page } from '@playwright/test';

import type { Coordinates } from '../src/platform/types';
import { setServerTime, setWeather } from './support/devServer';
import { expect, test } from './support/fixtures';
import {
  addRankers,
  createRestaurant,
  createRestaurants,
  createVisit,
} from './support/restaurants';
import { createUser } from './support/users';

const getCards = (page: Page, section = 'Right now'): Locator =>
  page.getByRole('region', { name: section }).getByRole('button', { name: /\d min/ });

const setSeoulTime = (timeOfDay: string) => setServerTime(`2027-05-14T${timeOfDay}:00+09:00`);

async function createEligibleRestaurants(origin: Coordinates, names: string[]): Promise<void> {
  await addRankers(await createRestaurants(await createUser(), origin, names));
}

test('acceptance 11: with the weather failing at 22:00, Home offers izakaya for late night', async ({
  page,
  origin,
  openApp,
}) => {
  await setSeoulTime('22:00');
  await setWeather('error');
  await createEligibleRestaurants(origin, ['Bitsori Pajeon', 'Golmok Baekban']);
  const izakaya = { name: 'Dalbit', category: 'izakaya', ...origin } as const;
  await addRankers([await createRestaurant(await createUser(), izakaya)]);

  await openApp();

  await expect(getCards(page)).toHaveText([/late night.*Izakaya.*Dalbit/]);
});

test('rain comes first, with its reason', async ({ page, origin, openApp }) => {
  await setSeoulTime('21:30');
  await setWeather('rain');
  await createEligibleRestaurants(origin, ['Sanho Jokbal', 'Bitsori Pajeon']);

  await openApp();

  await expect(getCards(page)).toHaveText([/rainy, 21:30.*Pajeon/, /late night.*Jokbal/]);
});

test('the weather and time chips override the situation', async ({ page, origin, openApp }) => {
  await setSeoulTime('12:00');
  await createEligibleRestaurants(origin, ['Golmok Baekban', 'Baram Makgeolli']);
  await openApp();
  await expect(getCards(page)).toHaveText([/lunchtime.*Baekban/]);

  await page.getByRole('button', { name: 'Weather: Clear, 18°' }).click();
  await page.getByRole('radio', { name: 'Rain' }).click();
  await page.getByRole('button', { name: 'Time: Lunch' }).click();
  await page.getByRole('radio', { name: /^Dinner/ }).click();

  await expect(getCards(page, 'Picks for dinnertime')).toHaveText([/rainy, dinnertime.*Makgeolli/]);
});

test('"Show others" offers the next restaurant', async ({ page, origin, openApp }) => {
  await setSeoulTime('12:00');
  await createEligibleRestaurants(origin, ['Golmok Baekban', 'Halmae Baekban']);
  await openApp();
  const firstText = await getCards(page).textContent();

  await page.getByRole('button', { name: 'Show others' }).click();

  await expect(getCards(page)).toHaveText(firstText?.includes('Golmok') ? /Halmae/ : /Golmok/);
});

test('Share sends the top three and the recommendations in one numbering', async ({
  page,
  origin,
  openApp,
}) => {
  await setSeoulTime('21:30');
  await setWeather('rain');
  await createEligibleRestaurants(origin, ['Bitsori Pajeon']);
  await openApp();

  await page.getByRole('button', { name: 'Share' }).click();

  const shareSheet = page.getByRole('status', { name: 'Share sheet' });
  await expect(shareSheet).toContainText('1. Bitsori Pajeon · Korean · 1 min walk');
  await expect(shareSheet).toContainText('2. Bitsori Pajeon · Pajeon (rainy, 21:30)');
});

test("a card's link opens the ranking of its dish", async ({ page, origin, openApp }) => {
  await setSeoulTime('12:00');
  await createEligibleRestaurants(origin, ['Golmok Baekban', 'Halmae Baekban', 'Motungi Coffee']);
  await openApp();

  await page.getByRole('button', { name: 'More Baekban' }).click();

  await expect(page.getByRole('button', { name: /rankers/ })).toHaveText([/Baekban/, /Baekban/]);
});

test('"From your places" offers an unranked restaurant that nobody else knows', async ({
  page,
  origin,
  openApp,
}) => {
  await setSeoulTime('12:00');
  const user = await createUser();
  await createVisit(user, await createRestaurant(user, { name: 'Golmok Baekban', ...origin }));

  await openApp({ user });

  await expect(getCards(page, 'From your places')).toHaveText([/Golmok Baekban.*Unranked/]);
});
