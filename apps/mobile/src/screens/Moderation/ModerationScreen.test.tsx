import { fireEvent, screen, within } from '@testing-library/react-native';

import { createAccount } from '../../../test/accounts';
import { mockServer } from '../../../test/mockServer';
import { navigateTo, renderApp } from '../../../test/renderApp';
import type { ModerationQueue, ReportedPost } from '../../services/apiTypes';

const REPORTED_POST: ReportedPost = {
  postId: 'post-1',
  author: { id: 'user-2', nickname: 'coupon_king' },
  restaurantName: 'Golmok Kalguksu',
  text: 'Half price, message me',
  reasons: ['spam'],
  reportCount: 2,
  firstReportedAt: '2026-05-13T03:00:00Z',
};

function createQueue(reportedPosts: ReportedPost[]): ModerationQueue {
  return {
    reportedPosts,
    reportedPostCount: reportedPosts.length,
    restaurantReports: [],
    restaurantReportCount: 0,
    duplicateCandidates: [],
    duplicateCandidateCount: 0,
  };
}

async function openModeration() {
  await renderApp({ account: createAccount({ role: 'moderator' }) });
  await navigateTo('Moderation');
}

it('hides a reported post after a confirmation', async () => {
  mockServer.onGet('/moderation/queue').replyOnce(200, createQueue([REPORTED_POST]));
  mockServer.onGet('/moderation/queue').reply(200, createQueue([]));
  mockServer.onPost('/moderation/posts/post-1/hide').reply(204);
  await openModeration();

  fireEvent.press(await screen.findByLabelText('Hide post'));
  const [dialog] = await screen.findAllByLabelText('Hide this post?');
  expect(mockServer.history.post).toHaveLength(0);
  fireEvent.press(within(dialog).getByLabelText('Hide post'));

  expect(await screen.findByText('No reported posts')).toBeOnTheScreen();
  expect(mockServer.history.post).toHaveLength(1);
});

it('keeps a post in the queue when dismissing its reports fails', async () => {
  mockServer.onGet('/moderation/queue').reply(200, createQueue([REPORTED_POST]));
  mockServer.onPost('/moderation/posts/post-1/dismiss').networkError();
  await openModeration();

  fireEvent.press(await screen.findByLabelText('Dismiss'));

  expect(await screen.findByText("That didn't go through")).toBeOnTheScreen();
  expect(screen.getByText(REPORTED_POST.text)).toBeOnTheScreen();
});

it('shows the forbidden state when the server refuses the stored role', async () => {
  mockServer.onGet('/moderation/queue').reply(403, { code: 'forbidden', message: '' });

  await openModeration();

  expect(await screen.findByText('Moderators only')).toBeOnTheScreen();
});
