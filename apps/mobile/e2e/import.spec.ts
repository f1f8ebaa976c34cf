import type { Page } from '@playwright/test';
import { EULJIRO, offsetCoordinates } from './support/coordinates';
import { expect, test } from './support/fixtures';
import {
  buildGoogleExport,
  dropPin,
  importFile,
  importLink,
  listVisitNames,
  NO_POSITION,
  openImportSources,
} from './support/imports';
import { createRestaurant } from './support/restaurants';
import { locateButton } from './support/screenStates';

function getRow(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true });
}

async function confirmImport(page: Page, expectedCount: number) {
  await locateButton(page, `Add ${expectedCount} to Unranked`).click();
  await expect(page.getByRole('heading', { name: `${expectedCount} place` })).toContainText(
    'added',
  );
}

test('acceptance 9: a Google export place within 50 m is matched and goes to the Unranked queue', async ({
  page,
  openApp,
  user,
  origin,
}) => {
  await createRestaurant(user, { name: 'Golmok Kalguksu', ...origin });
  await openApp({ user });

  await importFile(
    page,
    buildGoogleExport([{ name: 'Golmok Kalguksu 본점', ...offsetCoordinates(origin, 12) }]),
  );

  const row = getRow(page, 'Golmok Kalguksu 본점');
  await expect(row).toContainText('Matched');
  await expect(row).toContainText('Same as Golmok Kalguksu · 12 m');
  await confirmImport(page, 1);
  await locateButton(page, 'Start ranking').click();
  await expect(page.getByRole('heading', { name: 'Golmok Kalguksu', exact: true })).toBeVisible();
  expect(await listVisitNames(user, 'unranked')).toEqual(['Golmok Kalguksu']);
});

test('imports a Naver list from the pasted share text', async ({ page, openApp, user }) => {
  await openApp({ user });

  await importLink(page, 'Naver Map', '[네이버지도]\n을지로\nhttps://naver.me/sample');

  await expect(
    page.getByText('1 closed place, 1 non-food place and 1 address are left unticked'),
  ).toBeVisible();
  await locateButton(page, 'Accept all').click();
  await confirmImport(page, 9);
  expect(await listVisitNames(user, 'unranked')).toHaveLength(9);
});

test('imports a Kakao list from the pasted link', async ({ page, openApp, user }) => {
  await openApp({ user });

  await importLink(page, 'Kakao Map', 'https://kko.to/sample');

  await expect(page.getByRole('checkbox', { name: '서울 마포구 예시길 3' })).not.toBeChecked();
  await confirmImport(page, 5);
  expect(await listVisitNames(user, 'unranked')).toContain('언덕돈가스');
});

test.describe('an item 80 m from a restaurant of the same name', () => {
  test.beforeEach(async ({ page, openApp, user, origin }) => {
    await createRestaurant(user, { name: 'Sushi Haru', ...origin });
    await openApp({ user });
    await importFile(
      page,
      buildGoogleExport([{ name: 'SushiHaru', ...offsetCoordinates(origin, 80) }]),
    );
    await expect(page.getByText('Is it Sushi Haru, 80 m away?')).toBeVisible();
  });

  test('is linked when the suggestion is accepted', async ({ page, user }) => {
    await locateButton(page, "Yes, that's it").click();

    await confirmImport(page, 1);
    expect(await listVisitNames(user, 'unranked')).toEqual(['Sushi Haru']);
  });

  test('becomes a new restaurant when the suggestion is rejected', async ({ page, user }) => {
    await locateButton(page, 'No').click();

    await confirmImport(page, 1);
    expect(await listVisitNames(user, 'unranked')).toEqual(['SushiHaru']);
  });

  test('is new again when its match is undone', async ({ page }) => {
    await locateButton(page, "Yes, that's it").click();

    await locateButton(page, 'Undo the match for SushiHaru').click();

    await expect(getRow(page, 'SushiHaru').getByText('New', { exact: true })).toBeVisible();
  });
});

test('links an item to a restaurant found by search', async ({ page, openApp, user, origin }) => {
  await createRestaurant(user, { name: 'Wang Mandu', ...origin });
  await openApp({ user });
  await importFile(page, buildGoogleExport([{ name: 'That dumpling shop', ...NO_POSITION }]));

  await getRow(page, 'That dumpling shop').getByRole('button').click();
  await page.getByRole('button', { name: /^Find it in Matjjang/ }).click();
  await page.getByLabel('Search by name').fill('Wang Mandu');
  await page
    .getByRole('button', { name: /^Wang Mandu/ })
    .first()
    .click();

  await confirmImport(page, 1);
  expect(await listVisitNames(user, 'unranked')).toEqual(['Wang Mandu']);
});

