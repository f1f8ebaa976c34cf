import type { Page } from '@playwright/test';
import { offsetCoordinates } from './support/coordinates';
import { expect, test } from './support/fixtures';
import {
  addRankers,
  compareRestaurants,
  createRestaurant,
  createRestaurants,
  listRankedVisits,
  rankRestaurants,
} from './support/restaurants';
import { locateButton } from './support/screenStates';
import { openModeration, signInModerator } from './support/social';
import { createUser, type TestUser } from './support/users';

let moderator: TestUser;

test.beforeAll(async () => {
  moderator = await signInModerator();
});

async function openQueueTab(page: Page, tabName: RegExp) {
  await openModeration(page);
  await page.getByRole('tab', { name: tabName }).click();
}

function confirmDialog(page: Page, buttonName: string) {
  return locateButton(page.getByRole('alertdialog'), buttonName).click();
}

async function listFeedTexts(viewer: TestUser): Promise<string[]> {
  const { data } = await viewer.api.GET('/feed');
  return data.posts.map((post) => post.text);
}

async function getRestaurant(id: string) {
  const { data } = await moderator.api.GET('/restaurants/{id}', { params: { path: { id } } });
  return data.summary;
}

async function createReportedPost(
  reporter: TestUser,
  restaurant: { id: string },
  nickname: string,
  note: string,
) {
  const author = await createUser({ nickname });
  await rankRestaurants(author, [restaurant], { note, shouldCreatePost: true });
  const { data } = await author.api.GET('/feed');
  await reporter.api.POST('/posts/{id}/report', {
    params: { path: { id: data.posts[0].id } },
    body: { reason: 'spam' },
  });
  return author;
}

test('acceptance 12: a post that a moderator hides disappears from all feeds', async ({
  page,
  openApp,
  origin,
  user,
}) => {
  const note = 'Cheap followers, message me';
  const [restaurant] = await createRestaurants(user, origin, ['Hidden Post Diner']);
  const author = await createReportedPost(user, restaurant, 'follower_shop', note);
  for (const follower of [user, moderator]) {
    await follower.api.PUT('/follows/{id}', { params: { path: { id: author.account.id } } });
  }
  await openApp({ user: moderator });
  await page.getByRole('tab', { name: 'Feed' }).click();
  await expect(page.getByText(note)).toBeVisible();
  expect(await listFeedTexts(user)).toContain(note);

  await openQueueTab(page, /^Posts/);
  const card = page.getByRole('article', { name: 'Reported post by follower_shop' });
  await locateButton(card, 'Hide post').click();
  await confirmDialog(page, 'Hide post');

  await expect(card).toBeHidden();
  await locateButton(page, 'Back').click();
  await locateButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Feed' }).click();
  await expect(page.getByRole('article').first()).toBeVisible();
  await expect(page.getByText(note)).toHaveCount(0);
  expect(await listFeedTexts(user)).not.toContain(note);
  expect(await listFeedTexts(author)).not.toContain(note);
});

test('a suspension can be undone', async ({ page, openApp, origin, user }) => {
  const [restaurant] = await createRestaurants(user, origin, ['Suspension Diner']);
  const author = await createReportedPost(user, restaurant, 'loud_mouth', 'Rude words');
  await openApp({ user: moderator });
  await openQueueTab(page, /^Posts/);

  await locateButton(page, 'Suspend loud_mouth').click();
  await confirmDialog(page, 'Suspend');
  await expect(page.getByText('Rude words')).toBeHidden();
  await expect(author.api.GET('/me')).rejects.toThrow('401');

  await locateButton(page, 'Suspended users').click();
  await locateButton(page, 'Reinstate loud_mouth').click();

  await expect(page.getByText('Nobody is suspended')).toBeVisible();
  expect(await listFeedTexts(author)).toContain('Rude words');
});

