import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faDiamondTurnRight } from '@fortawesome/free-solid-svg-icons/faDiamondTurnRight';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ActionSheet, type SheetAction } from '../../components/Sheet/ActionSheet';
import { useDirections } from '../../hooks/useDirections';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { Home } from '../../services/apiTypes';
import { spacing } from '../../theme/layout';
import type { CardContent } from './cardContent';
import { RecommendationCard } from './RecommendationCard';
import { useHomeSharing } from './useHomeSharing';

interface RecommendationStripProps {
  home: Home;
  cards: CardContent[];
  /** Links each card to the community ranking of its dish. */
  hasDishLinks?: boolean;
}

export function RecommendationStrip({
  home,
  cards,
  hasDishLinks = false,
}: RecommendationStripProps): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useRootNavigation();
  const openDirections = useDirections();
  const { shareCard } = useHomeSharing();
  // The card outlives isOpen, so that the sheet keeps its content while it closes.
  const [menu, setMenu] = useState<{ card?: CardContent; isOpen: boolean }>({ isOpen: false });

  const listActions = (card: CardContent): SheetAction[] => [
    {
      label: t('common:actions.directions'),
      icon: faDiamondTurnRight,
      onPress: () => openDirections(card.restaurant),
    },
    {
      label: t('recommendations.shareOne'),
      icon: faArrowUpFromBracket,
      onPress: () => shareCard(home, card),
    },
  ];

  const openDish = (dishId: string) => navigation.navigate('Browse', { dishId });

  return (
    <>
      <ScrollView
        // A new page starts from its first card.
        key={cards[0].restaurant.id}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.content}
      >
        {cards.map((card) => (
          <RecommendationCard
            key={card.restaurant.id}
            card={card}
            origin={home.origin}
            isOvernight={home.situation.isOvernight}
            onPress={() =>
              navigation.navigate('RestaurantDetail', { restaurantId: card.restaurant.id })
            }
            onOpenDish={hasDishLinks ? openDish : undefined}
            onOpenMenu={() => setMenu({ card, isOpen: true })}
          />
        ))}
      </ScrollView>
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={() => setMenu((previous) => ({ ...previous, isOpen: false }))}
        title={menu.card?.restaurant.name ?? ''}
        subtitle={menu.card?.restaurant.address}
        actions={menu.card ? listActions(menu.card) : []}
      />
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter },
});
