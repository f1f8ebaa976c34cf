import { fireEvent, screen } from '@testing-library/react-native';

import { createAccount } from '../../../test/accounts';
import { createFakePlatformServices, createPickedFile } from '../../../test/fakePlatformServices';
import { mockServer } from '../../../test/mockServer';
import { navigateTo, renderApp } from '../../../test/renderApp';
import type { RootStackParamList } from '../../navigation/types';

async function openInput(params: RootStackParamList['ImportInput']) {
  const platformServices = createFakePlatformServices();
  await renderApp({ account: createAccount(), platformServices });
  await navigateTo('ImportInput', params);
  return platformServices;
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

it('keeps the link when the request fails', async () => {
  mockServer.onPost('/imports').networkError();
  await openInput({ source: 'naver' });
  fireEvent.changeText(screen.getByLabelText('Link to your list'), 'https://naver.me/sample');

  pressButton('Read this list');

  expect(await screen.findByText(/^Can't connect/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('https://naver.me/sample')).toBeOnTheScreen();
});

it('appends pasted names to the typed ones', async () => {
  const { clipboard } = await openInput({ source: 'kakao', isNameList: true });
  clipboard.getText.mockResolvedValue('Bravo');
  fireEvent.changeText(screen.getByLabelText('Names, one per line'), 'Alpha');

  pressButton('Paste');

  expect(await screen.findByDisplayValue('Alpha\nBravo')).toBeOnTheScreen();
});

it('refuses a file over 50 MB without uploading it', async () => {
  const { documentPicker } = await openInput({ source: 'google' });
  documentPicker.pickDocument.mockResolvedValue({
    ...createPickedFile('takeout.zip', 'application/zip'),
    sizeBytes: 50 * 1024 * 1024 + 1,
  });

  pressButton('Choose a file');

  expect(await screen.findByText(/^It is over 50 MB/)).toBeOnTheScreen();
  expect(mockServer.history.post).toEqual([]);
});
