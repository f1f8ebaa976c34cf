import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { faRankingStar } from '@fortawesome/free-solid-svg-icons/faRankingStar';
import { faScaleBalanced } from '@fortawesome/free-solid-svg-icons/faScaleBalanced';
import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { IconNote } from '../../components/IconNote';
import { SectionHeader } from '../../components/SectionHeader';
import { StatRow } from '../../components/StatRow';
import type { MergePreview } from '../../services/apiTypes';
import { spacing } from '../../theme/layout';

export function MergeEffects({ preview }: { preview: MergePreview }): ReactElement {
  const { t } = useTranslation('moderation');
  const { sharedRankerCount, voidedComparisonCount, resultingRankerCount } = preview;

  return (
    <>
      <SectionHeader title={t('merge.movesTitle', { name: preview.survivor.name })} />
      <Card style={styles.card}>
        <StatRow
          stats={[
            {
              value: preview.movedVisitCount,
              label: t('merge.visits', { count: preview.movedVisitCount }),
            },
            {
              value: preview.movedComparisonCount,
              label: t('merge.comparisons', { count: preview.movedComparisonCount }),
            },
            {
              value: preview.movedFavouriteCount,
              label: t('merge.favourites', { count: preview.movedFavouriteCount }),
            },
          ]}
        />
        <Divider />
        <IconNote
          icon={faRankingStar}
          text={t('merge.resultingRankers', { count: resultingRankerCount })}
        />
        {sharedRankerCount > 0 && (
          <IconNote
            icon={faUserGroup}
            text={t('merge.sharedRankers', { count: sharedRankerCount })}
          />
        )}
        {voidedComparisonCount > 0 && (
          <IconNote
            icon={faScaleBalanced}
            text={t('merge.voided', { count: voidedComparisonCount })}
          />
        )}
        <IconNote icon={faImage} text={t('merge.otherContent')} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
