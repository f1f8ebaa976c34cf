import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { radii, spacing } from '../../theme/layout';

interface RefreshNoticeProps {
  isRetrying: boolean;
  onRetry: () => void;
}

export function RefreshNotice({ isRetrying, onRetry }: RefreshNoticeProps): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const styles = useStyles();

  return (
    <View role="alert" style={styles.notice}>
      <Text variant="metadata" style={styles.message}>
        {t('refreshFailed')}
      </Text>
      <Button
        variant="text"
        size="small"
        label={t('common:actions.retry')}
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
      backgroundColor: colors.warningSurface,
    },
    message: { flex: 1, paddingVertical: spacing.sm },
  }),
);
