import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createAccount } from '../../../test/accounts';
import { mockServer } from '../../../test/mockServer';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { createVisit } from '../../../test/visits';
import type { Visit } from '../../services/apiTypes';

async function openQueue(visit: Visit) {
  mockServer.onGet('/visits').reply(200, { visits: [visit] });
  mockServer.onAny(/^\/pending-import-items/).reply(200, { items: [], restaurants: [] });
  await renderApp({ account: createAccount() });
  await navigateTo('UnrankedQueue');
  await screen.findByText('1 of 1');
}

describe('UnrankedQueueScreen', () => {
  it('asks for a missing category and publishes the answer', async () => {
    mockServer.onPut('/visits/Ribs/position').reply(200, { position: 1, earnedBadges: [] });
    const visit = createVisit('Ribs');
    visit.restaurant = { ...visit.restaurant, category: 'other', isPublic: false };
    await openQueue(visit);

    fireEvent.press(screen.getByRole('radio', { name: 'Meat' }));
    fireEvent.press(screen.getByRole('button', { name: 'Rank it' }));

    await waitFor(() => expect(mockServer.history.put).toHaveLength(1));
    expect(JSON.parse(String(mockServer.history.put[0].data))).toMatchObject({
      restaurantName: 'Ribs',
      restaurantCategory: 'meat',
    });
  });

  it('asks before "Haven\'t been" deletes an imported memo', async () => {
    await openQueue({ ...createVisit('Golmok'), memo: 'Ask for extra kimchi' });

    fireEvent.press(screen.getByRole('button', { name: "Haven't been" }));

    expect(await screen.findByText('Move Golmok to favourites?')).toBeOnTheScreen();
    expect(mockServer.history.delete).toEqual([]);
  });
});
