import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../hooks/createThemedStyles';
import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE, radii, shadows } from '../theme/layout';
import { Icon } from './Icon';
import { Pressable } from './Pressable';

interface IconButtonProps {
  icon: IconDefinition;
  label: string;
  onPress: () => void;
  /** floating is for use over a map or a photo. */
  variant?: 'plain' | 'round' | 'floating';
  color?: ColorName;
  iconSize?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'plain' ? 'primary' : 'text',
  iconSize = variant === 'plain' ? 20 : 18,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();

  return (
    <Pressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant !== 'plain' && styles[variant],
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon icon={icon} size={iconSize} color={color} />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    button: {
      width: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
    },
    round: { backgroundColor: colors.surface },
    floating: {
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.card,
      boxShadow: shadows.floating,
    },
    disabled: { opacity: 0.4 },
  }),
);
