import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/layout';
import { Icon } from './Icon';
import { Text } from './Text';

/** A footnote with a leading icon. */
export function IconNote({ icon, text }: { icon: IconDefinition; text: string }): ReactElement {
  return (
    <View style={styles.note}>
      <View style={styles.icon}>
        <Icon icon={icon} size={12} color="secondaryText" />
      </View>
      <Text variant="metadata" color="secondaryText" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.xs },
  icon: { paddingTop: 3 },
  text: { flexShrink: 1 },
});
