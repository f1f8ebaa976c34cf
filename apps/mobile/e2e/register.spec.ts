import { expect, test } from './support/fixtures';
import { choosePhoto, openRegister } from './support/rankingFlow';
import { createRestaurant, listRankedVisits } from './support/restaurants';

const NOTE = 'Deep broth, order the dumplings';

test.beforeEach(async ({ page, user, origin, openApp }) => {
  const name = `Golmok ${Date.now().toString(36)}`;
  await createRestaurant(user, { name, category: 'noodles', ...origin });
  await openApp({ user });
  await openRegister(page, name);
  await page.getByRole('textbox', { name: 'Note' }).fill(NOTE);
});

test('a failed photo upload keeps the note, and a retry saves everything', async ({
  page,
  user,
}) => {
  await page.getByRole('checkbox', { name: 'Kalguksu' }).click();
  await page.route('**/media', (route) => route.abort(), { times: 1 });
  await choosePhoto(page, await page.screenshot());

  await page.getByRole('button', { name: 'Retry upload' }).click();
  await page.getByRole('button', { name: 'Rank it' }).click();

  await expect
    .poll(() => listRankedVisits(user))
    .toMatchObject([
      { note: NOTE, dishIds: ['kalguksu'], photoUrl: expect.any(String), hasPost: true },
    ]);
});

test('a file that is not a photo is refused, and the note stays', async ({ page }) => {
  await choosePhoto(page, Buffer.from('not an image'));

  await expect(page.getByRole('alert').filter({ hasText: 'JPEG or PNG' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue(NOTE);
});

test('turning the feed toggle off makes no post', async ({ page, user }) => {
  await page.getByRole('switch', { name: 'Post to feed' }).click();
  await page.getByRole('button', { name: 'Rank it' }).click();

  await expect.poll(() => listRankedVisits(user)).toMatchObject([{ note: NOTE, hasPost: false }]);
});

test('going back asks before it discards the note', async ({ page }) => {
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue(NOTE);
});

test('registering needs a connection, and continues after reconnecting', async ({ page, user }) => {
  await page.context().setOffline(true);
  await expect(page.getByText('Needs a connection')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Rank it' })).toBeDisabled();

  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Rank it' }).click();

  await expect.poll(() => listRankedVisits(user)).toMatchObject([{ note: NOTE }]);
});
