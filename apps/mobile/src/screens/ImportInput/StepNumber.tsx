import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '../../components/Text';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { radii } from '../../theme/layout';

interface StepNumberProps {
  value: number;
  style?: StyleProp<ViewStyle>;
}

export function StepNumber({ value, style }: StepNumberProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.circle, style]}>
      <Text variant="captionBold" color="background" allowFontScaling={false}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    circle: {
      width: 20,
      height: 20,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      backgroundColor: colors.text,
    },
  }),
);
