import type { Page } from '@playwright/test';
import { auditScreen } from '../support/auditScreen';
import { EULJIRO } from '../support/coordinates';
import { expect, test } from '../support/fixtures';
import { locateOfflineBanner } from '../support/offlineSteps';
import { addRankers, createRestaurant } from '../support/restaurants';
import { holdRequests, locateButton, LONG_RESTAURANT_NAME } from '../support/screenStates';

test.use({ reducedMotion: 'reduce' });

const openMapTab = (page: Page) => page.getByRole('tab', { name: 'Map' }).click();

test('Map with pins, and without an origin', async ({ page, openApp }) => {
  await openApp({ location: EULJIRO });
  await openMapTab(page);
  await expect(locateButton(page, /zoom in$/).first()).toBeVisible();
  await auditScreen(page, 'map-content');

  await openApp({ location: 'blocked' });
  await openMapTab(page);
  await expect(locateButton(page, 'Choose a neighbourhood')).toBeVisible();
  await auditScreen(page, 'map-denied');
});

test("Map's list of one spot, and its card offline", async ({ page, user, origin, openApp }) => {
  await addRankers([
    await createRestaurant(user, { name: LONG_RESTAURANT_NAME, category: 'noodles', ...origin }),
    await createRestaurant(user, { name: 'Rooftop', category: 'bar', ...origin }),
  ]);
  await openApp();
  await openMapTab(page);
  await locateButton(page, '2 places, zoom in').click();
  await expect(page.getByRole('dialog', { name: '2 places here' })).toBeVisible();
  await auditScreen(page, 'map-sheet');

  await page.getByRole('dialog').getByText(LONG_RESTAURANT_NAME).click();
  await page.context().setOffline(true);
  await expect(locateOfflineBanner(page)).toBeVisible();
  await auditScreen(page, 'map-card-offline');
});

test('Map while loading, after a failure and empty', async ({ page, openApp }) => {
  const failRequests = await holdRequests(page, '/map?*');
  await openApp();
  await openMapTab(page);
  await expect(page.getByText('Finding places')).toBeVisible();
  await auditScreen(page, 'map-loading');

  failRequests();
  await expect(page.getByText("Couldn't load places")).toBeVisible();
  await auditScreen(page, 'map-error');

  await page.unrouteAll();
  await page.reload();
  await openMapTab(page);
  await expect(locateButton(page, 'Zoom out')).toBeVisible();
  await auditScreen(page, 'map-empty');
});

test('the list that replaces an unavailable map', async ({ page, openApp }) => {
  await openApp({ location: EULJIRO, isMapAvailable: false });
  await openMapTab(page);
  await expect(page.getByText("The map isn't available")).toBeVisible();
  await auditScreen(page, 'map-list');
});
