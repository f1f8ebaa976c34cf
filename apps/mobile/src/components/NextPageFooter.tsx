import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { spacing } from '../theme/layout';
import { Button } from './Button';
import { Text } from './Text';

/** The end of an endless list: a spinner, a retry after a failed page, or nothing after the last page. */
export function NextPageFooter({ query }: { query: UseInfiniteQueryResult }): ReactNode {
  const { t } = useTranslation(['social', 'common']);
  const { colors } = useTheme();

  if (!query.hasNextPage) {
    return null;
  }

  return (
    <View style={styles.footer}>
      {query.isError && !query.isFetching ? (
        <>
          <Text color="secondaryText" role="alert">
            {t('pagination.failed')}
          </Text>
          <Button
            variant="secondary"
            size="small"
            label={t('common:actions.retry')}
            onPress={() => void query.fetchNextPage()}
          />
        </>
      ) : (
        <ActivityIndicator aria-label={t('common:loading')} color={colors.secondaryText} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
});
