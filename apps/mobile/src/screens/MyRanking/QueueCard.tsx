import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArtworkImage } from '../../components/ArtworkImage';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { illustrations } from '../../theme/artwork';
import { spacing } from '../../theme/layout';

export function QueueCard({ queueLength }: { queueLength: number }): ReactElement {
  const { t } = useTranslation('ranking');
  const navigation = useRootNavigation();
  const isLargeText = useIsLargeText();

  return (
    <Card padding="none" style={[styles.card, !isLargeText && styles.row]}>
      <ArtworkImage artwork={illustrations.inbox} size={38} />
      <View style={!isLargeText && styles.texts}>
        <Text variant="row">{t('queueCard.title', { count: queueLength })}</Text>
        <Text variant="caption" color="secondaryText">
          {t('queueCard.message')}
        </Text>
      </View>
      <Button
        size="small"
        label={t('queueCard.start')}
        onPress={() => navigation.navigate('UnrankedQueue')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    marginTop: spacing.xs,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: 2 },
});
