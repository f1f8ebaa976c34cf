import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { RankRow } from '../../components/RankRow';
import { RestaurantArtwork } from '../../components/RestaurantArtwork';
import { useSetFavourite } from '../../hooks/useFavourites';
import { useRestaurantSubtitle } from '../../hooks/useRestaurantSubtitle';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { RestaurantSummary, Visit } from '../../services/apiTypes';
import { spacing } from '../../theme/layout';
import type { ListItem } from './listItems';

const ICON_SIZE = 18;

interface ListRowProps extends ListItem {
  onOpenMenu: (visit: Visit) => void;
}

function ListRowContent({ restaurant, visit, onOpenMenu }: ListRowProps): ReactElement {
  const { t } = useTranslation('ranking');
  const navigation = useRootNavigation();
  const getSubtitle = useRestaurantSubtitle();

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
        visit ? (
          <IconButton
            icon={faEllipsis}
            iconSize={ICON_SIZE}
            color="secondaryText"
            label={t('actions.open', { name: restaurant.name })}
            onPress={() => onOpenMenu(visit)}
          />
        ) : (
          <RemoveFavouriteButton restaurant={restaurant} />
        )
      }
      onPress={() => navigation.navigate('RestaurantDetail', { restaurantId: restaurant.id })}
      style={styles.row}
    />
  );
}

export const ListRow = memo(ListRowContent);

function RemoveFavouriteButton({ restaurant }: { restaurant: RestaurantSummary }) {
  const { t } = useTranslation('ranking');
  const setFavourite = useSetFavourite();

  return (
    <IconButton
      icon={faHeart}
      iconSize={ICON_SIZE}
      color="primary"
      label={t('actions.removeFavourite', { name: restaurant.name })}
      onPress={() => setFavourite(restaurant, false)}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.gutter, paddingRight: spacing.xs },
});
