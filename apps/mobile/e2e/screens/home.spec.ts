import { auditScreen } from '../support/auditScreen';
import { EULJIRO } from '../support/coordinates';
import { setServerTime, setWeather } from '../support/devServer';
import { expect, test } from '../support/fixtures';
import { locateOfflineBanner } from '../support/offlineSteps';
import {
  addRankers,
  createRestaurant,
  createRestaurants,
  rankRestaurants,
} from '../support/restaurants';
import { holdRequests, locateButton, LONG_RESTAURANT_NAME } from '../support/screenStates';
import { createUser } from '../support/users';

test.use({ reducedMotion: 'reduce' });

test('Home with content, its sheets and offline', async ({ page, context, openApp }) => {
  await setServerTime('2027-05-14T21:30:00+09:00');
  await setWeather('rain');
  await openApp({ location: EULJIRO });
  await expect(page.getByText('Top three nearby')).toBeVisible();
  await auditScreen(page, 'home-content');

  for (const [buttonName, state] of [
    [/^Range:/, 'range'],
    [/^Weather:/, 'weather'],
    [/^Time:/, 'time'],
    [/^More about/, 'menu'],
  ] as const) {
    await locateButton(page, buttonName).first().click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await auditScreen(page, `home-sheet-${state}`);
    await page.mouse.click(10, 10);
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await context.setOffline(true);
  await expect(locateOfflineBanner(page)).toBeVisible();
  await page.getByText('This neighbourhood is good at').scrollIntoViewIfNeeded();
  await auditScreen(page, 'home-offline');
});

test('Home while loading and after a failure', async ({ page, openApp }) => {
  const failRequests = await holdRequests(page, '/home?*');
  await openApp();
  await expect(page.getByRole('heading', { name: 'Nearby' })).toBeVisible();
  await auditScreen(page, 'home-loading');

  failRequests();
  await expect(locateButton(page, 'Retry')).toBeVisible();
  await auditScreen(page, 'home-error');
});

test('Home with no, only own, and few ranked restaurants', async ({ page, origin, openApp }) => {
  await setServerTime('2027-05-14T12:00:00+09:00');
  const user = await createUser();
  await openApp({ user });
  await expect(locateButton(page, 'Import my places')).toBeVisible();
  await auditScreen(page, 'home-empty');

  const restaurant = await createRestaurant(user, {
    name: LONG_RESTAURANT_NAME,
    category: 'noodles',
    neighbourhoodName: 'Digital Media City',
    ...origin,
  });
  const others = await createRestaurants(user, origin, ['Halmae Gukbap', 'Golmok Baekban']);
  await rankRestaurants(user, [restaurant, ...others]);
  await page.reload();
  await expect(page.getByText('From your places')).toBeVisible();
  await auditScreen(page, 'home-personal');

  await addRankers([restaurant]);
  await page.reload();
  await expect(locateButton(page, /rankers/)).toBeVisible();
  await auditScreen(page, 'home-long-name');
});

test('Home without a location, and the neighbourhood picker', async ({ page, openApp }) => {
  await openApp({ location: 'undetermined' });
  await expect(locateButton(page, 'Choose a neighbourhood')).toBeVisible();
  await auditScreen(page, 'home-permission');

  await openApp({ location: 'blocked' });
  await expect(page.getByRole('radio', { name: 'Euljiro' })).toBeVisible();
  await auditScreen(page, 'home-denied');

  await page.getByRole('radio', { name: 'Euljiro' }).click();
  await locateButton(page, 'Euljiro, change neighbourhood').click();
  await expect(page.getByRole('radio', { name: 'Euljiro' })).toBeChecked();
  await auditScreen(page, 'picker-content');

  await page.getByRole('searchbox').fill('Atlantis');
  await expect(page.getByText('No neighbourhood by that name')).toBeVisible();
  await auditScreen(page, 'picker-empty');
});

test('Browse in each state', async ({ page, openApp }) => {
  await openApp({ location: EULJIRO });
  await locateButton(page, 'See all').click();
  await expect(locateButton(page, /rankers/).nth(4)).toBeVisible();
  await auditScreen(page, 'browse-content');

  await locateButton(page, 'Dish: Any dish').click();
  await expect(page.getByRole('radio', { name: 'Kalguksu', exact: true })).toBeAttached();
  await auditScreen(page, 'browse-sheet-dish');

  await page.getByRole('radio', { name: 'Kalguksu', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Best Kalguksu' })).toBeVisible();
  await auditScreen(page, 'browse-dish');

  await page.getByRole('radio', { name: 'Western' }).click();
  await expect(locateButton(page, 'Clear filters')).toBeVisible();
  await auditScreen(page, 'browse-empty');

  const failRequests = await holdRequests(page, '/restaurants?*');
  await page.getByRole('radio', { name: 'Meat' }).click();
  await auditScreen(page, 'browse-loading');

  failRequests();
  await expect(locateButton(page, 'Retry')).toBeVisible();
  await auditScreen(page, 'browse-error');
});
