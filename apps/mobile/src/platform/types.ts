import type { ComponentType, ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** A centre and the full height and width of the visible area, in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  /** Needs an intrinsic size. It receives no touches: use `onPress`. */
  content: ReactNode;
  accessibilityLabel: string;
  /** The point of `content` that lies on `coordinates`. The default is 'center'. */
  anchor?: 'center' | 'bottom';
  zIndex?: number;
  /** Android draws `content` into a bitmap. Change this value whenever `content` changes. */
  contentKey?: string;
  onPress?: () => void;
}

export interface MapViewHandle {
  /** A `durationMs` of 0 moves without animation. Ends with a call of `onRegionChange`. */
  animateToRegion(region: MapRegion, durationMs?: number): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  /** Read on mount. Move the map afterwards with `animateToRegion`. */
  initialRegion: MapRegion;
  /** Called with the visible region once the map is ready, and after each movement ends. */
  onRegionChange?: (region: MapRegion) => void;
  /** Called for a press that hits no marker. */
  onPress?: (coordinates: Coordinates) => void;
  markers?: readonly MapMarker[];
  /** Pass true only while the location permission is granted. */
  showsUserLocation?: boolean;
  /** With false, the map ignores every touch. The default is true. */
  isInteractive?: boolean;
  isDark?: boolean;
  /** Height of a bottom overlay. The map moves its legal notice and its centre above it. */
  bottomInset?: number;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export interface MapService {
  /** False in an Android build without a Google Maps key. `MapView` must not be rendered then. */
  isAvailable: boolean;
  MapView: ComponentType<MapViewProps>;
}

/** 'denied' can be requested again. 'blocked' can be changed only in the system settings. */
export type LocationPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PositionOptions {
  /**
   * Lets Android offer to turn location services on. Closing that dialog returns the app to the
   * foreground, so a request made on each return must pass false or the dialog reopens endlessly.
   */
  canPrompt: boolean;
}

export interface LocationService {
  /** Never prompts. */
  getPermission(): Promise<LocationPermission>;
  /** Prompts unless the permission is already granted or blocked. */
  requestPermission(): Promise<LocationPermission>;
  /** Rejects when there is no permission, no fix, or on timeout. */
  getCurrentPosition(options: PositionOptions): Promise<Coordinates>;
  openSettings(): Promise<void>;
}

export interface PickedFile {
  /** Pass unchanged: `formData.append('file', pickedFile.formDataValue)`. */
  formDataValue: Parameters<FormData['append']>[1];
  /** Usable as an `Image` source. */
  uri: string;
  name: string;
  /** Null when the system does not report a size. */
  sizeBytes: number | null;
}

export type ImageSource = 'camera' | 'library';

export type ImagePickerResult =
  | { status: 'picked'; file: PickedFile }
  | { status: 'cancelled' }
  | { status: 'permissionDenied' }
  | { status: 'cameraUnavailable' };

export interface ImagePickerService {
  /** Rejects only on an unexpected failure. */
  pickImage(source: ImageSource): Promise<ImagePickerResult>;
}

export interface DocumentPickerService {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedFile | null>;
}

export interface ShareService {
  /** Also resolves when the user dismisses the share sheet. */
  shareText(message: string): Promise<void>;
}

export interface ClipboardService {
  /** iOS prompts on each read, so call this only in response to a press. */
  getText(): Promise<string>;
  setText(text: string): void;
}

export type HapticFeedback = 'selection' | 'impact' | 'success' | 'warning' | 'error';

export interface HapticsService {
  trigger(feedback: HapticFeedback): void;
}

export interface LocaleService {
  /** BCP 47 tags such as 'ko-KR', most preferred first. */
  getLanguageTags(): string[];
}

export interface AppearanceService {
  /** Applies to what the system draws: the keyboard, pickers and Android's navigation bar. */
  setColorScheme(scheme: 'system' | 'light' | 'dark'): void;
}

export interface SplashService {
  hide(): Promise<void>;
}

export interface DirectionsDestination extends Coordinates {
  name: string;
}

export interface DirectionsService {
  /** Opens walking directions in Naver Map, Kakao Map or the system's map app, in that order. */
  openDirections(destination: DirectionsDestination): Promise<void>;
}

/** Every capability that needs a native module. The entry point passes an implementation to App. */
export interface PlatformServices {
  appearance: AppearanceService;
  appVersion: string;
  clipboard: ClipboardService;
  directions: DirectionsService;
  documentPicker: DocumentPickerService;
  haptics: HapticsService;
  imagePicker: ImagePickerService;
  locale: LocaleService;
  location: LocationService;
  map: MapService;
  share: ShareService;
  splash: SplashService;
}
