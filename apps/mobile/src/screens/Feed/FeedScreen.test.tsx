import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createAccount } from '../../../test/accounts';
import { createDeferred } from '../../../test/deferred';
import { mockServer } from '../../../test/mockServer';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { createPost, createProfile, OTHER_USER } from '../../../test/social';
import { navigationRef } from '../../navigation/navigationRef';
import type { UserListItem } from '../../services/apiTypes';

async function openFeed(suggestions: UserListItem[] = []) {
  mockServer.onGet('/follow-suggestions').reply(200, { users: suggestions });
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

it('opens one profile on a double tap', async () => {
  mockServer.onGet('/feed').reply(200, { posts: [createPost()] });
  mockServer.onGet(`/users/${OTHER_USER.id}`).reply(200, createProfile());
  await openFeed();
  const authorButton = await screen.findByRole('button', { name: "mandu_fan's profile" });

  await act(async () => {
    fireEvent.press(authorButton);
    fireEvent.press(authorButton);
  });

  await screen.findByText('Top 10');
  expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual(['Tabs', 'Profile']);
});

it('requests only the first page on a pull to refresh', async () => {
  mockServer.onGet('/feed').replyOnce(200, { posts: [createPost()], nextCursor: 'second' });
  mockServer
    .onGet('/feed')
    .replyOnce(200, { posts: [createPost({ id: 'post-2', text: 'Older' })] });
  await openFeed();
  await screen.findByText('Older');
  const newPage = { posts: [createPost({ id: 'post-3', text: 'Newer' })], nextCursor: 'second' };
  mockServer.onGet('/feed').replyOnce(200, newPage);
  mockServer.onGet('/feed').reply(() => createDeferred<[number]>().promise);

  const { refreshControl } = screen.UNSAFE_getByType(FlashList).props;
  await act(() => refreshControl.props.onRefresh());

  expect(await screen.findByText('Newer')).toBeOnTheScreen();
  expect(screen.queryByText('Older')).toBeNull();
});

it('keeps the suggestions above the posts after the fifth follow', async () => {
  const profilePath = `/users/${createAccount().id}`;
  mockServer.onGet(profilePath).replyOnce(200, createProfile({ followingCount: 4 }));
  mockServer.onGet(profilePath).reply(200, createProfile({ followingCount: 5 }));
  mockServer.onGet('/feed').reply(200, { posts: [createPost()] });
  mockServer.onPut(`/follows/${OTHER_USER.id}`).reply(204);
  await openFeed([{ user: OTHER_USER, rankedCount: 12, isFollowing: false }]);

  fireEvent.press(await screen.findByRole('button', { name: 'Follow mandu_fan' }));
  await waitFor(() =>
    expect(mockServer.history.get.filter(({ url }) => url === profilePath)).toHaveLength(2),
  );
  await screen.findByRole('button', { name: 'Unfollow mandu_fan' });

  expect(screen.getAllByText(/People to follow|Thin skins/)[0]).toHaveTextContent(
    'People to follow',
  );
});
