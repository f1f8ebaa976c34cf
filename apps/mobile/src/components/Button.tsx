import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '../theme/layout';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconDefinition;
  isLoading?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS: Record<ButtonVariant, { background?: ColorName; foreground: ColorName }> = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'fill', foreground: 'text' },
  destructive: { background: 'error', foreground: 'onError' },
  text: { foreground: 'primary' },
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  'aria-label': ariaLabel,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  const isSmall = size === 'small';

  return (
    <Pressable
      aria-label={ariaLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.target, isDisabled && styles.disabled, style]}
    >
      <View
        style={[
          isSmall ? styles.small : styles.regular,
          background ? { backgroundColor: colors[background] } : styles.plain,
        ]}
      >
        <View style={[styles.content, isLoading && styles.hidden]}>
          {icon && <Icon icon={icon} size={isSmall ? 14 : 16} color={foreground} />}
          <Text
            variant={isSmall ? 'label' : 'row'}
            color={foreground}
            align="center"
            style={styles.label}
          >
            {label}
          </Text>
        </View>
        {isLoading && (
          <ActivityIndicator
            aria-hidden
            color={colors[foreground]}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  regular: {
    minHeight: 50,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  small: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  plain: { paddingHorizontal: 0 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
  disabled: { opacity: 0.4 },
});
