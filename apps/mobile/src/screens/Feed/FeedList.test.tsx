import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createAccount } from '../../../test/accounts';
import { mockServer } from '../../../test/mockServer';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { createPost } from '../../../test/social';
import { PostRestaurant } from '../../components/PostRestaurant';

// PostRestaurant renders whenever its PostCard does, so its calls count the card's renders.
jest.mock('../../components/PostRestaurant', () => ({ PostRestaurant: jest.fn(() => null) }));

function listRenderedPostIds(): string[] {
  return jest.mocked(PostRestaurant).mock.calls.map(([{ post }]) => post.id);
}

it('renders only the liked post again in a feed of 200', async () => {
  const posts = Array.from({ length: 200 }, (_, index) =>
    createPost({ id: `post-${index}`, likeCount: 10 * index }),
  );
  mockServer.onGet('/follow-suggestions').reply(200, { users: [] });
  mockServer.onGet('/feed').reply(200, { posts });
  mockServer.onPut('/posts/post-2/like').reply(204);
  await renderApp({ account: createAccount() });
  await navigateTo('Tabs', { screen: 'Feed' });
  const likeButton = await screen.findByRole('button', { name: 'Like, 20 likes' });
  jest.mocked(PostRestaurant).mockClear();

  fireEvent.press(likeButton);

  await waitFor(() => expect(listRenderedPostIds()).toContain('post-2'));
  expect(listRenderedPostIds()).toEqual(['post-2']);
});
