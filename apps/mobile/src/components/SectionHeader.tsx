import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../theme/layout';
import { Button } from './Button';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  subtitle?: string;
  action?: { label: string; onPress: () => void; 'aria-label'?: string; isLoading?: boolean };
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({
  title,
  subtitle,
  action,
  style,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, style]}>
      <View style={styles.titles}>
        <Text variant="section" role="heading">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="metadata" color="secondaryText">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {action && <Button variant="text" size="small" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.sm,
  },
  titles: { flex: 1, paddingVertical: spacing.sm },
});
