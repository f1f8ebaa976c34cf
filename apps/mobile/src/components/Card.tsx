import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../hooks/createThemedStyles';
import { radii, shadows, spacing } from '../theme/layout';

interface CardProps extends ViewProps {
  /** rows omits the vertical padding, which each row supplies. */
  padding?: 'regular' | 'rows' | 'none';
}

export function Card({ padding = 'regular', style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();

  return (
    <View {...viewProps} style={[styles.card, padding !== 'none' && styles[padding], style]} />
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    card: {
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.cardBorder,
      backgroundColor: colors.card,
      boxShadow: shadows.card,
    },
    regular: { padding: spacing.lg },
    rows: { paddingHorizontal: 14, paddingVertical: 2 },
  }),
);
