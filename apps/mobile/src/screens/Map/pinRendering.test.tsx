import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { FAKE_COORDINATES } from '../../../test/fakePlatformServices';
import { createMapPin } from '../../../test/mapPins';
import { mockServer } from '../../../test/mockServer';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { Text } from '../../components/Text';
import { createRegion } from './mapRegion';

// Each cluster draws one Text, so the calls with a pin count are the renders of clusters.
jest.mock('../../components/Text', () => ({
  Text: jest.fn(jest.requireActual('../../components/Text').Text),
}));

const { lat, lng } = FAKE_COORDINATES;
const COLUMN_COUNT = 25;
const SPACING_DEGREES = 0.0004;

/** 499 pins on a grid of about 40 m that fills the initial region, and one north of them. */
const PINS = Array.from({ length: 499 }, (_, index) =>
  createMapPin({
    name: `Pin ${index}`,
    lat: lat - 0.005 + Math.floor(index / COLUMN_COUNT) * SPACING_DEGREES,
    lng: lng - 0.005 + (index % COLUMN_COUNT) * SPACING_DEGREES,
  }),
).concat(createMapPin({ name: 'Single', lat: lat + 0.005, lng }));

const countClusterRenders = () =>
  jest.mocked(Text).mock.calls.filter(([{ children }]) => /^\+?\d+$/.test(String(children))).length;

beforeEach(async () => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  mockServer.onGet('/map').reply(200, { pins: PINS });
  await renderApp();
  await navigateTo('Tabs', { screen: 'Map' });
  await screen.findByLabelText(/^Single,/);
});

it('renders at most 100 markers for 500 pins', () => {
  const markers = screen.getAllByLabelText(/^Pin |^Single,|zoom in$/);

  expect(markers.length).toBeLessThanOrEqual(100);
});

it('renders no cluster again when a pin is selected', async () => {
  const expected = countClusterRenders();

  fireEvent.press(screen.getByLabelText(/^Single,/));
  await screen.findByText('Directions');

  expect(expected).toBeGreaterThan(0);
  expect(countClusterRenders()).toBe(expected);
});

it('renders no cluster again after a small pan', async () => {
  const expected = countClusterRenders();

  const region = createRegion({ lat, lng: lng + 0.00001 });
  await act(async () => fireEvent(screen.getByTestId('map'), 'regionChange', region));

  expect(countClusterRenders()).toBe(expected);
});
