import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArtworkTile } from '../../components/ArtworkTile';
import { Checkbox } from '../../components/Checkbox';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { Pressable } from '../../components/Pressable';
import { StatusPill, type StatusTone } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type {
  ImportDecision,
  ImportItem,
  ImportSource,
  RestaurantSummary,
} from '../../services/apiTypes';
import { illustrations, type Artwork } from '../../theme/artwork';
import { categoryArtwork } from '../../theme/foodArtwork';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/layout';
import type { ReviewEdit } from './reviewEdits';
import { isResolved } from './reviewRules';
import { useItemSubtitle } from './useItemSubtitle';

const TILE_SIZE = 44;
const CHECKBOX_COLUMN_WIDTH = 36;
const MAX_NAME_LINE_COUNT = 4;

const STATUS_TONES: Record<ImportItem['matchStatus'] | 'confirmed', StatusTone> = {
  matched: 'success',
  new: 'primary',
  unmatched: 'warning',
  confirmed: 'neutral',
};

interface ReviewRowProps {
  item: ImportItem;
  source: ImportSource;
  /** The item's match, or else its first suggestion. */
  restaurant: RestaurantSummary | undefined;
  onEdit: (edit: ReviewEdit) => void;
  onOpen: (item: ImportItem) => void;
}

function ReviewRowContent({
  item,
  source,
  restaurant,
  onEdit,
  onOpen,
}: ReviewRowProps): ReactElement {
  const { t } = useTranslation('imports');
  const subtitle = useItemSubtitle(item, source, restaurant);
  const isLargeText = useIsLargeText();
  const isLocked = isResolved(item);
  const status = isLocked ? 'confirmed' : item.matchStatus;
  const canUndoMatch = !isLocked && item.matchId !== undefined && restaurant?.name !== item.name;

  const decide = (action: ImportDecision['action'], restaurantId?: string) =>
    onEdit({ type: 'decisions', decisions: [{ index: item.index, action, restaurantId }] });

  return (
    <View role="group" aria-label={item.name} style={styles.container}>
      <View style={styles.row}>
        <Checkbox
          label={item.name}
          isLabelHidden
          isChecked={item.isSelected}
          isDisabled={isLocked}
          onChange={(isChecked) => decide(isChecked ? 'select' : 'deselect')}
          style={styles.checkbox}
        />
        <Pressable disabled={isLocked} onPress={() => onOpen(item)} style={styles.content}>
          <ArtworkTile artwork={getItemArtwork(item, restaurant)} size={TILE_SIZE} />
          <View style={styles.texts}>
            <View style={isLargeText ? styles.stackedTitle : styles.title}>
              <Text
                variant="row"
                numberOfLines={isLargeText ? undefined : MAX_NAME_LINE_COUNT}
                style={styles.name}
              >
                {item.name}
              </Text>
              <StatusPill tone={STATUS_TONES[status]} label={t(`item.status.${status}`)} />
            </View>
            <Text
              variant="caption"
              color="secondaryText"
              style={canUndoMatch && styles.subtitleBesideUndo}
            >
              {subtitle}
            </Text>
          </View>
        </Pressable>
        {canUndoMatch && (
          <Pressable
            aria-label={t('item.undoMatch', { name: item.name })}
            onPress={() => decide('unlink')}
            style={styles.undo}
          >
            <Icon icon={faRotateLeft} size={14} color="primary" />
          </Pressable>
        )}
      </View>
      {item.suggestionIds.length === 1 && (
        <ChipRow layout="wrap" style={styles.answers}>
          <Chip
            isSelected
            label={t('item.accept')}
            onPress={() => decide('link', item.suggestionIds[0])}
          />
          <Chip label={t('item.reject')} onPress={() => decide('unlink')} />
        </ChipRow>
      )}
      {item.suggestionIds.length > 1 && (
        <ChipRow layout="wrap" style={styles.answers}>
          <Chip isSelected label={t('item.choose')} onPress={() => onOpen(item)} />
          <Chip label={t('item.rejectAll')} onPress={() => decide('unlink')} />
        </ChipRow>
      )}
      <Divider />
    </View>
  );
}

export const ReviewRow = memo(ReviewRowContent);

function getItemArtwork(item: ImportItem, restaurant: RestaurantSummary | undefined): Artwork {
  switch (item.exclusionReason) {
    case 'address_only':
      return illustrations.neighbourhood;
    case 'non_food':
      return illustrations.map;
    default:
      return categoryArtwork[restaurant?.category ?? item.category ?? 'other'];
  }
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.gutter },
  row: { flexDirection: 'row' },
  // The touch target extends into the gutter.
  checkbox: {
    width: spacing.gutter + CHECKBOX_COLUMN_WIDTH,
    marginLeft: -spacing.gutter,
    paddingLeft: spacing.gutter,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  title: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 6 },
  stackedTitle: { gap: spacing.xs },
  name: { flexShrink: 1 },
  subtitleBesideUndo: { marginRight: MIN_TOUCH_SIZE - spacing.md },
  undo: {
    position: 'absolute',
    right: -spacing.sm,
    bottom: -spacing.xs,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  answers: {
    marginTop: -10,
    marginBottom: spacing.sm,
    marginLeft: CHECKBOX_COLUMN_WIDTH + TILE_SIZE + spacing.md,
  },
});
