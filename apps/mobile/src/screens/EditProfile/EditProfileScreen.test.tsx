import { fireEvent, screen } from '@testing-library/react-native';

import { createAccount } from '../../../test/accounts';
import { mockServer } from '../../../test/mockServer';
import { navigateTo, renderApp } from '../../../test/renderApp';

async function saveNickname(nickname: string) {
  await renderApp({ account: createAccount() });
  await navigateTo('EditProfile');
  fireEvent.changeText(await screen.findByDisplayValue('Diner'), nickname);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

it('rejects a nickname of one character without a request', async () => {
  await saveNickname('a');

  expect(await screen.findByText(/2 to 20 characters/)).toBeOnTheScreen();
  expect(mockServer.history.patch).toHaveLength(0);
});

it('keeps the typed nickname when the save fails', async () => {
  mockServer.onPatch('/me').networkError();

  await saveNickname('noodle_walker');

  expect(await screen.findByText(/Can't connect/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('noodle_walker')).toBeOnTheScreen();
});
