import type { Page } from '@playwright/test';
import { auditScreen } from '../support/auditScreen';
import { auditOnceVisible, auditRequestStates } from '../support/auditSteps';
import { expect, test } from '../support/fixtures';
import { locateOfflineBanner } from '../support/offlineSteps';
import { createRestaurants, rankRestaurants } from '../support/restaurants';
import { openSettings } from '../support/signInSteps';
import { locateButton, LONG_RESTAURANT_NAME } from '../support/screenStates';
import {
  createRestaurantNames,
  followUser,
  LONG_NICKNAME,
  signInSeededDiner,
  uploadPhoto,
} from '../support/social';
import { createUser } from '../support/users';

test.use({ reducedMotion: 'reduce' });
test.slow();

function openTab(page: Page, name: 'Feed' | 'Me') {
  return page.getByRole('tab', { name, exact: true }).click();
}

test('Feed and Me are accessible to a guest', async ({ page, openApp }) => {
  await openApp();

  await openTab(page, 'Feed');
  await auditOnceVisible(page, /^Sign in$/, 'feed-guest');
  await openTab(page, 'Me');
  await auditOnceVisible(page, /^Sign in$/, 'me-guest');
});

test('Feed is accessible with posts, its sheets and offline', async ({ page, openApp }) => {
  await openApp({ user: await signInSeededDiner(5) });

  await auditRequestStates(page, {
    screenName: 'feed',
    pathPattern: '/feed*',
    openScreen: () => openTab(page, 'Feed'),
  });
  await auditOnceVisible(page, /^Their #/, 'feed-content');
  await page.context().setOffline(true);
  await expect(locateOfflineBanner(page)).toBeVisible();
  await auditScreen(page, 'feed-offline');
  await page.context().setOffline(false);

  const post = page.getByRole('article').filter({ hasText: 'Their #' }).first();
  await locateButton(post, 'Post options').click();
  await auditOnceVisible(page, 'Report post', 'feed-menu');
  await locateButton(page, 'Report post').click();
  await auditOnceVisible(page, 'Spam or advertising', 'feed-report');
});

test('Me and the screens behind it are accessible with content', async ({ page, openApp }) => {
  await openApp({ user: await signInSeededDiner(8) });

  await auditRequestStates(page, {
    screenName: 'me',
    pathPattern: '/users/*',
    openScreen: () => openTab(page, 'Me'),
  });
  await auditOnceVisible(page, /shared$/, 'me-content');

  await locateButton(page, 'See all badges').click();
  await auditOnceVisible(page, 'In progress', 'badges-content');
  await locateButton(page, 'Back').click();

  await auditRequestStates(page, {
    screenName: 'follows',
    pathPattern: '/users/*/follows*',
    openScreen: () => page.getByRole('button', { name: /followers?$/ }).click(),
  });
  await auditOnceVisible(page, /places ranked/, 'follows-content');
});

test("Twins and a twin's profile are accessible", async ({ page, openApp }) => {
  await openApp({ user: await signInSeededDiner(16) });
  await openTab(page, 'Feed');

  await auditRequestStates(page, {
    screenName: 'twins',
    pathPattern: '/twins',
    openScreen: () => locateButton(page, 'Taste twins').click(),
  });
  await auditOnceVisible(page, 'Your twins love', 'twins-content');

  await page
    .getByRole('button', { name: /shared$/ })
    .first()
    .click();
  await auditOnceVisible(page, /taste match$/, 'profile-content');
  await locateButton(page, 'Profile options').click();
  await page.getByRole('button', { name: /^Block / }).click();
  await auditOnceVisible(page, /They aren't told/, 'profile-block');
});

test("a new user's empty screens are accessible", async ({ page, openApp, user }) => {
  await openApp({ user });

  await openTab(page, 'Feed');
  await auditOnceVisible(page, /places ranked/, 'feed-empty');
  await locateButton(page, 'Taste twins').click();
  await auditOnceVisible(page, '0 of 5 ranked', 'twins-locked');
  await locateButton(page, 'Back').click();

  await openTab(page, 'Me');
  await auditOnceVisible(page, '0 of 5 ranked', 'me-empty');
  await locateButton(page, 'See all badges').click();
  await auditOnceVisible(page, 'No badges yet', 'badges-empty');
  await locateButton(page, 'Back').click();
  await locateButton(page, '0 followers').click();
  await auditOnceVisible(page, 'No followers yet', 'follows-empty');
  await locateButton(page, 'Back').click();

  await openSettings(page);
  await locateButton(page, 'Blocked users').click();
  await auditOnceVisible(page, "You haven't blocked anyone", 'blocked-empty');
});

test('Edit profile is accessible with an error and its sheet', async ({ page, openApp }) => {
  await openApp({ user: await createUser({ nickname: 'noodle_walker' }) });
  await openTab(page, 'Me');

  await locateButton(page, 'Edit profile').click();
  await auditOnceVisible(page, 'Add photo', 'edit-content');
  await page.getByRole('textbox', { name: 'Nickname' }).fill('a');
  await locateButton(page, 'Save').click();
  await auditOnceVisible(page, /2 to 20 characters/, 'edit-invalid');
  await locateButton(page, 'Add photo').click();
  await auditOnceVisible(page, 'Choose from library', 'edit-sheet');
});

test('long names and a photo are accessible', async ({ page, openApp, user, origin }) => {
  const author = await createUser({ nickname: LONG_NICKNAME });
  const blocked = await createUser({ nickname: LONG_NICKNAME });
  const [restaurant] = await createRestaurants(author, origin, [LONG_RESTAURANT_NAME]);
  const others = await createRestaurants(user, origin, createRestaurantNames(4));
  await rankRestaurants(author, [restaurant], {
    shouldCreatePost: true,
    photoUrl: await uploadPhoto(author),
    note: 'Hand-cut noodles, and the kimchi is made that morning.',
  });
  await rankRestaurants(user, [...others, restaurant]);
  await followUser(user, author);
  await user.api.PUT('/blocks/{id}', { params: { path: { id: blocked.account.id } } });
  await openApp({ user });

  await openTab(page, 'Feed');
  await expect(page.getByText('People to follow')).toBeVisible();
  await page.getByText(/^Hand-cut noodles/).scrollIntoViewIfNeeded();
  await auditScreen(page, 'feed-long');
  await locateButton(page, `${LONG_NICKNAME}'s profile`).click();
  await auditOnceVisible(page, 'No taste match yet', 'profile-long');
  await locateButton(page, 'Back').click();
  await locateButton(page, 'Taste twins').click();
  await auditOnceVisible(page, 'No twins yet', 'twins-empty');
  await locateButton(page, 'Back').click();

  await openTab(page, 'Me');
  await locateButton(page, '1 following').click();
  await auditOnceVisible(page, '1 place ranked', 'follows-long');
  await locateButton(page, 'Back').click();
  await openSettings(page);
  await locateButton(page, 'Blocked users').click();
  await auditOnceVisible(page, /^Unblock$/, 'blocked-long');
});

test('an unavailable profile is accessible', async ({ page, openApp, user }) => {
  const follower = await createUser({ nickname: 'mandu_fan' });
  await followUser(follower, user);
  await openApp({ user });
  await openTab(page, 'Me');
  await locateButton(page, '1 follower').click();
  const followerRow = page.getByRole('button', { name: /^mandu_fan/ });
  await followerRow.waitFor();

  await follower.api.PUT('/blocks/{id}', { params: { path: { id: user.account.id } } });
  await followerRow.click();

  await auditOnceVisible(page, "This profile isn't available", 'profile-unavailable');
});
