import type { Locator, Page } from '@playwright/test';
import { offsetCoordinates } from './support/coordinates';
import { expect, test } from './support/fixtures';
import { addRankers, createRestaurant, createRestaurants } from './support/restaurants';

function getMarker(page: Page, name: string | RegExp): Locator {
  return page.getByTestId('map').getByRole('button', { name });
}

function openMapTab(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Map' }).click();
}

test("a pin's card leads to the restaurant", async ({ page, openApp, user, origin }) => {
  await addRankers([
    await createRestaurant(user, {
      name: 'Golmok',
      address: '12 Test Street',
      ...offsetCoordinates(origin, 200),
    }),
  ]);
  await openApp();
  await openMapTab(page);

  await getMarker(page, 'Golmok').click();
  const card = page.getByRole('dialog', { name: 'Golmok' });
  await expect(card).toContainText('3 min walk · 3 rankers');
  await card.getByRole('button', { name: 'Golmok' }).click();

  await expect(page.getByText('12 Test Street', { exact: true })).toBeVisible();
});

test('tapping the map closes the card', async ({ page, openApp, user, origin }) => {
  await addRankers(await createRestaurants(user, origin, ['Golmok']));
  await openApp();
  await openMapTab(page);
  await getMarker(page, 'Golmok').click();
  await page.getByRole('dialog', { name: 'Golmok' }).waitFor();

  await page.getByTestId('map').click({ position: { x: 30, y: 300 } });

  await expect(page.getByRole('dialog', { name: 'Golmok' })).toBeHidden();
});

test('tapping a cluster zooms in on its pins', async ({ page, openApp, user, origin }) => {
  await addRankers(await createRestaurants(user, origin, ['Golmok', 'Sutbul']));
  await openApp();
  await openMapTab(page);

  await getMarker(page, '2 places, zoom in').click();

  await expect(getMarker(page, 'Golmok')).toBeInViewport();
  await expect(getMarker(page, 'Sutbul')).toBeInViewport();
});

test('restaurants at one spot open as a list', async ({ page, openApp, user, origin }) => {
  await addRankers([
    await createRestaurant(user, { name: 'Ground floor', ...origin }),
    await createRestaurant(user, { name: 'Rooftop', ...origin }),
  ]);
  await openApp();
  await openMapTab(page);

  await getMarker(page, '2 places, zoom in').click();
  await page.getByRole('dialog', { name: '2 places here' }).getByText('Rooftop').click();

  await expect(page.getByRole('dialog', { name: 'Rooftop' })).toBeVisible();
});

test('a category chip hides the other categories', async ({ page, openApp, user, origin }) => {
  await addRankers([
    await createRestaurant(user, { name: 'Golmok', category: 'noodles', ...origin }),
    await createRestaurant(user, {
      name: 'Sutbul',
      category: 'meat',
      ...offsetCoordinates(origin, 350),
    }),
  ]);
  await openApp();
  await openMapTab(page);
  await getMarker(page, 'Sutbul').waitFor();

  await page.getByRole('radio', { name: 'Noodles' }).click();

  await expect(getMarker(page, 'Sutbul')).toBeHidden();
  await expect(getMarker(page, 'Golmok')).toBeVisible();
});

test('"My location" returns to the device after panning away', async ({
  page,
  openApp,
  user,
  origin,
}) => {
  await addRankers(await createRestaurants(user, origin, ['Golmok']));
  await openApp();
  await openMapTab(page);
  await getMarker(page, 'Golmok').waitFor();
  await page.mouse.move(370, 300);
  await page.mouse.down();
  await page.mouse.move(10, 300, { steps: 4 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Zoom out' }).waitFor();

  await page.getByRole('button', { name: 'My location' }).click();

  await expect(getMarker(page, 'Golmok')).toBeInViewport();
});

test('with location denied the map centres on the chosen neighbourhood', async ({
  page,
  openApp,
  user,
  origin,
}) => {
  const neighbourhoodName = `Mapville ${user.account.id.slice(-8)}`;
  await addRankers([
    await createRestaurant(user, { name: 'Golmok', neighbourhoodName, ...origin }),
  ]);
  await openApp({ location: 'blocked' });
  await openMapTab(page);

  await page.getByRole('button', { name: 'Choose a neighbourhood' }).click();
  await page.getByRole('searchbox').fill(neighbourhoodName);
  await page.getByRole('radio', { name: neighbourhoodName }).click();

  await expect(getMarker(page, 'Golmok')).toBeInViewport();
});

test('without a map the tab lists the ranked restaurants', async ({
  page,
  openApp,
  user,
  origin,
}) => {
  await addRankers(await createRestaurants(user, origin, ['Golmok']));
  await openApp({ isMapAvailable: false });

  await openMapTab(page);

  await expect(page.getByText("The map isn't available on this phone")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Golmok' })).toBeVisible();
});
