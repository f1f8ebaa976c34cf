import type { Page } from '@playwright/test';
import { offsetCoordinates } from './support/coordinates';
import { expect, test } from './support/fixtures';
import {
  buildGoogleExport,
  dropPin,
  importFile,
  listVisitNames,
  NO_POSITION,
  type ExportEntry,
} from './support/imports';
import { createRestaurants, createVisit, listRankedVisits } from './support/restaurants';
import { locateButton } from './support/screenStates';
import type { TestUser } from './support/users';

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

async function openQueue(page: Page) {
  await page.getByRole('tab', { name: 'Ranking' }).click();
  await locateButton(page, 'Start').click();
}

async function importAndStartRanking(page: Page, entries: ExportEntry[]) {
  await importFile(page, buildGoogleExport(entries));
  await locateButton(page, `Add ${entries.length} to Unranked`).click();
  await locateButton(page, 'Start ranking').click();
}

async function listFavouriteNames(user: TestUser) {
  return (await user.api.GET('/favourites')).data.restaurants.map(({ name }) => name);
}

test.describe('with the unranked visits Near and Far', () => {
  test.beforeEach(async ({ page, openApp, user, origin }) => {
    for (const restaurant of await createRestaurants(user, origin, ['Near', 'Far'])) {
      await createVisit(user, restaurant);
    }
    await openApp({ user });
    await openQueue(page);
    await expect(getHeading(page, 'Near')).toBeVisible();
  });

  async function rankFarAboveNear(page: Page) {
    await locateButton(page, 'Rank it').click();
    await expect(getHeading(page, 'Far')).toBeVisible();
    await locateButton(page, 'Rank it').click();
    await page.getByRole('button', { name: /Far/ }).click();
    await expect(page.getByText('Far is your #1')).toBeVisible();
  }

  test('goes from one restaurant straight to the next', async ({ page, user }) => {
    await rankFarAboveNear(page);

    await expect(getHeading(page, 'All caught up')).toBeVisible();
    await expect.poll(() => listVisitNames(user, 'ranked')).toEqual(['Far', 'Near']);
  });

  test('applies the feed toggle to the whole run', async ({ page, user }) => {
    await page.getByRole('switch', { name: 'Post these to my feed' }).click();

    await rankFarAboveNear(page);

    await expect
      .poll(async () => (await listRankedVisits(user)).map(({ hasPost }) => hasPost))
      .toEqual([false, false]);
  });

  test('ranks offline and sends the result on reconnect', async ({ page, context, user }) => {
    await context.setOffline(true);
    await rankFarAboveNear(page);
    expect(await listVisitNames(user, 'ranked')).toEqual([]);

    await context.setOffline(false);

    await expect.poll(() => listVisitNames(user, 'ranked')).toEqual(['Far', 'Near']);
  });

  test('resumes after a restart', async ({ page }) => {
    await locateButton(page, 'Rank it').click();
    await expect(getHeading(page, 'Far')).toBeVisible();

    await page.reload();
    await openQueue(page);

    await expect(getHeading(page, '1 of 1')).toBeVisible();
    await expect(getHeading(page, 'Far')).toBeVisible();
  });

  test('moves a restaurant that was not visited to the favourites', async ({ page, user }) => {
    await locateButton(page, "Haven't been").click();

    await expect(getHeading(page, 'Far')).toBeVisible();
    expect(await listFavouriteNames(user)).toEqual(['Near']);
  });

  test('offers the skipped restaurants again at the end', async ({ page }) => {
    await locateButton(page, 'Skip for now').click();
    await expect(getHeading(page, 'Far')).toBeVisible();
    await locateButton(page, 'Skip for now').click();

    await locateButton(page, 'Go back to skipped places').click();

    await expect(getHeading(page, 'Near')).toBeVisible();
  });
});

test('publishes the confirmed name of an imported restaurant', async ({
  page,
  openApp,
  user,
  origin,
}) => {
  await openApp({ user });
  await importAndStartRanking(page, [{ name: 'date spot (pasta)', ...origin }]);

  await page.getByLabel('Restaurant name').fill('Yeonnam Pasta');
  await locateButton(page, 'Rank it').click();

  await expect.poll(() => listVisitNames(user, 'ranked')).toEqual(['Yeonnam Pasta']);
});

test('returns to My Ranking when it is closed after an import', async ({
  page,
  openApp,
  user,
  origin,
}) => {
  await openApp({ user });
  await importAndStartRanking(page, [{ name: 'Corner Bistro', ...origin }]);
  await expect(getHeading(page, 'Corner Bistro')).toBeVisible();

  await locateButton(page, 'Close').click();

  await expect(getHeading(page, 'My Ranking')).toBeVisible();
});

test('lists an item without a position last and asks for its pin when it is ranked', async ({
  page,
  openApp,
  user,
  origin,
}) => {
  await openApp({ user });
  await importAndStartRanking(page, [
    { name: 'Secret Pocha', ...NO_POSITION },
    { name: 'Distant Diner', ...offsetCoordinates(origin, 2_000) },
  ]);
  await expect(getHeading(page, 'Distant Diner')).toBeVisible();
  await locateButton(page, 'Skip for now').click();

  await locateButton(page, 'Rank it').click();
  await dropPin(page);
  await expect(page.getByLabel('Restaurant name')).toHaveValue('Secret Pocha');
  await locateButton(page, 'Rank it').click();

  await expect.poll(() => listVisitNames(user, 'ranked')).toEqual(['Secret Pocha']);
});

test('takes an item without a position off the queue without a pin', async ({
  page,
  openApp,
  user,
}) => {
  await openApp({ user });
  await importAndStartRanking(page, [{ name: 'Someday Bistro', ...NO_POSITION }]);

  await locateButton(page, "Haven't been").click();
  await page.getByRole('button', { name: /^Just take it off the queue/ }).click();

  await expect(getHeading(page, 'All caught up')).toBeVisible();
  expect((await user.api.GET('/pending-import-items')).data.items).toEqual([]);
});

test('suggests a restaurant that was added after the import', async ({
  page,
  openApp,
  user,
  origin,
}) => {
  await openApp({ user });
  await importFile(page, buildGoogleExport([{ name: 'Latecomer Noodles', ...NO_POSITION }]));
  await locateButton(page, 'Add 1 to Unranked').click();
  await expect(locateButton(page, 'Start ranking')).toBeVisible();
  await createRestaurants(user, origin, ['Latecomer Noodles']);

  await locateButton(page, 'Start ranking').click();
  await page.getByRole('button', { name: /This one/ }).click();

  await expect.poll(() => listVisitNames(user, 'unranked')).toEqual(['Latecomer Noodles']);
});
