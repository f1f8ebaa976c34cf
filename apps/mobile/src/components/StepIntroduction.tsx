import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/layout';
import { Text } from './Text';

interface StepIntroductionProps {
  illustration: ReactNode;
  title: string;
  message: string;
}

/** The heading of a sign-in or onboarding step. Short, so that the field stays above the keyboard. */
export function StepIntroduction({
  illustration,
  title,
  message,
}: StepIntroductionProps): ReactElement {
  return (
    <View style={styles.introduction}>
      <View style={styles.illustration}>{illustration}</View>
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
