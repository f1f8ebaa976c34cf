import { test as baseTest, expect, type Page } from '@playwright/test';
import type { Coordinates } from '../../src/platform/types';
import { createRemoteCoordinates } from './coordinates';
import { resetDevServer } from './devServer';
import { createUser, type TestUser } from './users';

const SESSION_STORAGE_KEY = 'matjjang.session';

interface OpenAppOptions {
  /** Without a user, the app opens as a guest. */
  user?: TestUser;
  /** The device's position, or the state of the permission. The default is the `origin` fixture. */
  location?: Coordinates | 'undetermined' | 'blocked';
  isMapAvailable?: boolean;
}

interface Fixtures {
  /** Coordinates with no restaurant in range, unique to the test. */
  origin: Coordinates;
  /** A new user who has accepted the community rules. */
  user: TestUser;
  openApp: (options?: OpenAppOptions) => Promise<void>;
  devServerReset: void;
}

async function storeSession(page: Page, { accessToken, refreshToken, account }: TestUser) {
  // The session is written once, before the app loads, so that a reload keeps the app's changes.
  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [
      SESSION_STORAGE_KEY,
      JSON.stringify({ version: 1, data: { accessToken, refreshToken, account } }),
    ],
  );
  await page.unroute('/blank');
}

async function setLocation(page: Page, location: OpenAppOptions['location']) {
  const context = page.context();
  await context.clearPermissions();
  if (location === 'blocked') {
    // Chromium denies every permission that is missing from a granted list.
    await context.grantPermissions([]);
  } else if (location !== 'undetermined') {
    await context.grantPermissions(['geolocation']);
    await context.setGeolocation({ latitude: location.lat, longitude: location.lng });
  }
}

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from the pattern. */
export const test = baseTest.extend<Fixtures>({
  origin: ({}, use) => use(createRemoteCoordinates()),

  user: async ({}, use) => use(await createUser()),

  page: async ({ page }, use) => {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
    await use(page);
    expect(uncaughtErrors, 'uncaught errors in the page').toEqual([]);
  },

  openApp: ({ page, origin }, use) =>
    use(async ({ user, location = origin, isMapAvailable = true } = {}) => {
      await setLocation(page, location);
      if (user) {
        await storeSession(page, user);
      }
      await page.goto(isMapAvailable ? '/' : '/?map=unavailable');
    }),

  devServerReset: [
    async ({}, use) => {
      await use();
      await resetDevServer();
    },
    { auto: true },
  ],
});
/* eslint-enable no-empty-pattern */

export { expect };
