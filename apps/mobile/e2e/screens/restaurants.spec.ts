import type { Page } from '@playwright/test';
import { auditScreen } from '../support/auditScreen';
import { EULJIRO, offsetCoordinates } from '../support/coordinates';
import { expect, test } from '../support/fixtures';
import { locateOfflineBanner } from '../support/offlineSteps';
import { createRestaurant, rankRestaurants } from '../support/restaurants';
import { holdRequests, locateButton, LONG_RESTAURANT_NAME } from '../support/screenStates';

test.use({ reducedMotion: 'reduce' });

async function searchFor(page: Page, query: string): Promise<void> {
  await locateButton(page, 'Search').click();
  await page.getByRole('searchbox').fill(query);
}

test('Search in each state', async ({ page, openApp }) => {
  await openApp({ location: EULJIRO });
  await searchFor(page, '국수');
  await page.keyboard.press('Enter');
  await expect(locateButton(page, /^I've been here/).first()).toBeVisible();
  await auditScreen(page, 'search-content');

  await page.getByRole('searchbox').fill('Atlantis Diner');
  await expect(page.getByText('No results for')).toBeVisible();
  await auditScreen(page, 'search-empty');

  await page.getByRole('searchbox').clear();
  await expect(page.getByText('Recent searches')).toBeVisible();
  await auditScreen(page, 'search-suggestions');

  const failRequests = await holdRequests(page, '/search?*');
  await page.reload();
  await searchFor(page, 'mandu');
  await auditScreen(page, 'search-loading');

  failRequests();
  await expect(locateButton(page, 'Retry')).toBeVisible();
  await auditScreen(page, 'search-error');
});

test('adding a restaurant, with errors, the pin and a duplicate', async ({
  page,
  user,
  origin,
  openApp,
}) => {
  await createRestaurant(user, { name: LONG_RESTAURANT_NAME, ...offsetCoordinates(origin, 20) });
  await openApp({ user });
  await searchFor(page, LONG_RESTAURANT_NAME);
  await locateButton(page, 'Add new restaurant').click();
  await locateButton(page, 'Add and continue').click();
  await expect(page.getByText('Choose a category.')).toBeVisible();
  await auditScreen(page, 'add-invalid');

  await locateButton(page, 'Set the pin').click();
  await expect(locateButton(page, 'Use this spot')).toBeVisible();
  await auditScreen(page, 'add-pin');

  await locateButton(page, 'Use this spot').click();
  await page.getByRole('radio', { name: 'Noodles' }).click();
  await expect(page.getByText('Is it one of these?')).toBeVisible();
  await auditScreen(page, 'add-duplicate');
});

test('the detail of a ranked restaurant', async ({ page, openApp }) => {
  await openApp({ location: EULJIRO });
  await locateButton(page, /rankers/)
    .first()
    .click();
  await expect(page.getByRole('tab', { name: /^Posts \(/ })).toBeVisible();
  await auditScreen(page, 'detail-content');

  await page.getByRole('tab', { name: /^Posts/ }).click();
  await page.mouse.wheel(0, 600);
  await auditScreen(page, 'detail-posts');
});

test('the detail when it fails to load, and offline', async ({ page, context, openApp }) => {
  const failRequests = await holdRequests(page, '/restaurants/*');
  await openApp({ location: EULJIRO });
  await locateButton(page, /rankers/)
    .first()
    .click();
  await expect(page.getByRole('tab', { name: 'Overview' })).toBeVisible();
  await auditScreen(page, 'detail-loading');

  failRequests();
  await expect(locateButton(page, 'Retry')).toBeVisible();
  await auditScreen(page, 'detail-error');

  await context.setOffline(true);
  await expect(locateOfflineBanner(page)).toBeVisible();
  await auditScreen(page, 'detail-offline');
});

test('an ineligible restaurant and its report', async ({ page, user, origin, openApp }) => {
  const address = '2F, 14-3 Supyo-ro 10-gil, Jung-gu, Seoul';
  const restaurant = await createRestaurant(user, {
    name: LONG_RESTAURANT_NAME,
    address,
    ...origin,
  });
  await createRestaurant(user, { name: `${LONG_RESTAURANT_NAME} 2`, address, ...origin });
  await rankRestaurants(user, [restaurant]);
  await openApp({ user });
  await searchFor(page, LONG_RESTAURANT_NAME);
  await locateButton(page, new RegExp(`^${LONG_RESTAURANT_NAME} Korean`))
    .first()
    .click();
  await expect(page.getByText('Needs 2 more rankers')).toBeVisible();
  await auditScreen(page, 'detail-long-name');

  await locateButton(page, 'Report a problem').click();
  await page.getByRole('radio', { name: "It's listed twice" }).click();
  await auditScreen(page, 'detail-report');

  await locateButton(page, 'Choose the other listing').click();
  const picker = page.getByRole('dialog', { name: 'The other listing' });
  await expect(picker.getByText(`${LONG_RESTAURANT_NAME} 2`).first()).toBeVisible();
  await auditScreen(page, 'detail-report-picker');
});
