import type { PropsWithChildren, ReactElement } from 'react';

import { useLocalizedName } from '../../hooks/useLocalizedName';
import type { DishSummary } from '../../services/apiTypes';
import { getFoodArtwork } from '../../theme/foodArtwork';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';

interface DishChipsProps extends PropsWithChildren {
  dishes: DishSummary[];
  selectedDishIds: string[];
  onToggle: (dishId: string) => void;
}

export function DishChips({
  dishes,
  selectedDishIds,
  onToggle,
  children,
}: DishChipsProps): ReactElement {
  const localizeName = useLocalizedName();
  return (
    <ChipRow layout="wrap">
      {dishes.map((dish) => (
        <Chip
          key={dish.id}
          role="checkbox"
          label={localizeName(dish.name)}
          artwork={getFoodArtwork(dish.category, dish.id)}
          isSelected={selectedDishIds.includes(dish.id)}
          onPress={() => onToggle(dish.id)}
        />
      ))}
      {children}
    </ChipRow>
  );
}
