import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../hooks/useFormatters';
import type { Category } from '../services/apiTypes';
import { categoryArtwork } from '../theme/foodArtwork';
import { CATEGORIES } from '../utils/categories';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

interface CategoryFilterProps {
  /** Undefined selects "All". */
  category: Category | undefined;
  onSelect: (category: Category | undefined) => void;
}

export function CategoryFilter({ category, onSelect }: CategoryFilterProps): ReactElement {
  const { t } = useTranslation();
  const { formatCategory } = useFormatters();

  return (
    <ChipRow>
      <Chip
        role="radio"
        label={t('all')}
        isSelected={category === undefined}
        onPress={() => onSelect(undefined)}
      />
      {CATEGORIES.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={formatCategory(option)}
          artwork={categoryArtwork[option]}
          isSelected={option === category}
          onPress={() => onSelect(option)}
        />
      ))}
    </ChipRow>
  );
}
