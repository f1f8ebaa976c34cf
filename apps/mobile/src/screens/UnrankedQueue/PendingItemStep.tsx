import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { IconNote } from '../../components/IconNote';
import { ImportItemSheet } from '../../components/ImportItemSheet';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/Toast/showToast';
import { useErrorMessage } from '../../hooks/useErrorMessage';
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
  const getErrorMessage = useErrorMessage();
  const resolveItem = useResolvePendingImportItem();
  const deselectItem = useDeselectPendingImportItem();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isFavouriteOnly, setIsFavouriteOnly] = useState(false);
  const { item } = pendingItem;
  const isSaving = resolveItem.isPending || deselectItem.isPending;

  const openSheet = (options: { isFavouriteOnly: boolean }) => {
    setIsFavouriteOnly(options.isFavouriteOnly);
    setIsSheetOpen(true);
  };

  const reportSave = async (save: Promise<unknown>, successTitle: string) => {
    try {
      await save;
      showToast({ type: 'success', title: successTitle, message: item.name });
      if (isFavouriteOnly) {
        onNotVisited();
      }
    } catch (error) {
      showToast({ type: 'error', title: t('queue.saveFailed'), message: getErrorMessage(error) });
    }
  };

  const handleResolve = (resolution: ImportItemResolution) =>
    reportSave(
      resolveItem.mutateAsync({ pendingItem, resolution: { ...resolution, isFavouriteOnly } }),
      t(isFavouriteOnly ? 'queue.movedToFavourites' : 'queue.located'),
    );

  const dismissAction = {
    label: t('queue.dismiss'),
    description: t('queue.dismissDescription'),
    artwork: illustrations.inbox,
    onPress: () => reportSave(deselectItem.mutateAsync(pendingItem), t('queue.dismissed')),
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
          artwork={categoryArtwork[item.category ?? 'other']}
          name={item.name}
          details={item.category ? formatCategory(item.category) : ''}
          address={item.address}
          badge={t('item.noPosition')}
        />
        <IconNote icon={faLocationDot} text={t('queue.pendingMessage')} />
      </ScrollView>
      <ImportItemSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t(isFavouriteOnly ? 'queue.favouriteTitle' : 'queue.locateTitle')}
        subtitle={isFavouriteOnly ? t('queue.favouriteSubtitle', { name: item.name }) : item.name}
        item={item}
        suggestions={listSuggestions(item, restaurantsById)}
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
});
