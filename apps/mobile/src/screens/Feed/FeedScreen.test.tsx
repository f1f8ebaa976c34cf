import { act, fireEvent, screen } from '@testing-library/react-native';

import { createAccount } from '../../../test/accounts';
import { createDeferred } from '../../../test/deferred';
import { mockServer } from '../../../test/mockServer';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { createPost } from '../../../test/social';

async function openFeed() {
  mockServer.onGet('/follow-suggestions').reply(200, { users: [] });
  await renderApp({ account: createAccount() });
  await navigateTo('Tabs', { screen: 'Feed' });
}

it('shows a like before the server answers, and takes it back if the request fails', async () => {
  const response = createDeferred<[number]>();
  mockServer.onGet('/feed').reply(200, { posts: [createPost()] });
  mockServer.onPut('/posts/post-1/like').reply(() => response.promise);
  await openFeed();

  fireEvent.press(await screen.findByRole('button', { name: 'Like, 3 likes' }));
  expect(await screen.findByRole('button', { name: 'Unlike, 4 likes' })).toBeOnTheScreen();
  await act(async () => response.resolve([503]));

  expect(await screen.findByRole('button', { name: 'Like, 3 likes' })).toBeOnTheScreen();
  expect(screen.getByText("Couldn't save your like")).toBeOnTheScreen();
});

it('opens the photo of a post in the viewer', async () => {
  mockServer.onGet('/feed').reply(200, { posts: [createPost({ photoUrl: '/media/photo.jpg' })] });
  await openFeed();

  fireEvent.press(await screen.findByRole('button', { name: 'View photo' }));

  expect(await screen.findByRole('button', { name: 'Close' })).toBeOnTheScreen();
});

it('shows an error, not an empty feed, and loads the posts on Retry', async () => {
  mockServer.onGet('/feed').networkErrorOnce();
  mockServer.onGet('/feed').reply(200, { posts: [createPost()] });
  await openFeed();

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Thin skins')).toBeOnTheScreen();
});
