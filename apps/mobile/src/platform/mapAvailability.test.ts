import { Platform } from 'react-native';
import { isMapAvailable } from './mapAvailability';

it('has a map when there is a Google Maps key', () => {
  expect(isMapAvailable('key')).toBe(true);
});

it.each([undefined, ''])('has a map only on iOS when the key is %j', (key) => {
  expect(isMapAvailable(key)).toBe(Platform.OS === 'ios');
});
