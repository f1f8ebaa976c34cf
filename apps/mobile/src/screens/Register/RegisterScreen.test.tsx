import { fireEvent, screen } from '@testing-library/react-native';

import { createAccount } from '../../../test/accounts';
import { mockServer } from '../../../test/mockServer';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { createVisit } from '../../../test/visits';
import type { Visit } from '../../services/apiTypes';

async function openRegister(visit: Visit) {
  mockServer.onGet('/visits').reply(200, { visits: [createVisit('Other', 1), visit] });
  await renderApp({ account: createAccount() });
  await navigateTo('Register', { restaurantId: visit.restaurant.id });
}

describe('RegisterScreen', () => {
  it('shows a failed save and keeps the note', async () => {
    mockServer.onPost('/visits').reply(503, { code: 'unavailable', message: '' });
    await openRegister(createVisit('Golmok'));

    fireEvent.changeText(await screen.findByLabelText('Note'), 'Deep broth');
    fireEvent.press(screen.getByRole('button', { name: 'Rank it' }));

    expect(await screen.findByText("Couldn't save")).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Deep broth');
  });

  it('re-compares a restaurant that is already ranked', async () => {
    await openRegister(createVisit('Golmok', 2));

    expect(await screen.findByRole('button', { name: 'Golmok, Was #2' })).toBeOnTheScreen();
  });

  it('requires a name before it publishes an imported restaurant', async () => {
    const visit = createVisit('first date');
    visit.restaurant.isPublic = false;
    await openRegister(visit);

    fireEvent.changeText(await screen.findByLabelText('Restaurant name'), '  ');

    expect(screen.getByText("Enter the restaurant's name.")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Rank it' })).toBeDisabled();
  });
});
