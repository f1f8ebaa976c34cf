import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { usePlatformServices } from '../contexts/PlatformServicesContext';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { radii, spacing } from '../theme/layout';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

const THUMB_DIAMETER = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconDefinition;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, because a native Switch alone is below the minimum touch size. */
export function SwitchRow({
  label,
  description,
  icon,
  value,
  onValueChange,
  isDisabled = false,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const { haptics } = usePlatformServices();
  const thumbOffset = value ? THUMB_TRAVEL : 0;
  const thumbStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: withTiming(thumbOffset, { duration: 160 }) }] }),
    [thumbOffset],
  );

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => {
        haptics.trigger('selection');
        onValueChange(!value);
      }}
      style={styles.row}
    >
      {icon && <Icon icon={icon} size={18} color="primary" />}
      <View style={styles.texts}>
        <Text variant="bodyLarge">{label}</Text>
        {description ? (
          <Text variant="metadata" color="secondaryText">
            {description}
          </Text>
        ) : null}
      </View>
      <View style={[styles.track, value && styles.checkedTrack, isDisabled && styles.disabled]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    row: {
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: 10,
    },
    texts: { flex: 1, gap: 2 },
    track: {
      width: THUMB_DIAMETER + THUMB_TRAVEL + 2 * TRACK_PADDING,
      padding: TRACK_PADDING,
      borderRadius: radii.full,
      backgroundColor: colors.controlBorder,
    },
    checkedTrack: { backgroundColor: colors.primary },
    thumb: {
      width: THUMB_DIAMETER,
      height: THUMB_DIAMETER,
      borderRadius: radii.full,
      backgroundColor: colors.switchThumb,
    },
    disabled: { opacity: 0.4 },
  }),
);
