import type { Coordinates, PickedFile, PlatformServices } from '../src/platform/types';
import { FakeMapView } from './FakeMapView';

export const FAKE_COORDINATES: Coordinates = { lat: 37.5663, lng: 126.991 };

export function createPickedFile(name = 'photo.jpg', type = 'image/jpeg'): PickedFile {
  const uri = `file:///cache/${name}`;
  return { formDataValue: { uri, name, type }, uri, name, sizeBytes: 1024 };
}

/** Every method is a Jest mock. Location is granted, the language is English, and pickers cancel. */
export function createFakePlatformServices(
  overrides: Partial<PlatformServices> = {},
): jest.MockedObjectDeep<PlatformServices> {
  return jest.mocked<PlatformServices>({
    appearance: { setColorScheme: jest.fn() },
    appVersion: '1.0.0',
    clipboard: { getText: jest.fn().mockResolvedValue(''), setText: jest.fn() },
    directions: { openDirections: jest.fn().mockResolvedValue(undefined) },
    documentPicker: { pickDocument: jest.fn().mockResolvedValue(null) },
    haptics: { trigger: jest.fn() },
    imagePicker: { pickImage: jest.fn().mockResolvedValue({ status: 'cancelled' }) },
    locale: { getLanguageTags: jest.fn().mockReturnValue(['en-US']) },
    location: {
      getPermission: jest.fn().mockResolvedValue('granted'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      getCurrentPosition: jest.fn().mockResolvedValue(FAKE_COORDINATES),
      openSettings: jest.fn().mockResolvedValue(undefined),
    },
    map: { isAvailable: true, MapView: FakeMapView },
    share: { shareText: jest.fn().mockResolvedValue(undefined) },
    splash: { hide: jest.fn().mockResolvedValue(undefined) },
    ...overrides,
  });
}
