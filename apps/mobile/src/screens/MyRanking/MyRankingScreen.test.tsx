import { fireEvent, screen } from '@testing-library/react-native';

import { createAccount } from '../../../test/accounts';
import { mockServer } from '../../../test/mockServer';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { createVisit } from '../../../test/visits';

async function openMyRanking() {
  await renderApp({ account: createAccount() });
  await navigateTo('Tabs', { screen: 'MyRanking' });
}

describe('MyRankingScreen', () => {
  it('counts the unranked visits above the ranking', async () => {
    mockServer.onGet('/visits').reply(200, {
      visits: [createVisit('Golmok', 1), createVisit('Dalbit'), createVisit('Bada')],
    });

    await openMyRanking();

    expect(await screen.findByText('2 places to rank')).toBeOnTheScreen();
  });

  it('shows an error, not an empty ranking, until a retry succeeds', async () => {
    mockServer.onGet('/visits').networkError();
    await openMyRanking();
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    expect(screen.queryByText('No places yet')).toBeNull();

    mockServer.onGet('/visits').reply(200, { visits: [] });
    fireEvent.press(retryButton);

    expect(await screen.findByText('No places yet')).toBeOnTheScreen();
  });
});
