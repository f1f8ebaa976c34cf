import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { spacing } from '../theme/layout';

/** Buttons of equal width side by side, stacked at large text sizes. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  const isStacked = useIsLargeText();

  return (
    <View style={isStacked ? styles.column : styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={!isStacked && styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { gap: spacing.sm },
  cell: { flex: 1 },
});
