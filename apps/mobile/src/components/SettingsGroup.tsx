import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../hooks/createThemedStyles';
import { radii, spacing } from '../theme/layout';
import { DividedRows } from './DividedRows';
import { Text } from './Text';

export function SettingsGroup({
  title,
  footnote,
  children,
}: PropsWithChildren<{ title?: string; footnote?: string }>): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.group}>
      {title ? (
        <Text variant="label" color="secondaryText" role="heading" style={styles.caption}>
          {title}
        </Text>
      ) : null}
      <View style={styles.rows}>
        <DividedRows>{children}</DividedRows>
      </View>
      {footnote ? (
        <Text variant="metadata" color="secondaryText" style={styles.caption}>
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    group: { gap: spacing.sm },
    rows: {
      paddingHorizontal: spacing.lg,
      borderRadius: radii.dialog,
      backgroundColor: colors.surface,
    },
    caption: { paddingHorizontal: spacing.xs },
  }),
);
