import { expect, test } from './support/fixtures';
import { openSettings, signOut } from './support/signInSteps';

test('the default range is saved and applies to Home', async ({ page, openApp, user }) => {
  await openApp({ user });
  await openSettings(page);

  await page.getByRole('button', { name: 'Default range' }).click();
  await page.getByRole('radio', { name: '1.5 km' }).click();

  await expect.poll(async () => (await user.api.GET('/me')).data.defaultRangeM).toBe(1500);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Range: 1.5 km' })).toBeVisible();
});

test('the feed-post default is saved', async ({ page, openApp, user }) => {
  await openApp({ user });
  await openSettings(page);

  await page.getByRole('switch', { name: 'Post to feed' }).click();

  await expect.poll(async () => (await user.api.GET('/me')).data.shouldPostByDefault).toBe(false);
});

test("a guest's language survives a restart", async ({ page, openApp }) => {
  await openApp();
  await openSettings(page);

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: '한국어' }).click();
  await page.getByRole('heading', { name: '설정', exact: true }).waitFor();
  await page.reload();

  await expect(page.getByRole('tab', { name: '지도' })).toBeVisible();
});

test('a guest switches to the dark appearance', async ({ page, openApp }) => {
  await openApp();
  await openSettings(page);

  await page.getByRole('button', { name: 'Appearance' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();

  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(255, 255, 255)',
  );
});

test('Licences credits the artwork', async ({ page, openApp }) => {
  await openApp();
  await openSettings(page);

  await page.getByRole('button', { name: 'Licences' }).click();

  await expect(page.getByRole('link', { name: 'Fluent Emoji' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Font Awesome Free' })).toBeVisible();
});

test('signing out revokes the refresh token', async ({ page, openApp, user }) => {
  await openApp({ user });
  await openSettings(page);

  await Promise.all([page.waitForResponse('**/auth/sign-out'), signOut(page)]);

  const body = { refreshToken: user.refreshToken };
  await expect(user.api.POST('/auth/refresh', { body })).rejects.toThrow(': 401');
});

test('deleting the account ends the session', async ({ page, openApp, user }) => {
  await openApp({ user });
  await openSettings(page);

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete account' }).click();

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(user.api.GET('/me')).rejects.toThrow(': 401');
  await page.getByRole('tab', { name: 'Ranking' }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
