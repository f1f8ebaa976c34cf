import { fireEvent, screen } from '@testing-library/react-native';

import { createAccount } from '../../../test/accounts';
import { createImportItem, IMPORT_ID, NO_POSITION } from '../../../test/imports';
import { mockServer } from '../../../test/mockServer';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { createVisit } from '../../../test/visits';
import * as rankRowModule from '../../components/RankRow';
import * as listItemsModule from './listItems';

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

  it('does not call Unranked empty while import items wait for a pin', async () => {
    mockServer.onGet('/visits').reply(200, { visits: [] });
    mockServer.onGet('/pending-import-items').reply(200, {
      items: [{ importId: IMPORT_ID, item: createImportItem(NO_POSITION) }],
      restaurants: [],
    });
    await openMyRanking();

    fireEvent.press(await screen.findByRole('tab', { name: 'Unranked' }));

    expect(await screen.findByText('These still need a pin')).toBeOnTheScreen();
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

describe('MyRankingScreen with 1,000 ranked visits', () => {
  async function openLargeRanking() {
    const visits = Array.from({ length: 1_000 }, (_, index) => createVisit(`V${index}`, index + 1));
    mockServer.onGet('/visits').reply(200, { visits });
    await openMyRanking();
    await screen.findByText('V0');
  }

  async function openFirstMenu() {
    fireEvent.press(screen.getByLabelText('Actions for V0'));
    await screen.findByText('Re-compare');
  }

  afterEach(() => jest.restoreAllMocks());

  it('renders no row when a menu opens', async () => {
    const renderRow = jest.spyOn(rankRowModule, 'RankRow');
    await openLargeRanking();
    expect(renderRow).toHaveBeenCalled();
    renderRow.mockClear();

    await openFirstMenu();

    expect(renderRow).not.toHaveBeenCalled();
  });

  it('does not regroup the filter options when a menu opens', async () => {
    const groupItems = jest.spyOn(listItemsModule, 'groupItems');
    await openLargeRanking();
    expect(groupItems).toHaveBeenCalled();
    groupItems.mockClear();

    await openFirstMenu();

    expect(groupItems).not.toHaveBeenCalled();
  });
});
