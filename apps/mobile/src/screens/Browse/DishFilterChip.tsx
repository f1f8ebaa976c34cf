import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { searchDishes } from '../../components/DishPicker/dishSelection';
import { ErrorState } from '../../components/ErrorState';
import { RowListSkeleton } from '../../components/RowListSkeleton';
import { Sheet } from '../../components/Sheet/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useDishes } from '../../hooks/useDishes';
import { useLocalizedName } from '../../hooks/useLocalizedName';
import type { Category, DishSummary } from '../../services/apiTypes';
import { getFoodArtwork } from '../../theme/foodArtwork';
import { spacing } from '../../theme/layout';

interface DishFilterProps {
  dish: DishSummary | undefined;
  /** Limits the dishes that are offered before the user searches. */
  category: Category | undefined;
  onSelect: (dishId: string | undefined) => void;
}

export function DishFilterChip({ dish, category, onSelect }: DishFilterProps): ReactElement {
  const { t } = useTranslation('home');
  const localizeName = useLocalizedName();
  const [isOpen, setIsOpen] = useState(false);
  const label = dish ? localizeName(dish.name) : t('browse.anyDish');

  const handleSelect = (dishId: string | undefined) => {
    setIsOpen(false);
    onSelect(dishId);
  };

  return (
    <>
      <Chip
        hasMenu
        label={label}
        aria-label={t('browse.dishLabel', { value: label })}
        isSelected={dish !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('browse.dishTitle')}>
        <DishOptions dish={dish} category={category} onSelect={handleSelect} />
      </Sheet>
    </>
  );
}

function DishOptions({ dish: selectedDish, category, onSelect }: DishFilterProps): ReactElement {
  const { t } = useTranslation('home');
  const localizeName = useLocalizedName();
  const { data: dishes, error, refetch } = useDishes();
  const [searchText, setSearchText] = useState('');
  if (!dishes) {
    return error ? (
      <ErrorState layout="compact" error={error} onRetry={refetch} />
    ) : (
      <RowListSkeleton rowCount={3} />
    );
  }

  const hasSearchText = searchText.trim() !== '';
  const options = hasSearchText
    ? searchDishes(dishes, searchText)
    : dishes
        .filter((dish) => !category || dish.category === category)
        .sort((first, second) => localizeName(first.name).localeCompare(localizeName(second.name)));

  return (
    <View style={styles.options}>
      <TextField
        isInSheet
        label={t('browse.dishSearch')}
        placeholder={t('browse.dishPlaceholder')}
        value={searchText}
        onChangeText={setSearchText}
        autoCorrect={false}
        returnKeyType="search"
      />
      <ChipRow layout="wrap">
        {!hasSearchText && (
          <Chip
            role="radio"
            label={t('browse.anyDish')}
            isSelected={selectedDish === undefined}
            onPress={() => onSelect(undefined)}
          />
        )}
        {options.map((dish) => (
          <Chip
            key={dish.id}
            role="radio"
            label={localizeName(dish.name)}
            artwork={getFoodArtwork(dish.category, dish.id)}
            isSelected={dish.id === selectedDish?.id}
            onPress={() => onSelect(dish.id)}
          />
        ))}
      </ChipRow>
      {hasSearchText && options.length === 0 && (
        <Text color="secondaryText">{t('browse.noDish')}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { minHeight: 280, gap: spacing.md },
});
