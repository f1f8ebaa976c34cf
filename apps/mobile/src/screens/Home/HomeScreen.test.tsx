import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createDeferred } from '../../../test/deferred';
import { createFakePlatformServices, FAKE_COORDINATES } from '../../../test/fakePlatformServices';
import { mockServer } from '../../../test/mockServer';
import { renderApp } from '../../../test/renderApp';
import type { Home, RestaurantSummary, Situation } from '../../services/apiTypes';

const RESTAURANT: RestaurantSummary = {
  id: '0b9f6f3e-6a55-4c57-8d0e-0d6f5f1f0001',
  name: 'Golmok Kalguksu',
  category: 'noodles',
  ...FAKE_COORDINATES,
  address: '14 Supyo-ro',
  neighbourhood: { id: 'euljiro', name: { en: 'Euljiro', ko: '을지로' } },
  neighbourhoodRank: 1,
  rankerCount: 12,
  isClosed: false,
  isPublic: true,
};

const LUNCH: Situation = {
  time: '2027-05-14T13:59:00+09:00',
  expiresAt: '2027-05-14T14:00:00+09:00',
  timeBand: 'lunch',
  currentTimeBand: 'lunch',
  isOvernight: false,
};

const AFTERNOON: Situation = {
  time: '2027-05-14T14:00:00+09:00',
  expiresAt: '2027-05-14T17:00:00+09:00',
  timeBand: 'afternoon',
  currentTimeBand: 'afternoon',
  isOvernight: false,
};

/** Exceeds the throttle of the cache's writes. */
const PERSISTENCE_DELAY_MS = 2000;

function createHome(situation = LUNCH): Home {
  return {
    origin: FAKE_COORDINATES,
    rangeM: 800,
    situation,
    topRestaurants: [RESTAURANT],
    recommendations: [
      {
        dishId: 'kalguksu',
        dish: { id: 'kalguksu', name: { en: 'Kalguksu', ko: '칼국수' }, category: 'noodles' },
        restaurant: RESTAURANT,
        reason: { timeBand: situation.timeBand },
        similarUserCount: 2,
      },
    ],
    otherRecommendations: [],
    personalRecommendations: [],
    neighbourhoodDishes: [],
  };
}

const listHomeRequests = () => mockServer.history.get.filter(({ url }) => url === '/home');

async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderHome() {
  const platformServices = createFakePlatformServices();
  await renderApp({ platformServices });
  await screen.findByText('1 min · 2 twins love it');
  return platformServices;
}

beforeEach(() => {
  jest.useFakeTimers();
  mockServer.onGet('/home').reply(200, createHome());
});

afterEach(() => jest.useRealTimers());

it('gives the reason before it prompts for the location', async () => {
  const platformServices = createFakePlatformServices();
  platformServices.location.getPermission.mockResolvedValue('undetermined');
  await renderApp({ platformServices });
  await screen.findByText(/uses your location/);
  expect(platformServices.location.requestPermission).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole('button', { name: 'Use my location' }));

  expect(await screen.findByText('Top three nearby')).toBeOnTheScreen();
});

it('needs one request', async () => {
  await renderHome();

  await advanceTime(5000);

  expect(mockServer.history.map(({ url }) => url)).toEqual(['/home']);
});

it('draws the last Home after a restart, before the server answers', async () => {
  await renderHome();
  await advanceTime(PERSISTENCE_DELAY_MS);
  screen.unmount();
  mockServer.onGet('/home').reply(() => createDeferred<[number]>().promise);

  await renderApp();

  expect(await screen.findByText('1 min · 2 twins love it')).toBeOnTheScreen();
});

it("puts the user's own restaurants first where the community has ranked none", async () => {
  const personal = { restaurant: RESTAURANT, relation: 'ranked', viewerPosition: 1 } as const;
  const home = { topRestaurants: [], recommendations: [], personalRecommendations: [personal] };
  mockServer.onGet('/home').reply(200, { ...createHome(), ...home });

  await renderApp();

  const headings = await screen.findAllByText(/From your places|Top three nearby/);
  expect(headings[0]).toHaveTextContent('From your places');
});

it('recovers from a failed first request with Retry', async () => {
  mockServer.onGet('/home').reply(400, { code: 'invalid_request', message: '' });
  await renderApp();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockServer.onGet('/home').reply(200, createHome());

  fireEvent.press(retryButton);

  expect(await screen.findByText('Top three nearby')).toBeOnTheScreen();
});

it('refetches when the time band ends', async () => {
  await renderHome();
  mockServer.onGet('/home').reply(200, createHome(AFTERNOON));

  await advanceTime(60_000);

  expect(await screen.findByRole('button', { name: 'Time: Afternoon' })).toBeOnTheScreen();
});

it('drops an override when the time band ends', async () => {
  await renderHome();
  fireEvent.press(screen.getByRole('button', { name: 'Weather: Set weather' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Snow' }));
  await screen.findByRole('button', { name: 'Weather: Snow' });
  await advanceTime(1000);
  mockServer.onGet('/home').reply(200, createHome(AFTERNOON));

  await advanceTime(60_000);

  expect(await screen.findByRole('button', { name: 'Weather: Set weather' })).toBeOnTheScreen();
});

it('refetches on return to the foreground', async () => {
  await renderHome();
  act(() => focusManager.setFocused(false));
  await advanceTime(45_000);

  await act(async () => focusManager.setFocused(true));

  await waitFor(() => expect(listHomeRequests()).toHaveLength(2));
});

it('refetches for the new position after the user has moved', async () => {
  const { location } = await renderHome();
  location.getCurrentPosition.mockResolvedValue({ lat: 37.57, lng: 126.98 });

  await advanceTime(120_000);

  await waitFor(() => expect(listHomeRequests().at(-1)?.params).toMatchObject({ lat: 37.57 }));
});

it("opens directions from a card's menu", async () => {
  const { directions } = await renderHome();

  fireEvent.press(screen.getByRole('button', { name: 'More about Golmok Kalguksu' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Directions' }));

  expect(directions.openDirections).toHaveBeenCalledWith({
    name: 'Golmok Kalguksu',
    ...FAKE_COORDINATES,
  });
});
