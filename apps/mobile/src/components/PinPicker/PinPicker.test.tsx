import { screen } from '@testing-library/react-native';

import { createFakePlatformServices, FAKE_COORDINATES } from '../../../test/fakePlatformServices';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { PinPicker } from './PinPicker';

const props = {
  isOpen: true,
  title: 'Pin',
  canUseCurrentLocation: false,
  onConfirm: jest.fn(),
  onClose: jest.fn(),
};

describe('PinPicker', () => {
  it("does not accept the phone's location unless the caller allows it", async () => {
    await renderWithProviders(<PinPicker {...props} />);

    expect(await screen.findByRole('button', { name: 'Use this spot' })).toBeDisabled();
  });

  it('does not accept an approximate centre that has not moved', async () => {
    await renderWithProviders(
      <PinPicker {...props} initialCenter={FAKE_COORDINATES} isInitialCenterApproximate />,
    );

    expect(await screen.findByRole('button', { name: 'Use this spot' })).toBeDisabled();
  });

  it('offers no substitute for a missing map unless the caller allows it', async () => {
    const platformServices = createFakePlatformServices();
    platformServices.map.isAvailable = false;

    await renderWithProviders(<PinPicker {...props} />, { platformServices });

    expect(await screen.findByText("The map isn't available")).toBeOnTheScreen();
    expect(screen.queryByText("I'm here now")).toBeNull();
  });
});
