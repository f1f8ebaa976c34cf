import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../theme/layout';
import { Text } from './Text';

/** In a shorter window, the illustration would push the field under the keyboard. */
const MIN_ILLUSTRATED_HEIGHT = 700;

interface StepIntroductionProps {
  illustration: ReactNode;
  title: string;
  message: string;
}

/** The heading of a sign-in or onboarding step. */
export function StepIntroduction({
  illustration,
  title,
  message,
}: StepIntroductionProps): ReactElement {
  const isIllustrated = useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT;

  return (
    <View style={styles.introduction}>
      {isIllustrated && <View style={styles.illustration}>{illustration}</View>}
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text variant="bodyLarge" color="secondaryText">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.xl },
  illustration: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.md },
});
