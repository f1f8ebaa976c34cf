import { expect, test } from './support/fixtures';
import { createRestaurants, rankRestaurants } from './support/restaurants';
import { createRestaurantNames, followUser, PHOTO_FILE } from './support/social';
import { createUser } from './support/users';

test('a guest reaches Settings from Me', async ({ page, openApp }) => {
  await openApp();
  await page.getByRole('tab', { name: 'Me' }).click();

  await page.getByRole('button', { name: 'Settings' }).click();

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('editing the profile saves the nickname and the photo', async ({ page, openApp, user }) => {
  await openApp({ user });
  await page.getByRole('tab', { name: 'Me' }).click();
  await page.getByRole('button', { name: 'Edit profile' }).click();

  await page.getByRole('textbox', { name: 'Nickname' }).fill('국수 <대장>');
  await page.getByRole('button', { name: 'Add photo' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles(PHOTO_FILE);
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: '국수 <대장>' })).toBeVisible();
  expect((await user.api.GET('/me')).data.avatarUrl).toMatch(/^\/media\//);
});

test('a nickname that the server refuses stays in its field', async ({ page, openApp, user }) => {
  await openApp({ user });
  await page.getByRole('tab', { name: 'Me' }).click();
  await page.getByRole('button', { name: 'Edit profile' }).click();

  await page.getByRole('textbox', { name: 'Nickname' }).fill('...');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('alert')).toContainText('2 to 20 characters');
  await expect(page.getByRole('textbox', { name: 'Nickname' })).toHaveValue('...');
});

test("following from a profile raises that user's count", async ({ page, openApp, user }) => {
  await followUser(await createUser({ nickname: 'mandu_fan' }), user);
  await openApp({ user });
  await page.getByRole('tab', { name: 'Me' }).click();
  await page.getByRole('button', { name: '1 follower' }).click();
  await page.getByRole('button', { name: /^mandu_fan/ }).click();
  await expect(page.getByRole('button', { name: '0 followers' })).toBeVisible();

  await page.getByRole('button', { name: 'Follow mandu_fan' }).click();

  await expect(page.getByRole('button', { name: 'Unfollow mandu_fan' })).toBeVisible();
  await expect(page.getByRole('button', { name: '1 follower' })).toBeVisible();
});

test('blocking from a profile ends the follow', async ({ page, openApp, user }) => {
  await followUser(await createUser({ nickname: 'mandu_fan' }), user);
  await openApp({ user });
  await page.getByRole('tab', { name: 'Me' }).click();
  await page.getByRole('button', { name: '1 follower' }).click();
  await page.getByRole('button', { name: /^mandu_fan/ }).click();

  await page.getByRole('button', { name: 'Profile options' }).click();
  await page.getByRole('button', { name: 'Block mandu_fan' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Block' }).click();

  await expect(page.getByRole('heading', { name: 'No followers yet' })).toBeVisible();
});

test('Settings unblocks a user', async ({ page, openApp, user }) => {
  const blocked = await createUser({ nickname: 'mandu_fan' });
  await user.api.PUT('/blocks/{id}', { params: { path: { id: blocked.account.id } } });
  await openApp({ user });
  await page.getByRole('tab', { name: 'Me' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Blocked users' }).click();

  await page.getByRole('button', { name: 'Unblock mandu_fan' }).click();

  await expect(page.getByRole('heading', { name: "You haven't blocked anyone" })).toBeVisible();
  expect((await user.api.GET('/blocks')).data.users).toEqual([]);
});

test('Badges shows the progress of a locked badge', async ({ page, openApp, user, origin }) => {
  await rankRestaurants(user, await createRestaurants(user, origin, createRestaurantNames(6)));
  await openApp({ user });
  await page.getByRole('tab', { name: 'Me' }).click();

  await page.getByRole('button', { name: 'See all badges' }).click();

  await expect(page.getByRole('heading', { name: 'No badges yet' })).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Testville master: 6 of 10' })).toBeVisible();
});
