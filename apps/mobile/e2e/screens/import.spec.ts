import type { Page } from '@playwright/test';

import { auditScreen } from '../support/auditScreen';
import { EULJIRO, offsetCoordinates } from '../support/coordinates';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import {
  buildGoogleExport,
  importFile,
  importLink,
  NO_POSITION,
  openImportSources,
} from '../support/imports';
import { createRestaurant } from '../support/restaurants';
import { locateButton } from '../support/screenStates';

const LONG_NAME = 'Grandmother Kim’s Original Charcoal Ribs';

test.use({ reducedMotion: 'reduce' });

async function waitForHeading(page: Page, name: string) {
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

test('the import inputs are accessible', async ({ page, openApp, user }) => {
  await openApp({ user });
  await openImportSources(page);
  await locateButton(page, 'Naver Map').click();
  await auditScreen(page, 'import-input-link');

  await locateButton(page, 'Paste names instead').click();
  await locateButton(page, 'Read this list').click();
  await expect(page.getByText('Enter at least one name.')).toBeVisible();
  await auditScreen(page, 'import-input-names-error');

  await locateButton(page, 'Back').click();
  await locateButton(page, 'Google Maps').click();
  await auditScreen(page, 'import-input-file');
});

test('an import is accessible while parsing, failed and listed', async ({
  page,
  openApp,
  user,
}) => {
  await page.route(`${API_URL}/imports/*`, async (route) => {
    const response = await route.fetch();
    const progress = { status: 'parsing', processedCount: 240, totalCount: 412 };
    await route.fulfill({ response, json: { ...(await response.json()), ...progress } });
  });
  await openApp({ user });
  await importLink(page, 'Kakao Map', 'https://kko.to/refused');
  await expect(page.getByText('240 of 412')).toBeVisible();
  await auditScreen(page, 'import-progress');

  await page.unrouteAll({ behavior: 'wait' });
  await waitForHeading(page, "Couldn't read this list");
  await auditScreen(page, 'import-failure');

  await locateButton(page, 'Back').click();
  await page.getByLabel('Link to your list').fill('https://kko.to/sample');
  await locateButton(page, 'Read this list').click();
  await expect(page.getByText('From Kakao Map')).toBeVisible();
  await locateButton(page, 'Back').click();
  await expect(page.getByText('To review')).toBeVisible();
  await auditScreen(page, 'import-source-history');
});

test('the review, its result and the queue are accessible', async ({ page, openApp, user }) => {
  await openApp({ user, location: EULJIRO });
  await importLink(page, 'Naver Map', 'https://naver.me/sample');
  await expect(page.getByText('From Naver Map')).toBeVisible();
  await auditScreen(page, 'import-review');

  await page.getByRole('radio', { name: /^Unmatched/ }).click();
  await page.getByRole('group').first().getByRole('button').first().click();
  await auditScreen(page, 'import-review-sheet');
  await page.getByRole('button', { name: /This one/ }).click();

  await page.getByRole('button', { name: /to Unranked$/ }).click();
  await waitForHeading(page, 'places added');
  await auditScreen(page, 'import-result');

  await locateButton(page, 'Start ranking').click();
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await auditScreen(page, 'queue-visit');
});

test('the queue is accessible with new and pending items', async ({
  page,
  openApp,
  user,
  origin,
}) => {
  await createRestaurant(user, { name: 'Moonlight Pocha', category: 'bar', ...origin });
  await openApp({ user });
  await importFile(
    page,
    buildGoogleExport([
      { name: LONG_NAME, ...offsetCoordinates(origin, 300) },
      { name: 'Moonlight Pocha', ...NO_POSITION },
    ]),
  );
  await expect(page.getByRole('checkbox', { name: LONG_NAME })).toBeVisible();
  await auditScreen(page, 'import-review-long-name');

  await locateButton(page, 'Add 2 to Unranked').click();
  await locateButton(page, 'Start ranking').click();
  await expect(page.getByLabel('Restaurant name')).toHaveValue(LONG_NAME);
  await auditScreen(page, 'queue-publication');

  await page.getByRole('radio', { name: 'Meat' }).click();
  await expect(page.getByRole('checkbox', { name: 'Samgyeopsal' })).toBeVisible();
  await auditScreen(page, 'queue-publication-category');

  await locateButton(page, 'Rank it').click();
  await waitForHeading(page, 'Moonlight Pocha');
  await auditScreen(page, 'queue-pending');

  await locateButton(page, 'Skip for now').click();
  await waitForHeading(page, "That's it for now");
  await auditScreen(page, 'queue-finished');
});
