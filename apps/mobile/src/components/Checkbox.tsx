import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../hooks/createThemedStyles';
import { MIN_TOUCH_SIZE, spacing } from '../theme/layout';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** Keeps label for screen readers only. */
  isLabelHidden?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  isLabelHidden = false,
  isDisabled = false,
  style,
}: CheckboxProps): ReactElement {
  const styles = useStyles();

  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={[styles.target, isDisabled && styles.disabled, style]}
    >
      <View style={[styles.box, isChecked && styles.checked]}>
        {isChecked && <Icon icon={faCheck} size={13} color="onPrimary" />}
      </View>
      {!isLabelHidden && (
        <Text variant="bodyLarge" style={styles.label}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    target: {
      minWidth: MIN_TOUCH_SIZE,
      minHeight: MIN_TOUCH_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
    },
    box: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 7,
      borderWidth: 2,
      borderColor: colors.controlBorder,
    },
    checked: { borderColor: colors.primary, backgroundColor: colors.primary },
    label: { flexShrink: 1 },
    disabled: { opacity: 0.4 },
  }),
);
