import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakePlatformServices, FAKE_COORDINATES } from '../../../test/fakePlatformServices';
import { FakeMapView } from '../../../test/FakeMapView';
import { createMapPin } from '../../../test/mapPins';
import { mockServer } from '../../../test/mockServer';
import { navigateTo, renderApp } from '../../../test/renderApp';
import type { MapPin } from '../../services/apiTypes';

const { lat, lng } = FAKE_COORDINATES;

async function openMap(platformServices = createFakePlatformServices()): Promise<void> {
  await renderApp({ platformServices });
  await navigateTo('Tabs', { screen: 'Map' });
}

function servePins(pins: MapPin[]): void {
  mockServer.onGet('/map').reply(200, { pins });
}

it("opens directions from a pin's card", async () => {
  const platformServices = createFakePlatformServices();
  servePins([createMapPin({ name: 'Golmok', lat, lng })]);
  await openMap(platformServices);

  fireEvent.press(await screen.findByLabelText('Golmok, Noodles · #1 in Euljiro'));
  fireEvent.press(await screen.findByText('Directions'));

  expect(platformServices.directions.openDirections).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'Golmok', lat, lng }),
  );
});

it('splits a cluster by zooming in', async () => {
  servePins([
    createMapPin({ name: 'West', lat, lng }),
    createMapPin({ name: 'East', lat, lng: lng + 0.0002 }),
  ]);
  await openMap();

  fireEvent.press(await screen.findByLabelText('2 places, zoom in'));

  expect(await screen.findByLabelText(/^West,/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^East,/)).toBeOnTheScreen();
});

it('draws a small cluster as one pin with the number of the others', async () => {
  servePins(['First', 'Second', 'Third'].map((name) => createMapPin({ name, lat, lng })));

  await openMap();

  expect(await screen.findByLabelText('3 places, zoom in')).toHaveTextContent('+2');
});

it('offers ranking once a view of the whole city is still empty', async () => {
  servePins([]);
  await openMap();

  fireEvent.press(await screen.findByRole('button', { name: 'Zoom out' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Zoom out' }));

  expect(await screen.findByRole('button', { name: 'Rank a place' })).toBeOnTheScreen();
});

it('offers Retry when the pins fail to load', async () => {
  mockServer.onGet('/map').networkError();
  await openMap();
  await screen.findByText("Couldn't load places");

  servePins([createMapPin({ name: 'Golmok', lat, lng })]);
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByLabelText(/^Golmok,/)).toBeOnTheScreen();
});

it('offers the system settings when location is blocked', async () => {
  const platformServices = createFakePlatformServices();
  platformServices.location.getPermission.mockResolvedValue('blocked');
  platformServices.location.requestPermission.mockResolvedValue('blocked');
  servePins([]);
  await openMap(platformServices);

  fireEvent.press(await screen.findByRole('button', { name: 'My location' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  await waitFor(() => expect(platformServices.location.openSettings).toHaveBeenCalled());
});

it('lists the pins without rendering a map when the map is unavailable', async () => {
  servePins([createMapPin({ name: 'Golmok', lat, lng })]);

  await openMap(createFakePlatformServices({ map: { isAvailable: false, MapView: FakeMapView } }));

  expect(await screen.findByText('Golmok')).toBeOnTheScreen();
  expect(screen.queryByTestId('map')).toBeNull();
});
