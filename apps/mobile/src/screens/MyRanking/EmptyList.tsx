import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, type EmptyStateLayout } from '../../components/EmptyState';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { illustrations } from '../../theme/artwork';
import type { ListName } from './listItems';

interface EmptyListProps {
  /** `pending` is an Unranked list without visits whose queue still has import items. */
  variant: ListName | 'pending';
  layout: EmptyStateLayout;
}

export function EmptyList({ variant, layout }: EmptyListProps): ReactElement {
  const { t } = useTranslation('ranking');
  const navigation = useRootNavigation();
  const openSearch = () => navigation.navigate('Search');
  const importAction = {
    label: t('importFavourites'),
    onPress: () => navigation.navigate('ImportSource'),
  };
  const propsByVariant = {
    ranked: {
      artwork: illustrations.ranking,
      action: { label: t('addRestaurant'), onPress: openSearch },
      secondaryAction: importAction,
    },
    unranked: { artwork: illustrations.inbox, action: importAction },
    pending: { artwork: illustrations.location },
    favourites: {
      artwork: illustrations.favourite,
      action: { label: t('empty.favourites.action'), onPress: openSearch },
    },
  };

  return (
    <EmptyState
      layout={layout}
      title={t(`empty.${variant}.title`)}
      message={t(`empty.${variant}.message`)}
      {...propsByVariant[variant]}
    />
  );
}
