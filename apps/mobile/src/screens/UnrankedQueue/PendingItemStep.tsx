import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { DividedRows } from '../../components/DividedRows';
import { IconNote } from '../../components/IconNote';
import { ImportItemSheet } from '../../components/ImportItemSheet';
import { ImportSuggestionRow } from '../../components/ImportSuggestionRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast/showToast';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useFormatters } from '../../hooks/useFormatters';
import {
  useDeselectPendingImportItem,
  useResolvePendingImportItem,
} from '../../hooks/usePendingImportItems';
import type { ImportItemResolution, PendingImportItem } from '../../services/apiTypes';
import { illustrations } from '../../theme/artwork';
import { categoryArtwork } from '../../theme/foodArtwork';
import { spacing } from '../../theme/layout';
import { listSuggestions, type RestaurantsById } from '../../utils/importItem';
import { QueueCard } from './QueueCard';

interface PendingItemStepProps {
  header: ReactNode;
  pendingItem: PendingImportItem;
  restaurantsById: RestaurantsById;
  onNotVisited: () => void;
}

/** The whole screen for an item without a position. Once located, it is the queue's next visit. */
export function PendingItemStep({
  header,
  pendingItem,
  restaurantsById,
  onNotVisited,
}: PendingItemStepProps): ReactElement {
  const { t } = useTranslation('imports');
  const { formatCategory } = useFormatters();
  const showErrorToast = useErrorToast();
  const resolveItem = useResolvePendingImportItem();
  const deselectItem = useDeselectPendingImportItem();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isFavouriteOnly, setIsFavouriteOnly] = useState(false);
  const { item } = pendingItem;
  const suggestions = listSuggestions(item, restaurantsById);
  const isSaving = resolveItem.isPending || deselectItem.isPending;

  const openSheet = (options: { isFavouriteOnly: boolean }) => {
    setIsFavouriteOnly(options.isFavouriteOnly);
    setIsSheetOpen(true);
  };

  /** Resolves to whether `save` succeeded. */
  const reportSave = async (save: Promise<unknown>, successTitle: string) => {
    try {
      await save;
      showToast({ type: 'success', title: successTitle, message: item.name });
      return true;
    } catch (error) {
      showErrorToast(t('queue.saveFailed'), error);
      return false;
    }
  };

  const saveVisit = async (resolution: ImportItemResolution) => {
    await reportSave(resolveItem.mutateAsync({ pendingItem, resolution }), t('queue.located'));
  };

  const linkSuggestion = (restaurantId: string) => {
    if (!isSaving) {
      void saveVisit({ restaurantId });
    }
  };

  const saveFavourite = async (resolution: ImportItemResolution) => {
    const save = resolveItem.mutateAsync({
      pendingItem,
      resolution: { ...resolution, isFavouriteOnly: true },
    });
    if (await reportSave(save, t('queue.movedToFavourites'))) {
      onNotVisited();
    }
  };

  const dismissItem = async () => {
    if (await reportSave(deselectItem.mutateAsync(pendingItem), t('queue.dismissed'))) {
      onNotVisited();
    }
  };

  const handleResolve = isFavouriteOnly ? saveFavourite : saveVisit;
  const dismissAction = {
    label: t('queue.dismiss'),
    description: t('queue.dismissDescription'),
    artwork: illustrations.inbox,
    onPress: dismissItem,
  };

  return (
    <Screen
      header={header}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('queue.notVisited')}
            isLoading={isSaving && isFavouriteOnly}
            isDisabled={isSaving && !isFavouriteOnly}
            onPress={() => openSheet({ isFavouriteOnly: true })}
          />
          <Button
            label={t('queue.rank')}
            isLoading={isSaving && !isFavouriteOnly}
            isDisabled={isSaving && isFavouriteOnly}
            onPress={() => openSheet({ isFavouriteOnly: false })}
          />
        </ButtonRow>
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <QueueCard
          artwork={item.category ? categoryArtwork[item.category] : illustrations.map}
          name={item.name}
          details={item.category ? formatCategory(item.category) : ''}
          address={item.address}
          badge={t('item.noPosition')}
        />
        {suggestions.length > 0 && (
          <View style={styles.suggestions}>
            <Text variant="label" role="heading">
              {t('queue.suggestions', { count: suggestions.length })}
            </Text>
            <Card padding="rows">
              <DividedRows>
                {suggestions.map((restaurant) => (
                  <ImportSuggestionRow
                    key={restaurant.id}
                    item={item}
                    restaurant={restaurant}
                    onPress={() => linkSuggestion(restaurant.id)}
                  />
                ))}
              </DividedRows>
            </Card>
          </View>
        )}
        <IconNote icon={faLocationDot} text={t('queue.pendingMessage')} />
      </ScrollView>
      <ImportItemSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t(isFavouriteOnly ? 'queue.favouriteTitle' : 'queue.locateTitle')}
        subtitle={isFavouriteOnly ? t('queue.favouriteSubtitle', { name: item.name }) : item.name}
        item={item}
        suggestions={suggestions}
        extraAction={isFavouriteOnly ? dismissAction : undefined}
        onLink={(restaurant) => handleResolve({ restaurantId: restaurant.id })}
        onPin={(position) => handleResolve({ position })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  suggestions: { gap: spacing.sm },
});
