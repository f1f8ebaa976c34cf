import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { RankRow } from '../../components/RankRow';
import { RestaurantArtwork } from '../../components/RestaurantArtwork';
import { useRestaurantSubtitle } from '../../hooks/useRestaurantSubtitle';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { spacing } from '../../theme/layout';
import type { ListItem } from './listItems';

interface ListRowProps {
  item: ListItem;
  /** Called by the trailing button: the menu of a visit, or the heart of a favourite. */
  onAction: (item: ListItem) => void;
}

export function ListRow({ item, onAction }: ListRowProps): ReactElement {
  const { t } = useTranslation('ranking');
  const navigation = useRootNavigation();
  const getSubtitle = useRestaurantSubtitle();
  const { restaurant, visit } = item;

  return (
    <RankRow
      rank={visit?.position}
      leading={
        <RestaurantArtwork
          category={restaurant.category}
          dishId={visit?.dishIds[0]}
          photoUrl={restaurant.photoUrl}
        />
      }
      title={restaurant.name}
      subtitle={getSubtitle(restaurant)}
      trailing={
        <IconButton
          icon={visit ? faEllipsis : faHeart}
          iconSize={18}
          color={visit ? 'secondaryText' : 'primary'}
          label={t(visit ? 'actions.open' : 'actions.removeFavourite', { name: restaurant.name })}
          onPress={() => onAction(item)}
        />
      }
      onPress={() => navigation.navigate('RestaurantDetail', { restaurantId: restaurant.id })}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.gutter, paddingRight: spacing.xs },
});
