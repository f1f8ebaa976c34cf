import { version } from '../app.json';
import type { PlatformServices } from '../src/platform/types';
import { fakeLocationService } from './fakeLocationService';
import { FakeMapView } from './map/FakeMapView';
import { pickBrowserFile } from './pickBrowserFile';
import { showSystemNotice } from './showSystemNotice';

/** `?map=unavailable` previews an Android build that has no Google Maps key. */
const isMapAvailable = new URLSearchParams(window.location.search).get('map') !== 'unavailable';

export const previewPlatformServices: Omit<PlatformServices, 'locale'> = {
  appearance: { setColorScheme: () => {} },
  appVersion: version,
  clipboard: {
    getText: () => navigator.clipboard.readText(),
    setText: (text) => void navigator.clipboard.writeText(text),
  },
  directions: {
    openDirections: async ({ name, lat, lng }) =>
      showSystemNotice('Map app', `${name} (${lat}, ${lng})`),
  },
  documentPicker: { pickDocument: () => pickBrowserFile() },
  haptics: { trigger: () => {} },
  imagePicker: {
    async pickImage() {
      const file = await pickBrowserFile('image/jpeg,image/png');
      return file ? { status: 'picked', file } : { status: 'cancelled' };
    },
  },
  location: fakeLocationService,
  map: { isAvailable: isMapAvailable, MapView: FakeMapView },
  share: { shareText: async (message) => showSystemNotice('Share sheet', message) },
  splash: { hide: async () => {} },
};
