import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 720;

/** True on small phones, where artwork shrinks to keep the controls in view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
