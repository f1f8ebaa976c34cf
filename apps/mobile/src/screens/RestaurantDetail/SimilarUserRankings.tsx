import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { DividedRows } from '../../components/DividedRows';
import { RankRow } from '../../components/RankRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { SimilarUserRanking } from '../../services/apiTypes';

const COLLAPSED_ROW_COUNT = 3;

export function SimilarUserRankings({ rankings }: { rankings: SimilarUserRanking[] }): ReactNode {
  const { t } = useTranslation(['restaurant', 'common']);
  const navigation = useRootNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRankings = isExpanded ? rankings : rankings.slice(0, COLLAPSED_ROW_COUNT);
  const expandAction = { label: t('common:actions.seeAll'), onPress: () => setIsExpanded(true) };

  if (rankings.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader
        title={t('detail.twins')}
        action={visibleRankings.length < rankings.length ? expandAction : undefined}
      />
      <DividedRows>
        {visibleRankings.map(({ user, score, overlap, position }) => (
          <RankRow
            key={user.id}
            leading={<Avatar user={user} size={36} />}
            title={user.nickname}
            subtitle={t('detail.similarity', { percent: Math.round(score * 100), overlap })}
            metric={t('common:units.rank', { rank: position })}
            onPress={() => navigation.navigate('Profile', { userId: user.id })}
          />
        ))}
      </DividedRows>
    </>
  );
}
