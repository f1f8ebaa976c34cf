import type { Page } from '@playwright/test';
import type { Coordinates } from '../src/platform/types';
import { expect, test } from './support/fixtures';
import { createRestaurants, rankRestaurants } from './support/restaurants';
import { createRestaurantNames, followUser, getPost, signInModerator } from './support/social';
import { createUser, type TestUser } from './support/users';

const AUTHOR = 'mandu_fan';

async function createPosts(author: TestUser, origin: Coordinates, names: string[]) {
  const restaurants = await createRestaurants(author, origin, names);
  await rankRestaurants(author, restaurants, { shouldCreatePost: true, note: 'Thin skins' });
}

async function followNewAuthor(user: TestUser, origin: Coordinates, names = ['Wang Mandu']) {
  const author = await createUser({ nickname: AUTHOR });
  await createPosts(author, origin, names);
  await followUser(user, author);
  return author;
}

async function openFeed(page: Page) {
  await page.getByRole('tab', { name: 'Feed' }).click();
}

async function selectPostAction(page: Page, name: string) {
  await page.getByRole('button', { name: 'Post options' }).click();
  await page.getByRole('button', { name }).click();
}

test('a guest is asked to sign in', async ({ page, openApp }) => {
  await openApp();

  await openFeed(page);

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('following a suggestion fills an empty feed', async ({ page, openApp, user }) => {
  const { data: suggestions } = await user.api.GET('/follow-suggestions');
  const { nickname } = suggestions.users[0].user;
  await openApp({ user });
  await openFeed(page);
  await expect(page.getByRole('heading', { name: 'Your feed starts here' })).toBeVisible();

  await page
    .getByRole('button', { name: `Follow ${nickname}` })
    .first()
    .click();

  await expect(page.getByRole('article', { name: `${nickname} ranked` }).first()).toBeInViewport();
});

test('a like is stored', async ({ page, openApp, user, origin }) => {
  const author = await followNewAuthor(user, origin);
  await openApp({ user });
  await openFeed(page);

  await page.getByRole('button', { name: 'Like, 0 likes' }).click();

  await expect(page.getByRole('button', { name: 'Unlike, 1 like' })).toBeVisible();
  await expect.poll(async () => (await author.api.GET('/feed')).data.posts[0].likeCount).toBe(1);
});

test('a report reaches the moderators with its reason', async ({ page, openApp, user, origin }) => {
  const author = await followNewAuthor(user, origin);
  await openApp({ user });
  await openFeed(page);

  await selectPostAction(page, 'Report post');
  await page.getByRole('button', { name: 'Spam or advertising' }).click();

  await expect(page.getByText('Thanks for reporting')).toBeVisible();
  const moderator = await signInModerator();
  const { data: queue } = await moderator.api.GET('/moderation/queue');
  const reportedPost = queue.reportedPosts.find((post) => post.author.id === author.account.id);
  expect(reportedPost?.reasons).toEqual(['spam']);
});

test('an author deletes a post after confirming', async ({ page, openApp, user, origin }) => {
  await createPosts(user, origin, ['Wang Mandu']);
  await openApp({ user });
  await openFeed(page);

  await selectPostAction(page, 'Delete post');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByRole('heading', { name: 'Your feed starts here' })).toBeVisible();
  expect((await user.api.GET('/feed')).data.posts).toEqual([]);
});

test("blocking an author removes the author's posts", async ({ page, openApp, user, origin }) => {
  await followNewAuthor(user, origin);
  await openApp({ user });
  await openFeed(page);

  await selectPostAction(page, `Block ${AUTHOR}`);
  await page.getByRole('alertdialog').getByRole('button', { name: 'Block' }).click();

  await expect(page.getByText(`Blocked ${AUTHOR}`)).toBeVisible();
  await expect(getPost(page, AUTHOR, 'Wang Mandu')).toBeHidden();
});

test('scrolling loads pages until the oldest post', async ({ page, openApp, user, origin }) => {
  await followNewAuthor(user, origin, createRestaurantNames(45));
  await openApp({ user });
  await openFeed(page);
  await getPost(page, AUTHOR, 'Kitchen 45').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(getPost(page, AUTHOR, 'Kitchen 1')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100], timeout: 45_000 });

  await expect(page.getByRole('heading', { name: "You're all caught up" })).toBeVisible();
});
