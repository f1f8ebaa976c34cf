import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../theme/layout';
import { LIMITED_FONT_SCALE } from '../theme/typography';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface HeaderTextButtonProps {
  label: string;
  icon?: IconDefinition;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A text action for StackHeader. Its font scale is limited, so that it stays clear of the title. */
export function HeaderTextButton({
  label,
  icon,
  isDisabled = false,
  onPress,
}: HeaderTextButtonProps): ReactElement {
  return (
    <Pressable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      {icon && <Icon icon={icon} size={14} color="primary" />}
      <Text variant="label" color="primary" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    marginRight: spacing.md,
  },
  disabled: { opacity: 0.4 },
});
