import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import type { ColorName } from '../theme/colors';
import { radii, spacing } from '../theme/layout';
import { Icon } from './Icon';
import { Text } from './Text';

const TONE_COLORS = {
  neutral: { background: 'fill', foreground: 'secondaryText' },
  primary: { background: 'primarySurface', foreground: 'primary' },
  success: { background: 'successSurface', foreground: 'success' },
  warning: { background: 'warningSurface', foreground: 'warning' },
  error: { background: 'errorSurface', foreground: 'error' },
  /** For use over a tint or a photo. */
  overlay: { background: 'background', foreground: 'text' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type StatusTone = keyof typeof TONE_COLORS;

interface StatusPillProps {
  label: string;
  tone?: StatusTone;
  icon?: IconDefinition;
  style?: StyleProp<ViewStyle>;
}

export function StatusPill({
  label,
  tone = 'neutral',
  icon,
  style,
}: StatusPillProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];

  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon icon={icon} size={11} color={foreground} />}
      <Text variant="captionBold" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
