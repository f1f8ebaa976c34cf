import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { radii, spacing } from '../../theme/layout';

/** A reporter's own words, set apart from the reported content. */
export function ReporterComment({ text }: { text: string }): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.comment}>
      <View style={styles.icon}>
        <Icon icon={faFlag} size={12} color="secondaryText" />
      </View>
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    comment: {
      flexDirection: 'row',
      gap: spacing.sm,
      marginBottom: spacing.xs,
      padding: spacing.md,
      borderRadius: radii.tile,
      backgroundColor: colors.fill,
    },
    icon: { paddingTop: spacing.xs },
    text: { flex: 1 },
  }),
);
