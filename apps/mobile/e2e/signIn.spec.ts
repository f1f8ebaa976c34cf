import type { Page } from '@playwright/test';
import { getSignInCode } from './support/devServer';
import { expect, test } from './support/fixtures';
import { disconnectServer } from './support/network';
import { addRankers, createRestaurants, rankRestaurants } from './support/restaurants';
import { advanceServerTime, DAY_MS, MINUTE_MS } from './support/serverTime';
import { completeSignIn, submitEmail } from './support/signInSteps';
import { createUniqueEmail } from './support/users';

async function openSignIn(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Ranking' }).click();
  await page.getByRole('button', { name: 'Sign in' }).click();
}

async function completeOnboarding(page: Page): Promise<void> {
  await page.getByRole('textbox', { name: 'Nickname' }).fill('Noodle fan');
  await page.getByRole('checkbox', { name: 'I agree to the community rules' }).click();
  await page.getByRole('button', { name: 'Get started' }).click();
}

test('a new user signs in with a mailed code and chooses a nickname', async ({ page, openApp }) => {
  await openApp();
  await openSignIn(page);

  await completeSignIn(page, createUniqueEmail());
  await completeOnboarding(page);

  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await expect(page.getByText('Noodle fan')).toBeVisible();
});

test('onboarding requires a nickname and the community rules', async ({ page, openApp }) => {
  await openApp();
  await openSignIn(page);
  await completeSignIn(page, createUniqueEmail());

  await page.getByRole('textbox', { name: 'Nickname' }).fill('a');
  await page.getByRole('button', { name: 'Get started' }).click();

  await expect(page.getByText('Use 2 to 20 characters for your nickname.')).toBeVisible();
  await expect(page.getByText('Agree to the community rules to continue.')).toBeVisible();
});

test("a guest's write continues after sign-in", async ({ page, openApp, user, origin }) => {
  await addRankers(await createRestaurants(user, origin, ['Golmok']));
  await openApp();
  await page.getByRole('tab', { name: 'Map' }).click();
  await page
    .getByTestId('map')
    .getByRole('button', { name: /^Golmok,/ })
    .click();
  await page.getByRole('button', { name: "I've been here" }).click();

  await completeSignIn(page, createUniqueEmail());
  await completeOnboarding(page);

  await expect(page.getByRole('textbox', { name: /note/i })).toBeVisible();
});

test('a malformed email is refused and kept', async ({ page, openApp }) => {
  await openApp();
  await openSignIn(page);

  await submitEmail(page, 'diner@');

  await expect(page.getByRole('alert')).toContainText('Enter an email address');
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue('diner@');
});

test('a wrong code can be corrected', async ({ page, openApp }) => {
  const email = createUniqueEmail();
  await openApp();
  await openSignIn(page);
  await submitEmail(page, email);
  await page.getByLabel('6-digit code').waitFor();
  const code = await getSignInCode(email);

  await page.getByLabel('6-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText("That code isn't right");
  await page.getByLabel('6-digit code').fill(code);

  await expect(page.getByRole('heading', { name: 'Welcome to Matjjang' })).toBeVisible();
});

test('a code can be resent after 30 s', async ({ page, openApp }) => {
  await page.clock.install();
  await openApp();
  await openSignIn(page);
  await submitEmail(page, createUniqueEmail());
  await expect(page.getByText(/^Resend code in \d+ s$/)).toBeVisible();

  await page.clock.fastForward(30_000);
  await advanceServerTime(30_000);
  await page.getByRole('button', { name: 'Resend code', exact: true }).click();

  await expect(page.getByText('We sent a new code')).toBeVisible();
});

test('an unreachable server shows "Can\'t connect" and keeps the email', async ({
  page,
  openApp,
}) => {
  await openApp();
  await openSignIn(page);
  await disconnectServer(page);

  await submitEmail(page, 'diner@example.com');

  await expect(page.getByRole('alert')).toContainText("Can't connect");
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue('diner@example.com');
});

test('an expired access token is refreshed once', async ({ page, openApp, user, origin }) => {
  await rankRestaurants(user, await createRestaurants(user, origin, ['Golmok']));
  await advanceServerTime(16 * MINUTE_MS);
  let refreshCount = 0;
  await page.route('**/auth/refresh', (route) => {
    refreshCount += 1;
    return route.continue();
  });

  await openApp({ user });
  await page.getByRole('tab', { name: 'Ranking' }).click();

  await expect(page.getByText('Golmok').filter({ visible: true }).first()).toBeVisible();
  expect(refreshCount).toBe(1);
});

test('an expired refresh token opens sign-in', async ({ page, openApp, user }) => {
  await advanceServerTime(91 * DAY_MS);

  await openApp({ user });

  await expect(page.getByText("You've been signed out.")).toBeVisible();
});
