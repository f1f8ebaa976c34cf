import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createAccount } from '../../../test/accounts';
import { createDeferred } from '../../../test/deferred';
import { describeOnPlatform } from '../../../test/describeOnPlatform';
import { createFakePlatformServices } from '../../../test/fakePlatformServices';
import { mockServer } from '../../../test/mockServer';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { createVisit } from '../../../test/visits';
import { navigationRef } from '../../navigation/navigationRef';

const POSITION_PATH = '/visits/New/position';

async function openCompare({ isQueueRun = false } = {}) {
  const platformServices = createFakePlatformServices();
  mockServer.onGet('/visits').reply(200, {
    visits: [createVisit('A', 1), createVisit('B', 2), createVisit('C', 3), createVisit('New')],
  });
  mockServer.onPost('/comparisons').reply(204);
  mockServer.onPut(POSITION_PATH).reply(200, { position: 3, earnedBadges: [] });
  await renderApp({ account: createAccount(), platformServices });
  await navigateTo('Compare', { visitId: 'New', shouldCreatePost: true, isQueueRun });
  await screen.findByText('1 of up to 2');
  return platformServices;
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function parseBodies(requests: { data?: unknown }[]): unknown[] {
  return requests.map((request) => JSON.parse(String(request.data)));
}

describe('CompareScreen', () => {
  it('sends each answer, and a position between the adjacent visits', async () => {
    await openCompare();

    pressButton('B, Your #2');
    await screen.findByText('2 of up to 2');
    pressButton('New, New');

    await waitFor(() => expect(mockServer.history.put).toHaveLength(1));
    expect(parseBodies(mockServer.history.post)).toMatchObject([
      { winnerId: 'B-restaurant', loserId: 'New-restaurant', tie: false },
      { winnerId: 'New-restaurant', loserId: 'C-restaurant', tie: false },
    ]);
    expect(parseBodies(mockServer.history.put)).toMatchObject([
      { previousVisitId: 'B', nextVisitId: 'C', fallbackIndex: 2, shouldCreatePost: true },
    ]);
  });

  it('shows the next pair and the result while the server does not answer', async () => {
    await openCompare();
    const pendingResponse = createDeferred<[number]>();
    mockServer.onPost('/comparisons').reply(() => pendingResponse.promise);

    pressButton('B, Your #2');
    await screen.findByText('2 of up to 2');
    pressButton('New, New');

    expect(await screen.findByText("It's your #3")).toBeOnTheScreen();
    await act(async () => pendingResponse.resolve([204]));
    await waitFor(() => expect(mockServer.history.put).toHaveLength(1));
  });

  it('treats a double tap as one answer, with one haptic', async () => {
    const { haptics } = await openCompare();

    pressButton('New, New');
    pressButton('New, New');

    expect(await screen.findByRole('button', { name: 'A, Your #1' })).toBeOnTheScreen();
    expect(haptics.trigger).toHaveBeenCalledTimes(1);
  });

  it('offers sign-in without a session', async () => {
    await renderApp();

    await navigateTo('Compare', { visitId: 'New', shouldCreatePost: true });

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('returns to the previous screen in a queue run', async () => {
    await openCompare({ isQueueRun: true });

    pressButton("Can't decide");

    await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Home'));
    await waitFor(() => expect(mockServer.history.put).toHaveLength(1));
  });
});

describeOnPlatform('android', () => {
  it('says where the unfinished visit is kept when Back closes Compare', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await openCompare();
    const handleBack = addEventListener.mock.lastCall?.[1];

    await act(async () => handleBack?.({ type: 'hardwareBackPress', timeStamp: 0 }));

    expect(await screen.findByText('Kept under Unranked')).toBeOnTheScreen();
  });
});
