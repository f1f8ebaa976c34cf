import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../hooks/createThemedStyles';
import { radii, shadows, spacing } from '../theme/layout';
import { Button } from './Button';
import { Text } from './Text';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmOptions {
  isOpen: boolean;
  onAnswer: (isConfirmed: boolean) => void;
}

/** Opened through useConfirm. */
export function ConfirmDialog({
  isOpen,
  onAnswer,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Modal
      visible={isOpen}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => onAnswer(false)}
    >
      <View style={styles.scrim}>
        <View
          role="alertdialog"
          aria-label={title}
          onAccessibilityEscape={() => onAnswer(false)}
          style={styles.dialog}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.texts}>
            <Text variant="section" role="heading" align="center">
              {title}
            </Text>
            {message ? (
              <Text color="secondaryText" align="center">
                {message}
              </Text>
            ) : null}
          </ScrollView>
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('actions.cancel')}
            onPress={() => onAnswer(false)}
          />
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    scrim: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.xl,
      backgroundColor: colors.scrim,
    },
    dialog: {
      width: '100%',
      maxWidth: 320,
      maxHeight: '85%',
      gap: spacing.sm,
      padding: spacing.lg,
      borderRadius: radii.dialog,
      borderWidth: 1,
      borderColor: colors.cardBorder,
      backgroundColor: colors.card,
      boxShadow: shadows.floating,
    },
    texts: {
      gap: spacing.sm,
      paddingHorizontal: spacing.sm,
      paddingTop: spacing.sm,
      paddingBottom: spacing.md,
    },
  }),
);
