import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, type EmptyStateLayout } from '../../components/EmptyState';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { illustrations } from '../../theme/artwork';
import type { ListName } from './listItems';

interface EmptyListProps {
  listName: ListName;
  layout: EmptyStateLayout;
}

export function EmptyList({ listName, layout }: EmptyListProps): ReactElement {
  const { t } = useTranslation('ranking');
  const navigation = useRootNavigation();
  const openSearch = () => navigation.navigate('Search');
  const importAction = {
    label: t('importFavourites'),
    onPress: () => navigation.navigate('ImportSource'),
  };
  const propsByList = {
    ranked: {
      artwork: illustrations.ranking,
      action: { label: t('addRestaurant'), onPress: openSearch },
      secondaryAction: importAction,
    },
    unranked: { artwork: illustrations.inbox, action: importAction },
    favourites: {
      artwork: illustrations.favourite,
      action: { label: t('empty.favourites.action'), onPress: openSearch },
    },
  };

  return (
    <EmptyState
      layout={layout}
      title={t(`empty.${listName}.title`)}
      message={t(`empty.${listName}.message`)}
      {...propsByList[listName]}
    />
  );
}
