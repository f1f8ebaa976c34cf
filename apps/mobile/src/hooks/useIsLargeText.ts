import { useWindowDimensions } from 'react-native';

import { LIMITED_FONT_SCALE } from '../theme/typography';

/** Reports whether the phone's text size calls for stacking content that is otherwise side by side. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LIMITED_FONT_SCALE;
}
