import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/layout';

interface QueueCardProps {
  label: string;
  /** StatusPills that say why the item is in the queue. */
  pills: ReactNode;
  caption?: string;
  dismissButton: ReactNode;
  actionButton: ReactNode;
}

/** The frame of every queue item: the cause, the content, and the two possible decisions. */
export function QueueCard({
  label,
  pills,
  caption,
  dismissButton,
  actionButton,
  children,
}: PropsWithChildren<QueueCardProps>): ReactElement {
  return (
    <Card role="article" aria-label={label} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.pills}>{pills}</View>
        {caption ? (
          <Text variant="caption" color="secondaryText" style={styles.caption}>
            {caption}
          </Text>
        ) : null}
      </View>
      {children}
      <View style={styles.buttons}>
        <ButtonRow>
          {dismissButton}
          {actionButton}
        </ButtonRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  header: { flexDirection: 'row', gap: spacing.sm },
  pills: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  caption: { paddingTop: spacing.xs },
  buttons: { paddingTop: spacing.sm },
});
