import type { Neighbourhood } from '../services/apiTypes';
import { resolveOrigin, type OriginInputs } from './origin';

const CURRENT = { lat: 37.5, lng: 127 };
const LAST = { lat: 37.6, lng: 126.9 };
const NEIGHBOURHOOD: Neighbourhood = {
  id: 'euljiro',
  name: { en: 'Euljiro', ko: '을지로' },
  city: { en: 'Seoul', ko: '서울' },
  lat: 37.5663,
  lng: 126.991,
};

const DEFAULT_INPUTS: OriginInputs = {
  pickedNeighbourhood: null,
  permission: 'granted',
  coordinates: null,
  lastCoordinates: LAST,
  hasFixFailed: false,
  isOffline: false,
};

it.each<[string, Partial<OriginInputs>, string]>([
  [
    'a picked neighbourhood',
    { pickedNeighbourhood: NEIGHBOURHOOD, coordinates: CURRENT },
    'neighbourhood',
  ],
  ['a fix', { coordinates: CURRENT }, 'device'],
  ['a failed fix', { hasFixFailed: true }, 'lastKnown'],
  ['no fix yet while offline', { isOffline: true }, 'lastKnown'],
])('selects the source for %s', (_, inputs, expected) => {
  expect(resolveOrigin({ ...DEFAULT_INPUTS, ...inputs }).origin?.source).toBe(expected);
});

it.each<[string, Partial<OriginInputs>, string]>([
  ['no fix yet', {}, 'loading'],
  ['a permission never requested', { permission: 'undetermined' }, 'needsPermission'],
  ['a denied permission', { permission: 'denied' }, 'needsNeighbourhood'],
  ['a failed first fix', { hasFixFailed: true, lastCoordinates: null }, 'needsNeighbourhood'],
])('has no origin for %s', (_, inputs, status) => {
  expect(resolveOrigin({ ...DEFAULT_INPUTS, ...inputs })).toEqual({ status, origin: null });
});
