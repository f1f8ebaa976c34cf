import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../hooks/createThemedStyles';

export function Divider({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const styles = useStyles();

  return <View style={[styles.divider, style]} />;
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.divider },
  }),
);
