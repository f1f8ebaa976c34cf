import { fireEvent, screen } from '@testing-library/react-native';

import { createAccount } from '../../../test/accounts';
import { mockServer } from '../../../test/mockServer';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { createVisit } from '../../../test/visits';

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

async function openForm(): Promise<void> {
  await renderApp({ account: createAccount() });
  await navigateTo('AddRestaurant');
}

async function fillForm(): Promise<void> {
  await openForm();
  fireEvent.press(screen.getByRole('radio', { name: 'Noodles' }));
  pressButton('Set the pin');
  fireEvent.press(await screen.findByRole('button', { name: 'Use this spot', disabled: false }));
  fireEvent.changeText(screen.getByLabelText('Name'), 'Dalbit');
}

describe('AddRestaurantScreen', () => {
  it('names each missing field', async () => {
    await openForm();

    pressButton('Add and continue');

    expect(screen.getByText("Enter the place's name.")).toBeOnTheScreen();
    expect(screen.getByText('Set the pin so that people can find it.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a category.')).toBeOnTheScreen();
  });

  it('stops at a duplicate that was not shown before the press', async () => {
    const { restaurant } = createVisit('Dalbit Noodles');
    mockServer.onGet('/restaurant-duplicates').reply(200, { restaurants: [restaurant] });
    await fillForm();

    pressButton('Add and continue');

    expect(await screen.findByText('Dalbit Noodles')).toBeOnTheScreen();
    expect(mockServer.history.post).toHaveLength(0);
  });

  it('keeps what was typed when the server refuses', async () => {
    mockServer.onGet('/restaurant-duplicates').reply(200, { restaurants: [] });
    mockServer.onPost('/restaurants').reply(429, { code: 'restaurant_limit_reached', message: '' });
    await fillForm();

    pressButton('Add and continue');

    expect(await screen.findByText(/50 places a day/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dalbit');
  });
});
