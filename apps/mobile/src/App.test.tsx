import { act, fireEvent, screen } from '@testing-library/react-native';
import { createAccount, storeSession } from '../test/accounts';
import { returnToForeground } from '../test/appState';
import { createFakePlatformServices } from '../test/fakePlatformServices';
import { navigateTo, renderApp } from '../test/renderApp';
import { navigationRef } from './navigation/navigationRef';
import { endSession } from './services/session';

it('opens on the Now tab', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Now' })).toBeSelected();
});

it('hides the splash screen only once the first screen is mounted', async () => {
  const platformServices = createFakePlatformServices();
  const visibleRoutes: (string | undefined)[] = [];
  platformServices.splash.hide.mockImplementation(async () => {
    visibleRoutes.push(navigationRef.getCurrentRoute()?.name);
  });

  await renderApp({ platformServices });

  expect(visibleRoutes).toEqual(['Home']);
});

it("follows the phone's language", async () => {
  const platformServices = createFakePlatformServices();
  platformServices.locale.getLanguageTags.mockReturnValue(['ko-KR']);

  await renderApp({ platformServices });

  expect(screen.getByRole('tab', { name: '지도' })).toBeOnTheScreen();
});

it("follows a change of the phone's language on return to the foreground", async () => {
  const platformServices = createFakePlatformServices();
  await renderApp({ platformServices });

  platformServices.locale.getLanguageTags.mockReturnValue(['ko-KR']);
  await returnToForeground();

  expect(screen.getByRole('tab', { name: '지도' })).toBeOnTheScreen();
});

it('takes a fix without a system dialog on return to the foreground', async () => {
  const platformServices = createFakePlatformServices();
  await renderApp({ platformServices });
  platformServices.location.getCurrentPosition.mockClear();

  await returnToForeground();

  expect(platformServices.location.getCurrentPosition.mock.calls).toEqual([[{ canPrompt: false }]]);
});

describe('after a session expires', () => {
  const account = createAccount();
  const listRouteNames = () => navigationRef.getRootState().routes.map(({ name }) => name);

  beforeEach(async () => {
    await renderApp({ account });
    await navigateTo('EditProfile');
    await act(() => endSession('expired'));
  });

  it('keeps the open screens for the same user', async () => {
    await act(() => storeSession(account));

    expect(listRouteNames()).toEqual(['Tabs', 'EditProfile', 'SignIn']);
  });

  it('discards the open screens for another user', async () => {
    await act(() => storeSession(createAccount({ id: 'another-user' })));

    expect(listRouteNames()).toEqual(['Tabs', 'SignIn']);
  });
});

describe('after a rendering error', () => {
  function FailingMapView(): never {
    throw new Error('render failed');
  }

  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const map = { isAvailable: true, MapView: FailingMapView };
    await renderApp({ platformServices: createFakePlatformServices({ map }) });
    fireEvent.press(screen.getByRole('tab', { name: 'Map' }));
  });

  afterEach(() => jest.mocked(console.error).mockRestore());

  it('shows the recovery screen', async () => {
    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  });

  it('starts again on the Now tab', async () => {
    fireEvent.press(await screen.findByRole('button', { name: 'Start again' }));

    expect(await screen.findByRole('tab', { name: 'Now' })).toBeSelected();
  });
});
