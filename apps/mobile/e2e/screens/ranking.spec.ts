import type { Page } from '@playwright/test';

import { createDeferred } from '../../test/deferred';
import { auditScreen } from '../support/auditScreen';
import { offsetCoordinates } from '../support/coordinates';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { choosePhoto, chooseVisitAction, locateCard, openRegister } from '../support/rankingFlow';
import { createRestaurant, createVisit, rankRestaurants } from '../support/restaurants';
import { locateButton } from '../support/screenStates';

const LONG_NAME = 'Grandmother Kim’s Original Charcoal Ribs';
const NOTE = 'Thin skins, very juicy. Go before noon, and order the steamed ones twice.';
const RANKED_RESTAURANTS = [
  { name: 'Golmok Kalguksu', category: 'noodles' },
  { name: 'Yeonnam Pasta', category: 'western' },
  { name: '달빛 이자카야', category: 'izakaya' },
  { name: 'Motungi Coffee', category: 'cafe' },
  { name: LONG_NAME, category: 'meat' },
  { name: '할매국밥', category: 'korean' },
  { name: 'Bada Hoetjip', category: 'seafood' },
  { name: 'Sushi Haru', category: 'japanese' },
  { name: 'Nogari Pub', category: 'bar' },
] as const;

test.use({ reducedMotion: 'reduce' });

async function openRankingTab(page: Page) {
  await page.getByRole('tab', { name: 'Ranking' }).click();
}

test('My Ranking is accessible while loading, failed and empty', async ({
  page,
  openApp,
  user,
}) => {
  const responseGate = createDeferred<void>();
  await page.route(`${API_URL}/visits`, async (route) => {
    await responseGate.promise;
    await route.fulfill({ status: 500, json: { code: 'internal', message: '' } });
  });
  await openApp({ user });
  await openRankingTab(page);
  await auditScreen(page, 'ranking-loading');

  responseGate.resolve();
  await expect(locateButton(page, 'Retry')).toBeVisible();
  await auditScreen(page, 'ranking-error');

  await page.unroute(`${API_URL}/visits`);
  await locateButton(page, 'Retry').click();
  await expect(page.getByText('No places yet')).toBeVisible();
  await auditScreen(page, 'ranking-empty');
});

test.describe('with nine ranked restaurants', () => {
  test.beforeEach(async ({ page, openApp, user, origin }) => {
    const restaurants = [];
    for (const [index, fields] of RANKED_RESTAURANTS.entries()) {
      const position = offsetCoordinates(origin, (index + 1) * 60);
      restaurants.push(await createRestaurant(user, { ...fields, ...position }));
    }
    await rankRestaurants(user, restaurants, { note: 'Go back for the house special' });
    await createVisit(user, await createRestaurant(user, { name: 'Bitsori Jeonjip', ...origin }));
    await createRestaurant(user, {
      name: 'Wang Mandu',
      category: 'chinese',
      ...offsetCoordinates(origin, 0, 60),
    });
    await openApp({ user });
    await openRankingTab(page);
    await expect(locateButton(page, 'Actions for Golmok Kalguksu')).toBeVisible();
  });

  test('My Ranking is accessible with its lists and filters', async ({ page }) => {
    await auditScreen(page, 'ranking-content');

    await locateButton(page, 'Category').click();
    await auditScreen(page, 'ranking-filter');
    await page.getByRole('radio', { name: 'Noodles' }).click();

    await page.getByRole('tab', { name: 'Favourites' }).click();
    await expect(page.getByText('No favourites yet')).toBeVisible();
    await auditScreen(page, 'ranking-favourites-empty');

    await page.getByRole('tab', { name: 'Unranked' }).click();
    await locateButton(page, 'Actions for Bitsori Jeonjip').click();
    await auditScreen(page, 'ranking-unranked-actions');
  });

  test('Edit visit and the removal dialog are accessible', async ({ page }) => {
    await chooseVisitAction(page, LONG_NAME, 'Remove');
    await expect(page.getByRole('alertdialog')).toBeVisible();
    await auditScreen(page, 'ranking-removal');
    await locateButton(page, 'Cancel').click();

    await chooseVisitAction(page, LONG_NAME, 'Edit');
    await expect(locateButton(page, 'Search dishes')).toBeVisible();
    await auditScreen(page, 'edit-visit-content');

    await locateButton(page, 'Search dishes').click();
    await page.getByRole('textbox', { name: 'Dish name' }).fill('guk');
    await auditScreen(page, 'edit-visit-dish-search');
  });

  test('Register is accessible with content and offline', async ({ page, context }) => {
    await openRegister(page, 'Wang Mandu');
    await expect(page.getByRole('checkbox').first()).toBeVisible();
    await auditScreen(page, 'register-content');

    await page.getByRole('textbox', { name: 'Note' }).fill(NOTE);
    await context.setOffline(true);
    await expect(page.getByText('Needs a connection')).toBeVisible();
    await auditScreen(page, 'register-offline');
  });

  test('Compare and its result are accessible', async ({ page }) => {
    await openRegister(page, 'Wang Mandu');
    await page.getByRole('textbox', { name: 'Note' }).fill(NOTE);
    await locateButton(page, 'Rank it').click();
    await expect(locateCard(page, LONG_NAME)).toBeVisible();
    await auditScreen(page, 'compare-content');

    await locateButton(page, "Can't decide").click();
    await expect(page.getByRole('list', { name: /^You earned/ })).toBeVisible();
    await expect(page.getByText(/^You earned/)).not.toBeInViewport();
    await auditScreen(page, 'result-badges');
  });

  test('Compare and its result are accessible offline, with a photo', async ({ page, context }) => {
    await openRegister(page, 'Wang Mandu');
    await choosePhoto(page, await page.screenshot());
    await expect(locateButton(page, 'Change photo')).toBeVisible();
    await locateButton(page, 'Rank it').click();
    await locateCard(page, 'Wang Mandu').click();
    await expect(locateCard(page, '달빛 이자카야')).toBeVisible();
    await context.setOffline(true);
    await auditScreen(page, 'compare-offline-photo');

    await locateButton(page, "Can't decide").click();
    await expect(page.getByText('Saved on this phone.')).toBeVisible();
    await auditScreen(page, 'result-offline');
  });
});
