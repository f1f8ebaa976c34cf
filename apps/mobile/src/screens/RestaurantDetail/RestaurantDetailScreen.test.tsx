import { fireEvent, screen } from '@testing-library/react-native';

import { createAccount } from '../../../test/accounts';
import { createFakePlatformServices } from '../../../test/fakePlatformServices';
import { mockServer } from '../../../test/mockServer';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { createVisit } from '../../../test/visits';
import type { RestaurantDetail } from '../../services/apiTypes';

const visit = createVisit('Dalbit', 1);
const restaurantId = visit.restaurant.id;
const detailUrl = `/restaurants/${restaurantId}`;

const detail: RestaurantDetail = {
  id: restaurantId,
  summary: visit.restaurant,
  elo: 1500,
  comparisonCount: 12,
  rankerCount: 3,
  missingRankerCount: 0,
  dishTags: [],
  isFavourite: false,
  similarUserRankings: [],
  postCount: 0,
};

describe('RestaurantDetailScreen', () => {
  it("opens from a search result's summary when the detail cannot be loaded", async () => {
    mockServer
      .onGet('/search')
      .reply(200, { results: [{ restaurant: visit.restaurant, isNearby: true }] });
    mockServer.onGet(detailUrl).networkError();
    await renderApp();
    await navigateTo('Search');
    fireEvent.changeText(screen.getByLabelText('Search places or dishes'), 'dal');

    fireEvent.press(await screen.findByText('Dalbit'));

    expect(await screen.findByRole('heading', { name: 'Dalbit' })).toBeOnTheScreen();
  });

  it("shows the user's own position and offers to re-compare", async () => {
    mockServer.onGet(detailUrl).reply(200, detail);
    mockServer.onGet('/visits').reply(200, { visits: [visit] });
    await renderApp({ account: createAccount() });

    await navigateTo('RestaurantDetail', { restaurantId });

    expect(await screen.findByText('#1 of 1 in your ranking')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Re-compare' })).toBeOnTheScreen();
  });

  it('offers no directions to a closed restaurant', async () => {
    mockServer
      .onGet(detailUrl)
      .reply(200, { ...detail, summary: { ...detail.summary, isClosed: true } });
    await renderApp();

    await navigateTo('RestaurantDetail', { restaurantId });

    expect(await screen.findByText('Permanently closed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Directions' })).toBeNull();
  });

  it('undoes a favourite that could not be saved', async () => {
    mockServer.onGet(detailUrl).reply(200, detail);
    mockServer.onGet('/favourites').replyOnce(200, { restaurants: [] });
    mockServer.onPut(`/favourites/${restaurantId}`).networkError();
    await renderApp({ account: createAccount() });
    await navigateTo('RestaurantDetail', { restaurantId });

    fireEvent.press(await screen.findByRole('button', { name: 'Add to favourites' }));

    expect(await screen.findByText("Couldn't update your favourites")).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Add to favourites' })).toBeOnTheScreen();
  });

  it('reports that no map app could be opened', async () => {
    mockServer.onGet(detailUrl).reply(200, detail);
    const directions = { openDirections: jest.fn().mockRejectedValue(new Error('no activity')) };
    await renderApp({ platformServices: createFakePlatformServices({ directions }) });
    await navigateTo('RestaurantDetail', { restaurantId });

    fireEvent.press(await screen.findByRole('button', { name: 'Directions' }));

    expect(await screen.findByText("Couldn't open a map app")).toBeOnTheScreen();
  });
});