test('a merge follows its preview and the chosen survivor', async ({
  page,
  openApp,
  origin,
  user,
}) => {
  const popular = await createRestaurant(user, { name: 'Twin Noodle', ...origin });
  const survivor = await createRestaurant(user, {
    name: 'Twin Noodle House',
    ...offsetCoordinates(origin, 20, 0),
  });
  await addRankers([popular], { rankerCount: 2 });
  await rankRestaurants(user, [popular, survivor]);
  await compareRestaurants(user, popular, survivor);
  await user.api.POST('/restaurants/{id}/report', {
    params: { path: { id: popular.id } },
    body: { problem: 'duplicate', duplicateId: survivor.id },
  });
  await openApp({ user: moderator });
  await openQueueTab(page, /^Duplicates/);
  const card = page.getByRole('article', { name: 'Twin Noodle and Twin Noodle House' });

  await locateButton(card, 'Review').click();
  await expect(page.getByRole('radio', { name: 'Keep Twin Noodle,' })).toBeChecked();
  await page.getByRole('radio', { name: 'Keep Twin Noodle House' }).click();
  await expect(page.getByText('What moves to Twin Noodle House')).toBeVisible();
  await expect(page.getByText('1 person ranked both')).toBeVisible();
  await expect(page.getByText('1 comparison between the two')).toBeVisible();
  await locateButton(page, 'Merge').click();
  await confirmDialog(page, 'Merge');

  await expect(page.getByRole('heading', { name: 'Moderation' })).toBeVisible();
  await expect(card).toBeHidden();
  expect(await getRestaurant(popular.id)).toMatchObject({ id: survivor.id, rankerCount: 3 });
  expect(await listRankedVisits(user)).toMatchObject([
    { position: 1, restaurant: { id: survivor.id } },
  ]);
});

test('a correction moves the pin and resolves its report', async ({
  page,
  openApp,
  origin,
  user,
}) => {
  const [restaurant] = await createRestaurants(user, origin, ['Misplaced Grill']);
  await user.api.POST('/restaurants/{id}/report', {
    params: { path: { id: restaurant.id } },
    body: { problem: 'wrong_pin' },
  });
  await openApp({ user: moderator });
  await openQueueTab(page, /^Places/);

  await locateButton(
    page.getByRole('article', { name: 'Report on Misplaced Grill' }),
    'Fix pin',
  ).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Corner Grill');
  await locateButton(page, 'Move pin').click();
  await locateButton(page, 'Use this spot').hover();
  await page.mouse.move(200, 300);
  await page.mouse.down();
  await page.mouse.move(200, 400, { steps: 5 });
  await page.mouse.up();
  // The map reports its region only after the movement has ended.
  await locateButton(page, 'Use this spot').click({ delay: 500 });
  await expect(page.getByText(/^Moved \d+/)).toBeVisible();
  await locateButton(page, 'Save changes').click();

  await expect(page.getByRole('heading', { name: 'Moderation' })).toBeVisible();
  await expect(page.getByRole('article', { name: /Misplaced Grill|Corner Grill/ })).toBeHidden();
  const actual = await getRestaurant(restaurant.id);
  expect(actual.name).toBe('Corner Grill');
  expect(actual.lat).toBeGreaterThan(restaurant.lat);
});

test('a closed restaurant can be found and reopened', async ({ page, openApp, origin, user }) => {
  const [restaurant] = await createRestaurants(user, origin, ['Shuttered Cafe']);
  await user.api.POST('/restaurants/{id}/report', {
    params: { path: { id: restaurant.id } },
    body: { problem: 'closed' },
  });
  await openApp({ user: moderator });
  await openQueueTab(page, /^Places/);
  const card = page.getByRole('article', { name: 'Report on Shuttered Cafe' });

  await locateButton(card, 'Mark closed').click();
  await confirmDialog(page, 'Mark closed');
  await expect(card).toBeHidden();
  expect((await getRestaurant(restaurant.id)).isClosed).toBe(true);

  await locateButton(page, 'Find a place to correct').click();
  await page.getByRole('searchbox').fill('Shuttered');
  await page.getByRole('button', { name: /Shuttered Cafe/ }).click();
  await page.getByRole('switch', { name: 'Closed down' }).click();
  await locateButton(page, 'Save changes').click();

  await expect(page.getByText('Changes saved')).toBeVisible();
  expect((await getRestaurant(restaurant.id)).isClosed).toBe(false);
});
