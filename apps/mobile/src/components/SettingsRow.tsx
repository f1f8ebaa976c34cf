import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/layout';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface SettingsRowProps {
  label: string;
  value?: string;
  icon?: IconDefinition;
  onPress?: () => void;
  isDestructive?: boolean;
  /** Pass false for a row that acts instead of opening a screen or a sheet. */
  hasChevron?: boolean;
}

export function SettingsRow({
  label,
  value,
  icon,
  onPress,
  isDestructive = false,
  hasChevron = !isDestructive,
}: SettingsRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon icon={icon} size={18} color={isDestructive ? 'error' : 'primary'} />}
      <View style={styles.texts}>
        <Text variant="bodyLarge" color={isDestructive ? 'error' : 'text'} style={styles.text}>
          {label}
        </Text>
        {value ? (
          <Text variant="bodyLarge" color="secondaryText" style={styles.text}>
            {value}
          </Text>
        ) : null}
      </View>
      {onPress && hasChevron && <Icon icon={faChevronRight} size={13} color="controlBorder" />}
    </>
  );

  return onPress ? (
    <Pressable onPress={() => onPress()} style={styles.row}>
      {content}
    </Pressable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { maxWidth: '100%' },
});
