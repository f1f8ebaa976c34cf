import Clipboard from '@react-native-clipboard/clipboard';
import { Appearance } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getLocales } from 'react-native-localize';
import { version } from '../../app.json';
import { openDirections } from './directions';
import { pickDocument } from './documentPicker';
import { triggerHapticFeedback } from './haptics';
import { pickImage } from './imagePicker';
import { locationService } from './location';
import { isMapAvailable } from './mapAvailability';
import { NativeMapView } from './NativeMapView';
import { shareText } from './share';
import type { PlatformServices } from './types';

export const nativePlatformServices: PlatformServices = {
  appearance: {
    setColorScheme: (scheme) =>
      Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
  },
  appVersion: version,
  clipboard: {
    getText: () => Clipboard.getString(),
    setText: (text) => Clipboard.setString(text),
  },
  directions: { openDirections },
  documentPicker: { pickDocument },
  haptics: { trigger: triggerHapticFeedback },
  imagePicker: { pickImage },
  locale: { getLanguageTags: () => getLocales().map((locale) => locale.languageTag) },
  location: locationService,
  map: { isAvailable: isMapAvailable(process.env.GOOGLE_MAPS_API_KEY), MapView: NativeMapView },
  share: { shareText },
  splash: { hide: () => BootSplash.hide({ fade: true }) },
};
