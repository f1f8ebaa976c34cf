import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { radii, spacing } from '../../theme/layout';

export function SheetHandle(): ReactElement {
  const styles = useStyles();

  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    handle: {
      width: 36,
      height: 5,
      alignSelf: 'center',
      marginVertical: spacing.sm,
      borderRadius: radii.full,
      backgroundColor: colors.divider,
    },
  }),
);
