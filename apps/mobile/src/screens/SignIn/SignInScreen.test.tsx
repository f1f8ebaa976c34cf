import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAccount } from '../../../test/accounts';
import { mockServer } from '../../../test/mockServer';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { navigationRef } from '../../navigation/navigationRef';
import { getSession } from '../../services/session';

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
