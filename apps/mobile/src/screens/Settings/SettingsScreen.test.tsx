import { fireEvent, screen } from '@testing-library/react-native';
import { createAccount } from '../../../test/accounts';
import { createFakePlatformServices } from '../../../test/fakePlatformServices';
import { mockServer } from '../../../test/mockServer';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { getSession } from '../../services/session';

async function openSettings(account = createAccount()): Promise<void> {
  await renderApp({ account });
  await navigateTo('Settings');
}

it('shows Moderation to a moderator', async () => {
  await openSettings(createAccount({ role: 'moderator' }));

  expect(screen.getByText('Moderation')).toBeOnTheScreen();
});

it('hides Moderation from a diner', async () => {
  await openSettings();

  expect(screen.queryByText('Moderation')).toBeNull();
});

it('reverts a setting that fails to save', async () => {
  mockServer.onPatch('/me').networkError();
  await openSettings();

  fireEvent.press(screen.getByRole('switch', { name: 'Post to feed' }));

  await screen.findByText("Couldn't save that setting");
  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
});

it('dismisses the failure toast on a press', async () => {
  mockServer.onPatch('/me').networkError();
  await openSettings();
  fireEvent.press(screen.getByRole('switch', { name: 'Post to feed' }));

  fireEvent.press(await screen.findByText("Couldn't save that setting"));

  expect(screen.queryByText("Couldn't save that setting")).toBeNull();
});

it('applies the appearance to what the system draws', async () => {
  const platformServices = createFakePlatformServices();
  await renderApp({ platformServices });
  await navigateTo('Settings');

  fireEvent.press(screen.getByText('Appearance'));
  fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

  expect(platformServices.appearance.setColorScheme).toHaveBeenLastCalledWith('dark');
});

it('keeps the session when deleting the account fails', async () => {
  mockServer.onDelete('/me').networkError();
  await openSettings();

  fireEvent.press(screen.getByText('Delete account'));
  fireEvent.press(await screen.findByLabelText('Delete account'));

  await screen.findByText("Couldn't delete your account");
  expect(getSession()).not.toBeNull();
});
