import Geolocation from 'react-native-geolocation-service';
import { checkMultiple, requestMultiple } from 'react-native-permissions';
import { describeOnPlatform } from '../../test/describeOnPlatform';
import { locationService } from './location';

jest.mock('react-native-geolocation-service', () => ({ getCurrentPosition: jest.fn() }));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

function mockStatus(permissionFunction, status: string) {
  permissionFunction.mockImplementation(async (permissions: string[]) =>
    Object.fromEntries(permissions.map((permission) => [permission, status])),
  );
}

beforeEach(() => jest.clearAllMocks());

describe('permission', () => {
  it.each([
    ['denied', 'undetermined'],
    ['granted', 'granted'],
    ['blocked', 'blocked'],
    ['unavailable', 'blocked'],
  ])('reports the system status %s as %s without prompting', async (status, expected) => {
    mockStatus(checkMultiple, status);

    expect(await locationService.getPermission()).toBe(expected);
    expect(requestMultiple).not.toHaveBeenCalled();
  });

  it.each(['granted', 'denied', 'blocked'])('returns the request result %s', async (status) => {
    mockStatus(requestMultiple, status);

    expect(await locationService.requestPermission()).toBe(status);
  });

  describeOnPlatform('android', () => {
    it('accepts an approximate location', async () => {
      jest.mocked(requestMultiple).mockResolvedValue({
        'android.permission.ACCESS_FINE_LOCATION': 'denied',
        'android.permission.ACCESS_COARSE_LOCATION': 'granted',
      });

      expect(await locationService.requestPermission()).toBe('granted');
    });

    it.each(['denied', 'blocked'])('remembers that a request was %s', async (status) => {
      mockStatus(requestMultiple, status);
      await locationService.requestPermission();
      mockStatus(checkMultiple, 'denied');

      expect(await locationService.getPermission()).toBe(status);
    });

    it('forgets a denial once the permission was granted in the settings', async () => {
      mockStatus(requestMultiple, 'blocked');
      await locationService.requestPermission();
      mockStatus(checkMultiple, 'granted');
      await locationService.getPermission();
      mockStatus(checkMultiple, 'denied');

      expect(await locationService.getPermission()).toBe('undetermined');
    });
  });
});

describe('position', () => {
  const getCurrentPosition = jest.mocked(Geolocation.getCurrentPosition);

  beforeEach(() => {
    getCurrentPosition.mockImplementation((onSuccess) =>
      onSuccess({ coords: { latitude: 37.5, longitude: 127.1 } }),
    );
  });

  it('resolves to the coordinates of the fix', async () => {
    expect(await locationService.getCurrentPosition({ canPrompt: false })).toEqual({
      lat: 37.5,
      lng: 127.1,
    });
  });

  it('bounds the duration of the request and the age of the fix', async () => {
    await locationService.getCurrentPosition({ canPrompt: false });

    expect(getCurrentPosition.mock.calls[0][2]).toMatchObject({
      timeout: 10_000,
      maximumAge: 60_000,
    });
  });

  it.each([true, false])("passes canPrompt %s to Android's settings dialog", async (canPrompt) => {
    await locationService.getCurrentPosition({ canPrompt });

    expect(getCurrentPosition.mock.calls[0][2]).toMatchObject({ showLocationDialog: canPrompt });
  });

  it('rejects on timeout', async () => {
    getCurrentPosition.mockImplementation((_onSuccess, onError) =>
      onError({ code: 3, message: 'timed out' }),
    );

    await expect(locationService.getCurrentPosition({ canPrompt: false })).rejects.toThrow(
      'code 3: timed out',
    );
  });
});
