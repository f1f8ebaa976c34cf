import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faStoreSlash } from '@fortawesome/free-solid-svg-icons/faStoreSlash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { StatRow } from '../../components/StatRow';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocalizedName } from '../../hooks/useLocalizedName';
import { useProximityLabel } from '../../hooks/useProximityLabel';
import type { RestaurantDetail, RestaurantSummary } from '../../services/apiTypes';
import { spacing } from '../../theme/layout';
import { joinMetadata } from '../../utils/joinMetadata';

const UNKNOWN_VALUE = '–';

interface SummaryCardProps {
  restaurant: RestaurantSummary;
  /** Undefined while only the cached summary is known. */
  detail: RestaurantDetail | undefined;
}

export function SummaryCard({ restaurant, detail }: SummaryCardProps): ReactElement {
  const { formatCategory } = useFormatters();
  const localizeName = useLocalizedName();
  const formatProximity = useProximityLabel();

  return (
    <Card style={styles.card}>
      <View style={styles.titles}>
        <Text variant="heading" role="heading" selectable style={styles.name}>
          {restaurant.name}
        </Text>
        <Text color="secondaryText">
          {joinMetadata(
            formatCategory(restaurant.category),
            localizeName(restaurant.neighbourhood.name),
            formatProximity(restaurant, 'walkingMinutes'),
          )}
        </Text>
      </View>
      <CommunityStanding restaurant={restaurant} detail={detail} />
    </Card>
  );
}

function CommunityStanding({ restaurant, detail }: SummaryCardProps) {
  const { t } = useTranslation(['restaurant', 'common']);
  const { formatCategory } = useFormatters();
  const localizeName = useLocalizedName();

  if (restaurant.isClosed) {
    return <StatusPill label={t('detail.closed')} icon={faStoreSlash} tone="error" />;
  }
  if (!restaurant.isPublic) {
    return <StatusPill label={t('detail.private')} icon={faLock} />;
  }
  if (detail && detail.missingRankerCount > 0) {
    const label = t('detail.missingRankers', { count: detail.missingRankerCount });
    const requiredCount = detail.rankerCount + detail.missingRankerCount;
    return (
      <View style={styles.progress}>
        <Text variant="label">{label}</Text>
        <ProgressBar value={detail.rankerCount} max={requiredCount} label={label} />
        <Text variant="caption" color="secondaryText">
          {joinMetadata(
            t('common:units.rankers', { count: detail.rankerCount }),
            t('detail.comparisonCount', { count: detail.comparisonCount }),
          )}
        </Text>
      </View>
    );
  }

  const buildRankStat = (rank: number | undefined, scope: string) => ({
    value: rank ? t('common:units.rank', { rank }) : UNKNOWN_VALUE,
    label: t('detail.rankScope', { scope }),
  });

  return (
    <StatRow
      stats={[
        buildRankStat(restaurant.neighbourhoodRank, localizeName(restaurant.neighbourhood.name)),
        buildRankStat(detail?.categoryRank, formatCategory(restaurant.category)),
        {
          value: detail?.comparisonCount ?? UNKNOWN_VALUE,
          label: t('detail.comparisons', { count: detail?.comparisonCount ?? 0 }),
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginHorizontal: spacing.gutter, marginBottom: spacing.md },
  titles: { gap: 2 },
  name: { fontSize: 22, lineHeight: 28 },
  progress: { gap: spacing.sm },
});
