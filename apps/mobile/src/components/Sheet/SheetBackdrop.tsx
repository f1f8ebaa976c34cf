import { useBottomSheet, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '../../contexts/ThemeContext';

/** Hidden from screen readers, which use the sheet's Close button. */
export function SheetBackdrop({ animatedIndex }: BottomSheetBackdropProps): ReactElement {
  const { colors } = useTheme();
  const { close } = useBottomSheet();
  const fadeStyle = useAnimatedStyle(
    () => ({ opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp') }),
    [animatedIndex],
  );

  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, fadeStyle]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => close()}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