test('creates a restaurant from a pin', async ({ page, openApp, user }) => {
  await openApp({ user });
  await importFile(page, buildGoogleExport([{ name: 'Hidden Pocha', ...NO_POSITION }]));

  await getRow(page, 'Hidden Pocha').getByRole('button').click();
  await dropPin(page);

  await confirmImport(page, 1);
  expect(await listVisitNames(user, 'unranked')).toEqual(['Hidden Pocha']);
});

test('shows the imported places on Home at once', async ({ page, openApp, user }) => {
  await openApp({ user, location: EULJIRO });
  await expect(page.getByRole('region', { name: 'Top three nearby' })).toBeVisible();
  await importLink(page, 'Naver Map', 'https://naver.me/sample');
  await confirmImport(page, 7);

  await locateButton(page, 'Later').click();
  await page.getByRole('tab', { name: 'Now' }).click();

  await expect(page.getByRole('region', { name: 'From your places' })).toBeVisible();
});

test('shows a place without a category on Home if its name implies a dish', async ({
  page,
  openApp,
  user,
  origin,
}) => {
  await openApp({ user });
  await importFile(page, buildGoogleExport([{ name: '골목돈가스', ...origin }]));
  await expect(getRow(page, '골목돈가스')).toContainText('Japanese');
  await confirmImport(page, 1);

  await locateButton(page, 'Later').click();
  await page.getByRole('tab', { name: 'Now' }).click();

  await expect(page.getByRole('region', { name: 'From your places' })).toContainText('골목돈가스');
});

test('explains a private list and keeps the link', async ({ page, openApp, user }) => {
  await openApp({ user });

  await importLink(page, 'Naver Map', 'https://naver.me/private');

  await expect(page.getByRole('heading', { name: "Couldn't read this list" })).toBeVisible();
  await expect(page.getByText('The list is private or was deleted.')).toBeVisible();
  await locateButton(page, 'Try another link').click();
  await expect(page.getByLabel('Link to your list')).toHaveValue('https://naver.me/private');
});

test('takes pasted names when the provider refuses', async ({ page, openApp, user }) => {
  await openApp({ user });
  await importLink(page, 'Kakao Map', 'https://kko.to/refused');
  await expect(page.getByText("Kakao didn't let us read it.")).toBeVisible();

  await locateButton(page, 'Paste names instead').click();
  await page.getByLabel('Names, one per line').fill('Quokka Diner\nWombat Grill');
  await locateButton(page, 'Read this list').click();

  await confirmImport(page, 2);
});

test('reopens an earlier import with its decisions', async ({ page, openApp, user }) => {
  await openApp({ user });
  await importLink(page, 'Kakao Map', 'https://kko.to/sample');
  const savedDecision = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await page.getByRole('checkbox', { name: '언덕돈가스' }).click();
  await savedDecision;

  await page.reload();
  await openImportSources(page);
  await page.getByRole('button', { name: /To review/ }).click();

  await expect(page.getByRole('checkbox', { name: '언덕돈가스' })).not.toBeChecked();
});

test('deletes an earlier import', async ({ page, openApp, user }) => {
  await openApp({ user });
  await importLink(page, 'Kakao Map', 'https://kko.to/sample');
  await expect(page.getByText('From Kakao Map')).toBeVisible();
  await locateButton(page, 'Back').click();

  await page.getByRole('button', { name: /^Delete / }).click();
  await locateButton(page.getByRole('alertdialog'), 'Delete').click();

  await expect(page.getByText('Earlier imports')).toBeHidden();
  expect((await user.api.GET('/imports')).data.imports).toEqual([]);
});

test('mounts only the visible rows of 10,000 items', async ({ page, openApp, user, origin }) => {
  const entries = Array.from({ length: 10_000 }, (_, index) => ({
    name: `Place ${index}`,
    ...offsetCoordinates(origin, (index % 100) * 20, Math.floor(index / 100) * 20),
  }));
  await openApp({ user });

  await importFile(page, buildGoogleExport(entries));

  await expect(getRow(page, 'Place 0')).toBeVisible({ timeout: 60_000 });
  await expect(locateButton(page, 'Add 10,000 to Unranked')).toBeVisible();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(40);
});
