import { screen } from '@testing-library/react-native';

import { createAccount } from '../../../test/accounts';
import { mockServer } from '../../../test/mockServer';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { createProfile, OTHER_USER } from '../../../test/social';

async function openMe() {
  const account = createAccount();
  mockServer.onGet(`/users/${account.id}`).reply(200, createProfile({ user: account }));
  await renderApp({ account });
  await navigateTo('Tabs', { screen: 'Me' });
}

it("shows a twin's match and shared count", async () => {
  const similarUsers = [{ user: OTHER_USER, score: 0.923, overlap: 14, isFollowing: false }];
  mockServer.onGet('/twins').reply(200, {
    rankedCount: 20,
    requiredRankedCount: 5,
    similarUsers,
    preferredRestaurants: [],
  });

  await openMe();

  expect(await screen.findByText('92%')).toBeOnTheScreen();
  expect(screen.getByText('14 shared')).toBeOnTheScreen();
});

it('keeps the top ten when only the twins fail to load', async () => {
  mockServer.onGet('/twins').networkError();

  await openMe();

  expect(await screen.findByText('Wang Mandu')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
