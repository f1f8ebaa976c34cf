import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../hooks/createThemedStyles';
import { radii } from '../theme/layout';
import { Text } from './Text';

/** A marker's content for count restaurants, anchored at its centre. */
export const ClusterPin = memo(function ClusterPin({ count }: { count: number }): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.halo}>
      <View style={styles.pin}>
        <Text variant="row" color="onPrimary" allowFontScaling={false}>
          {count}
        </Text>
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    halo: { padding: 6, borderRadius: radii.full, backgroundColor: colors.primaryHalo },
    pin: {
      width: 40,
      height: 40,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      backgroundColor: colors.primary,
    },
  }),
);
