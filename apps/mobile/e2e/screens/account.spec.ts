import type { Page } from '@playwright/test';
import { auditScreen } from '../support/auditScreen';
import { getSignInCode } from '../support/devServer';
import { expect, test } from '../support/fixtures';
import { disconnectServer } from '../support/network';
import { locateOfflineBanner, openCachedRanking, recompare } from '../support/offlineSteps';
import { createRestaurants, rankRestaurants } from '../support/restaurants';
import { openSettings, submitEmail } from '../support/signInSteps';
import { createUniqueEmail } from '../support/users';

test.use({ reducedMotion: 'reduce' });
test.slow();

async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name }).click();
}

async function openSignIn(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Ranking' }).click();
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
}

test('sign-in and onboarding are accessible', async ({ page, openApp }) => {
  const email = createUniqueEmail();
  // The resend countdown would otherwise change the screen during each audit.
  await page.clock.setFixedTime(Date.now());
  await openApp();
  await openSignIn(page);
  await auditScreen(page, 'sign-in-email');

  await submitEmail(page, email);
  await page.getByLabel('6-digit code').fill('123');
  await pressButton(page, 'Verify');
  await expect(page.getByText('Enter all 6 digits.')).toBeVisible();
  await auditScreen(page, 'sign-in-code-error');

  await page.getByLabel('6-digit code').fill(await getSignInCode(email));
  await pressButton(page, 'Get started');
  await expect(page.getByText('Agree to the community rules to continue.')).toBeVisible();
  await auditScreen(page, 'onboarding-error');
});

test('sign-in is accessible when it is refused', async ({ page, openApp }) => {
  await openApp();
  await openSignIn(page);
  await page.route('**/auth/request-code', (route) =>
    route.fulfill({ status: 403, json: { code: 'account_suspended', message: 'suspended' } }),
  );
  await submitEmail(page, createUniqueEmail());
  await expect(page.getByText('Account suspended')).toBeVisible();
  await auditScreen(page, 'sign-in-suspended');

  await disconnectServer(page);
  await pressButton(page, 'Use another email');
  await pressButton(page, 'Send code');
  await expect(page.getByRole('alert')).toContainText("Can't connect");
  await auditScreen(page, 'sign-in-offline');
});

test("a guest's Settings and its pages are accessible", async ({ page, openApp }) => {
  await openApp();
  await page.getByRole('tab', { name: 'Ranking' }).click();
  await expect(page.getByText('Build your own ranking')).toBeVisible();
  await auditScreen(page, 'guest-state');

  await openSettings(page);
  await auditScreen(page, 'settings-guest');

  await pressButton(page, 'Community rules');
  await expect(page.getByText('Be kind')).toBeVisible();
  await auditScreen(page, 'community-rules');

  await pressButton(page, 'Back');
  await pressButton(page, 'Licences');
  await expect(page.getByText('Artwork and icons')).toBeVisible();
  await auditScreen(page, 'licences');
});

test('Settings is accessible with its sheet and dialog', async ({ page, openApp, user }) => {
  await openApp({ user });
  await openSettings(page);
  await auditScreen(page, 'settings-content');

  await pressButton(page, 'Default range');
  await expect(page.getByRole('radio', { name: '1.5 km' })).toBeVisible();
  await auditScreen(page, 'settings-range-sheet');

  await pressButton(page, 'Close');
  await pressButton(page, 'Delete account');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await auditScreen(page, 'settings-deletion-dialog');
});

test('the offline banner and a toast are accessible', async ({ page, openApp, user, origin }) => {
  await rankRestaurants(user, await createRestaurants(user, origin, ['Golmok', 'Sutbul']));
  await openApp({ user });
  await openCachedRanking(page);
  await disconnectServer(page);
  await recompare(page, 'Sutbul', ['Sutbul', 'Golmok']);
  await expect(locateOfflineBanner(page)).toContainText('2 waiting to sync');
  await auditScreen(page, 'offline-banner');

  await openSettings(page);
  await page.getByRole('switch', { name: 'Post to feed' }).click();
  await expect(page.getByText("Couldn't save that setting")).toBeVisible();
  await auditScreen(page, 'toast-error');
});

test('the recovery screen is accessible', async ({ page, openApp }) => {
  await page.route('**/home?*', (route) => route.fulfill({ json: {} }));
  await openApp();
  await expect(page.getByRole('button', { name: 'Start again' })).toBeVisible();

  await auditScreen(page, 'recovery');
});
