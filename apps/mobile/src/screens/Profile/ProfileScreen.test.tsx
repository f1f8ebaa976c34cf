import { fireEvent, screen } from '@testing-library/react-native';

import { createAccount } from '../../../test/accounts';
import { mockServer } from '../../../test/mockServer';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { createProfile, OTHER_USER } from '../../../test/social';
import { navigationRef } from '../../navigation/navigationRef';

const PROFILE_PATH = `/users/${OTHER_USER.id}`;

it('asks a guest to sign in before following', async () => {
  mockServer.onGet(PROFILE_PATH).reply(200, createProfile());
  await renderApp();
  await navigateTo('Profile', { userId: OTHER_USER.id });

  fireEvent.press(await screen.findByRole('button', { name: 'Follow mandu_fan' }));

  expect(navigationRef.getCurrentRoute()?.name).toBe('SignIn');
});

it('restores the button and says so when a follow fails', async () => {
  mockServer.onGet(PROFILE_PATH).reply(200, createProfile());
  mockServer.onPut(`/follows/${OTHER_USER.id}`).networkError();
  await renderApp({ account: createAccount() });
  await navigateTo('Profile', { userId: OTHER_USER.id });

  fireEvent.press(await screen.findByRole('button', { name: 'Follow mandu_fan' }));

  expect(await screen.findByText("Couldn't follow mandu_fan")).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Follow mandu_fan' })).toBeOnTheScreen();
});

it('says that a hidden profile is unavailable', async () => {
  mockServer.onGet(PROFILE_PATH).reply(404, { code: 'user_not_found', message: '' });
  await renderApp();

  await navigateTo('Profile', { userId: OTHER_USER.id });

  expect(await screen.findByText("This profile isn't available")).toBeOnTheScreen();
});
