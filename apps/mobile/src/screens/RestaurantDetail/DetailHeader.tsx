import { faHeart as faHeartOutline } from '@fortawesome/free-regular-svg-icons/faHeart';
import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useFavourites, useSetFavourite } from '../../hooks/useFavourites';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { RestaurantDetail, RestaurantSummary } from '../../services/apiTypes';
import { spacing } from '../../theme/layout';
import { LIMITED_FONT_SCALE } from '../../theme/typography';
import { useShareRestaurant } from './useShareRestaurant';

export const HEADER_HEIGHT = 52;

interface DetailHeaderProps {
  restaurant: RestaurantSummary;
  detail: RestaurantDetail | undefined;
  /** True once the hero and the restaurant's name have scrolled away. */
  isCollapsed: boolean;
}

export function DetailHeader({ restaurant, detail, isCollapsed }: DetailHeaderProps): ReactElement {
  const { t } = useTranslation(['restaurant', 'common']);
  const navigation = useRootNavigation();
  const insets = useSafeAreaInsets();
  const shareRestaurant = useShareRestaurant();
  const { data: favourites } = useFavourites();
  const setFavourite = useSetFavourite();
  const isFavourite = favourites?.some(({ id }) => id === restaurant.id) ?? detail?.isFavourite;
  const isOverPhoto = Boolean(restaurant.photoUrl) && !isCollapsed;
  const buttonProps = { variant: isOverPhoto ? 'floating' : 'plain', color: 'primary' } as const;

  return (
    <View style={[styles.header, isOverPhoto && styles.overPhoto, { marginTop: insets.top }]}>
      <IconButton
        {...buttonProps}
        icon={faChevronLeft}
        label={t('common:actions.back')}
        onPress={navigation.goBack}
      />
      <Text
        variant="row"
        aria-hidden
        numberOfLines={1}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.title}
      >
        {isCollapsed ? restaurant.name : ''}
      </Text>
      <IconButton
        {...buttonProps}
        icon={isFavourite ? faHeart : faHeartOutline}
        label={t(isFavourite ? 'favourite.remove' : 'favourite.add')}
        onPress={() => setFavourite(restaurant, !isFavourite)}
      />
      <IconButton
        {...buttonProps}
        icon={faArrowUpFromBracket}
        label={t('common:actions.share')}
        onPress={() => shareRestaurant(restaurant)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  overPhoto: { gap: spacing.sm, paddingHorizontal: spacing.md },
  title: { flex: 1 },
});
