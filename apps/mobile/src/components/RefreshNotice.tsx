import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Text } from './Text';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { radii, spacing } from '../theme/layout';

interface RefreshNoticeProps {
  message: string;
  isRetrying: boolean;
  onRetry: () => void;
}

/** Reports a failed request above content that is still worth showing. */
export function RefreshNotice({ message, isRetrying, onRetry }: RefreshNoticeProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View role="alert" style={styles.notice}>
      <Text variant="metadata" style={styles.message}>
        {message}
      </Text>
      <Button
        variant="text"
        size="small"
        label={t('actions.retry')}
        isLoading={isRetrying}
        onPress={onRetry}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    notice: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      marginTop: spacing.sm,
      marginHorizontal: spacing.gutter,
      paddingHorizontal: spacing.md,
      borderRadius: radii.button,
      backgroundColor: colors.surface,
    },
    message: { flex: 1, paddingVertical: spacing.sm },
  }),
);
