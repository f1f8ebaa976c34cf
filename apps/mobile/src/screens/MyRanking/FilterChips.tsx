import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { OptionSheet } from '../../components/Sheet/OptionSheet';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocalizedName } from '../../hooks/useLocalizedName';
import { categoryArtwork } from '../../theme/foodArtwork';
import { EMPTY_FILTER, groupItems, type ListFilter, type ListItem } from './listItems';

interface FilterChipsProps {
  /** The unfiltered items, which supply the options. */
  items: ListItem[];
  filter: ListFilter;
  onChange: (filter: ListFilter) => void;
}

function FilterChipsContent({ items, filter, onChange }: FilterChipsProps): ReactElement {
  const { t } = useTranslation(['ranking', 'common']);
  const { formatCategory } = useFormatters();
  const localizeName = useLocalizedName();
  const [isCategorySheetOpen, setIsCategorySheetOpen] = useState(false);
  const [isNeighbourhoodSheetOpen, setIsNeighbourhoodSheetOpen] = useState(false);

  const categoryOptions = groupItems(items, ({ category }) => category).map(
    ({ restaurant: { category }, count }) => ({
      value: category,
      label: formatCategory(category),
      description: t('common:units.restaurants', { count }),
      artwork: categoryArtwork[category],
    }),
  );
  const neighbourhoodOptions = groupItems(items, ({ neighbourhood }) => neighbourhood.id).map(
    ({ restaurant: { neighbourhood }, count }) => ({
      value: neighbourhood.id,
      label: localizeName(neighbourhood.name),
      description: t('common:units.restaurants', { count }),
    }),
  );
  const selectedNeighbourhood = neighbourhoodOptions.find(
    ({ value }) => value === filter.neighbourhoodId,
  );

  return (
    <>
      <ChipRow>
        <Chip
          role="checkbox"
          label={t('filters.all', { count: items.length })}
          isSelected={filter.category === null && filter.neighbourhoodId === null}
          onPress={() => onChange(EMPTY_FILTER)}
        />
        <Chip
          hasMenu
          label={filter.category ? formatCategory(filter.category) : t('filters.category')}
          isSelected={filter.category !== null}
          onPress={() => setIsCategorySheetOpen(true)}
        />
        <Chip
          hasMenu
          label={selectedNeighbourhood?.label ?? t('filters.neighbourhood')}
          isSelected={filter.neighbourhoodId !== null}
          onPress={() => setIsNeighbourhoodSheetOpen(true)}
        />
      </ChipRow>
      <OptionSheet
        isOpen={isCategorySheetOpen}
        onClose={() => setIsCategorySheetOpen(false)}
        title={t('filters.category')}
        options={[{ value: null, label: t('filters.anyCategory') }, ...categoryOptions]}
        selectedValue={filter.category}
        onSelect={(category) => onChange({ ...filter, category })}
      />
      <OptionSheet
        isOpen={isNeighbourhoodSheetOpen}
        onClose={() => setIsNeighbourhoodSheetOpen(false)}
        title={t('filters.neighbourhood')}
        options={[{ value: null, label: t('filters.anyNeighbourhood') }, ...neighbourhoodOptions]}
        selectedValue={filter.neighbourhoodId}
        onSelect={(neighbourhoodId) => onChange({ ...filter, neighbourhoodId })}
      />
    </>
  );
}

/** Memoised, because it groups every item when it renders. */
export const FilterChips = memo(FilterChipsContent);
