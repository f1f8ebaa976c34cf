import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Height of the tab bar, excluding the safe area. */
export const TAB_BAR_HEIGHT = 54;

/** Height that covers the bottom of the screen: the safe area, plus the tab bar on a tab screen. */
export function useBottomInset(): number {
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  return useSafeAreaInsets().bottom + (isTabScreen ? TAB_BAR_HEIGHT : 0);
}
