import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAccount } from '../../../test/accounts';
import { mockServer } from '../../../test/mockServer';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { createVisit } from '../../../test/visits';
import { navigationRef } from '../../navigation/navigationRef';
import { endSession, getSession } from '../../services/session';

const EMAIL = 'diner@example.com';

async function submitEmail(): Promise<void> {
  await renderApp();
  await navigateTo('SignIn');
  fireEvent.changeText(screen.getByLabelText('Email'), EMAIL);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

beforeEach(() => {
  mockServer.onPost('/auth/request-code').reply(204);
});

it('signs in with a pasted code that contains a space', async () => {
  const account = createAccount();
  mockServer
    .onPost('/auth/verify', { email: EMAIL, code: '123456' })
    .reply(200, { accessToken: 'access', refreshToken: 'refresh', user: account });
  await submitEmail();

  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123 456');

  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Home'));
  expect(getSession()?.account).toEqual(account);
});

it('takes a new user through onboarding', async () => {
  const account = createAccount({ hasAcceptedRules: false });
  const update = { nickname: 'Noodle fan', hasAcceptedRules: true };
  mockServer
    .onPost('/auth/verify')
    .reply(200, { accessToken: 'a', refreshToken: 'r', user: account });
  mockServer.onPatch('/me', update).reply(200, { ...account, ...update });
  await submitEmail();
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');

  fireEvent.changeText(await screen.findByLabelText('Nickname'), 'Noodle fan');
  fireEvent.press(screen.getByRole('checkbox', { name: 'I agree to the community rules' }));
  fireEvent.press(screen.getByRole('button', { name: 'Get started' }));

  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Home'));
  expect(getSession()?.account).toMatchObject(update);
});

it('reopens when a save is refused because the session has expired', async () => {
  mockServer.onGet('/visits').reply(200, { visits: [createVisit('Golmok')] });
  mockServer.onPost('/visits').reply(401, { code: 'unauthenticated', message: 'no token' });
  await renderApp({ account: createAccount() });
  await navigateTo('Register', { restaurantId: 'Golmok-restaurant' });
  fireEvent.changeText(await screen.findByLabelText('Note'), 'Deep broth');
  await act(() => endSession('expired'));
  await act(async () => navigationRef.goBack());

  fireEvent.press(await screen.findByRole('button', { name: 'Rank it' }));

  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('SignIn'));
});

it('returns to the typed email when going back from the code step', async () => {
  await submitEmail();
  await screen.findByLabelText('6-digit code');

  act(() => navigationRef.goBack());

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});

it('asks for the code when one was mailed moments ago', async () => {
  mockServer
    .onPost('/auth/request-code')
    .reply(429, { code: 'code_requested_too_soon', message: 'wait 30 s' });

  await submitEmail();

  expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
});

it('tells a suspended user why sign-in is refused', async () => {
  mockServer.onPost('/auth/verify').reply(403, { code: 'account_suspended', message: 'suspended' });
  await submitEmail();

  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');

  expect(await screen.findByText('Account suspended')).toBeOnTheScreen();
});
