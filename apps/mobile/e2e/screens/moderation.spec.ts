import type { ModerationQueue } from '../../src/services/apiTypes';
import { auditScreen } from '../support/auditScreen';
import { auditOnceVisible, auditRequestStates } from '../support/auditSteps';
import { offsetCoordinates } from '../support/coordinates';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { createRestaurant, rankRestaurants } from '../support/restaurants';
import { locateButton, LONG_RESTAURANT_NAME } from '../support/screenStates';
import { LONG_NICKNAME, openModeration, signInModerator, uploadPhoto } from '../support/social';
import { createUser, type TestUser } from '../support/users';

const EMPTY_QUEUE: ModerationQueue = {
  reportedPosts: [],
  reportedPostCount: 0,
  restaurantReports: [],
  restaurantReportCount: 0,
  duplicateCandidates: [],
  duplicateCandidateCount: 0,
};

let moderator: TestUser;

test.use({ reducedMotion: 'reduce' });
test.slow();

test.beforeAll(async () => {
  moderator = await signInModerator();
});

test('the queue is accessible on each tab', async ({ page, openApp }) => {
  await openApp({ user: moderator });

  await auditRequestStates(page, {
    screenName: 'moderation',
    pathPattern: '/moderation/queue',
    openScreen: () => openModeration(page),
  });
  await auditOnceVisible(page, 'Hide post', 'moderation-posts');
  await page.getByRole('tab', { name: /^Places/ }).click();
  await auditOnceVisible(page, 'Mark closed', 'moderation-places');
  await page.getByRole('tab', { name: /^Duplicates/ }).click();
  await auditOnceVisible(page, / apart$/, 'moderation-duplicates');
});

test('the merge preview and the correction form are accessible', async ({ page, openApp }) => {
  await openApp({ user: moderator });
  await openModeration(page);
  await page.getByRole('tab', { name: /^Duplicates/ }).click();

  await auditRequestStates(page, {
    screenName: 'merge',
    pathPattern: '/moderation/merge*',
    openScreen: () => locateButton(page, 'Review').first().click(),
  });
  await auditOnceVisible(page, 'Which one should stay?', 'merge-content');
  await locateButton(page, 'Back').click();

  await page.getByRole('tab', { name: /^Places/ }).click();
  await auditRequestStates(page, {
    screenName: 'correction',
    pathPattern: '/restaurants/*',
    openScreen: () => locateButton(page, 'Fix pin').first().click(),
  });
  await auditOnceVisible(page, 'Move pin', 'correction-content');
  await page.getByRole('textbox', { name: 'Name' }).clear();
  await auditOnceVisible(page, 'Enter a name.', 'correction-invalid');
});

test('an empty queue and its sheets are accessible', async ({ page, openApp }) => {
  // The seed's reports must stay open for other tests.
  await page.route(`${API_URL}/moderation/queue`, (route) => route.fulfill({ json: EMPTY_QUEUE }));
  await openApp({ user: moderator });
  await openModeration(page);

  await auditOnceVisible(page, 'No reported posts', 'moderation-empty');
  await locateButton(page, 'Find a place to correct').click();
  await page.getByRole('searchbox').fill('Kalguksu');
  await auditOnceVisible(page, /\w Kalguksu/, 'moderation-picker');
});

test('long names are accessible', async ({ page, openApp, origin, user }) => {
  const author = await createUser({ nickname: LONG_NICKNAME });
  const suspension = { params: { path: { id: author.account.id } } };
  const restaurant = await createRestaurant(author, { name: LONG_RESTAURANT_NAME, ...origin });
  const duplicate = await createRestaurant(author, {
    name: '을지로 할머니 손칼국수와 왕만두 본점',
    ...offsetCoordinates(origin, 400, 0),
  });
  const photoUrl = await uploadPhoto(author);
  await rankRestaurants(author, [restaurant], { shouldCreatePost: true, photoUrl });
  const { data: feed } = await author.api.GET('/feed');
  await user.api.POST('/posts/{id}/report', {
    params: { path: { id: feed.posts[0].id } },
    body: { reason: 'privacy' },
  });
  await user.api.POST('/restaurants/{id}/report', {
    params: { path: { id: restaurant.id } },
    body: { problem: 'duplicate', duplicateId: duplicate.id },
  });
  await openApp({ user: moderator });
  await openModeration(page);

  const postCard = page.getByRole('article', { name: LONG_NICKNAME }).last();
  await postCard.scrollIntoViewIfNeeded();
  await auditScreen(page, 'moderation-long');

  await page.getByRole('tab', { name: /^Places/ }).click();
  const reportCard = page.getByRole('article', { name: LONG_RESTAURANT_NAME }).last();
  await locateButton(reportCard, 'Review').click();
  await auditOnceVisible(page, /different branches/, 'merge-long');
  await locateButton(page, 'Back').click();

  await moderator.api.PUT('/moderation/suspensions/{id}', suspension);
  await locateButton(page, 'Suspended users').click();
  await auditOnceVisible(page, /^Reinstate$/, 'moderation-suspensions');
  await moderator.api.DELETE('/moderation/suspensions/{id}', suspension);
});
