import { offsetCoordinates } from './support/coordinates';
import { expect, test } from './support/fixtures';
import { disconnectServer, reconnectServer } from './support/network';
import {
  locateOfflineBanner,
  openCachedRanking,
  waitForPersistedText,
} from './support/offlineSteps';
import { expectListedNames } from './support/rankingFlow';
import { addRankers, createRestaurants, rankRestaurants } from './support/restaurants';
import { DAY_MS } from './support/serverTime';

test('an offline start shows the last ranking', async ({ page, openApp, user, origin }) => {
  await rankRestaurants(user, await createRestaurants(user, origin, ['Golmok', 'Sutbul']));
  await openApp({ user });
  await openCachedRanking(page);

  await disconnectServer(page);
  await page.reload();
  await page.getByRole('tab', { name: 'Ranking' }).click();

  await expect(locateOfflineBanner(page)).toBeVisible();
  await expectListedNames(page, ['Golmok', 'Sutbul']);
});

test('an offline start a week later in another part of town shows the last Home', async ({
  page,
  openApp,
  user,
  origin,
}) => {
  await addRankers(await createRestaurants(user, origin, ['Golmok']));
  await openApp({ user });
  await waitForPersistedText(page, 'Golmok');

  await disconnectServer(page);
  await page.clock.install({ time: Date.now() + 7 * DAY_MS });
  await openApp({ location: offsetCoordinates(origin, 6000) });

  await expect(page.getByText('Golmok').first()).toBeVisible();
  await expect(locateOfflineBanner(page)).toContainText(/Updated \d+ \w+/);
});

test('an offline start in another part of town shows the last Map', async ({
  page,
  openApp,
  user,
  origin,
}) => {
  await addRankers(await createRestaurants(user, origin, ['Golmok']));
  await openApp();
  await page.getByRole('tab', { name: 'Map' }).click();
  await waitForPersistedText(page, '"pins":[{');

  await disconnectServer(page);
  await openApp({ location: offsetCoordinates(origin, 6000) });
  await page.getByRole('tab', { name: 'Map' }).click();

  await expect(page.getByTestId('map').getByRole('button', { name: 'Golmok' })).toBeInViewport();
  await expect(locateOfflineBanner(page)).toBeVisible();
});

test('the banner goes and Home loads when the server is back', async ({
  page,
  openApp,
  user,
  origin,
}) => {
  await addRankers(await createRestaurants(user, origin, ['Golmok']));
  await disconnectServer(page);
  await openApp();
  await locateOfflineBanner(page).waitFor();

  await reconnectServer(page);

  await expect(page.getByText('Golmok').first()).toBeVisible();
  await expect(locateOfflineBanner(page)).toBeHidden();
});

test('registering offline says "Needs a connection"', async ({ page, openApp, user, origin }) => {
  await addRankers(await createRestaurants(user, origin, ['Golmok']));
  await openApp({ user });
  await page.getByRole('tab', { name: 'Map' }).click();
  await page.getByTestId('map').getByRole('button', { name: 'Golmok' }).click();
  await page.context().setOffline(true);
  await locateOfflineBanner(page).waitFor();

  await page.getByRole('button', { name: "I've been here" }).click();

  await expect(page.getByText('Needs a connection')).toBeVisible();
});
