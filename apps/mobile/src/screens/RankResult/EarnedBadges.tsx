import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArtworkImage } from '../../components/ArtworkImage';
import { Card } from '../../components/Card';
import { PopIn } from '../../components/PopIn';
import { Text } from '../../components/Text';
import { useBadgeTitle } from '../../hooks/useBadgeTitle';
import type { Badge } from '../../services/apiTypes';
import { badgeArtwork } from '../../theme/artwork';
import { spacing } from '../../theme/layout';

const POP_INTERVAL_MS = 150;

export function EarnedBadges({ badges }: { badges: Badge[] }): ReactElement {
  const { t } = useTranslation('ranking');
  const getBadgeTitle = useBadgeTitle();
  return (
    <Card padding="none" style={styles.card}>
      <Text variant="label" role="heading" align="center">
        {t('result.badges', { count: badges.length })}
      </Text>
      <View
        role="list"
        aria-label={t('badge.earned', { count: badges.length })}
        style={styles.list}
      >
        {badges.map((badge, index) => (
          <View key={getBadgeTitle(badge)} role="listitem" style={styles.badge}>
            <PopIn delayMs={(index + 1) * POP_INTERVAL_MS}>
              <ArtworkImage artwork={badgeArtwork[badge.type]} size={48} />
            </PopIn>
            <Text variant="captionBold" align="center">
              {getBadgeTitle(badge)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  badge: { flexGrow: 1, flexBasis: 80, alignItems: 'center', gap: spacing.xs },
});
