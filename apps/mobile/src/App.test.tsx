import { screen } from '@testing-library/react-native';
import { createFakePlatformServices } from '../test/fakePlatformServices';
import { renderApp } from '../test/renderApp';

it('opens on the Now tab', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Now' })).toBeSelected();
});

it('hides the splash screen', async () => {
  const platformServices = createFakePlatformServices();

  await renderApp({ platformServices });

  expect(platformServices.splash.hide).toHaveBeenCalled();
});

it("follows the phone's language", async () => {
  const platformServices = createFakePlatformServices();
  platformServices.locale.getLanguageTags.mockReturnValue(['ko-KR']);

  await renderApp({ platformServices });

  expect(screen.getByRole('tab', { name: '지도' })).toBeOnTheScreen();
});
