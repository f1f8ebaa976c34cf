import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Text } from '../../components/Text';
import type { ImportItem } from '../../services/apiTypes';
import { spacing } from '../../theme/layout';
import type { ReviewEdit } from './reviewEdits';
import { getBulkSelection, type ReviewCounts, type ReviewFilter } from './reviewRules';

const FILTERS: ReviewFilter[] = ['all', 'unresolved', 'matched', 'new', 'unmatched'];

interface ReviewControlsProps {
  counts: ReviewCounts;
  filter: ReviewFilter;
  hasUnresolvedFilter: boolean;
  /** The items under `filter`, to which "Select all" applies. */
  visibleItems: ImportItem[];
  onFilterChange: (filter: ReviewFilter) => void;
  onEdit: (edit: ReviewEdit) => void;
}

export function ReviewControls({
  counts,
  filter,
  hasUnresolvedFilter,
  visibleItems,
  onFilterChange,
  onEdit,
}: ReviewControlsProps): ReactElement {
  const { t } = useTranslation('imports');
  const bulkSelection = useMemo(() => getBulkSelection(visibleItems), [visibleItems]);
  const canAcceptAll =
    counts.acceptableSuggestionCount > 0 && filter !== 'matched' && filter !== 'new';
  const isFilterOffered = (value: ReviewFilter) =>
    value === filter ||
    (counts.byFilter[value] > 0 && (hasUnresolvedFilter || value !== 'unresolved'));

  return (
    <>
      <ChipRow>
        {FILTERS.filter(isFilterOffered).map((value) => (
          <Chip
            key={value}
            role="radio"
            label={t(`review.filters.${value}`, { count: counts.byFilter[value] })}
            isSelected={value === filter}
            onPress={() => onFilterChange(value)}
          />
        ))}
      </ChipRow>
      <View style={styles.toolbar}>
        {bulkSelection && (
          <Button
            variant="text"
            size="small"
            label={t(`review.${bulkSelection.action}All`)}
            onPress={() =>
              onEdit({
                type: 'decisions',
                decisions: bulkSelection.items.map(({ index }) => ({
                  index,
                  action: bulkSelection.action,
                })),
              })
            }
          />
        )}
        {canAcceptAll && (
          <View style={styles.suggestions}>
            <Text variant="caption" color="secondaryText" style={styles.suggestionCount}>
              {t('review.suggestionCount', { count: counts.acceptableSuggestionCount })}
            </Text>
            <Button
              variant="text"
              size="small"
              label={t('review.acceptAll')}
              onPress={() => onEdit({ type: 'acceptSuggestions' })}
            />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  suggestions: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginLeft: 'auto',
  },
  suggestionCount: { flexShrink: 1 },
});
