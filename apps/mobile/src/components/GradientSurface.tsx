import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../contexts/ThemeContext';
import { radii } from '../theme/layout';
import type { TintName } from '../theme/tints';

export function GradientSurface({
  tint,
  style,
  children,
  ...viewProps
}: ViewProps & { tint: TintName }): ReactElement {
  const { gradientStart, gradientEnd, tile } = useTheme().tints[tint];
  const gradientId = useId();

  return (
    <View {...viewProps} style={[styles.surface, { backgroundColor: tile }, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0.3" y2="1">
              <Stop offset="0" stopColor={gradientStart} />
              <Stop offset="1" stopColor={gradientEnd} />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: radii.card, overflow: 'hidden' },
});
