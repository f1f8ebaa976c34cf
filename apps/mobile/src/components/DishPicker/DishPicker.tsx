import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { usePlatformServices } from '../../contexts/PlatformServicesContext';
import { useDishes } from '../../hooks/useDishes';
import { useRestaurant } from '../../hooks/useRestaurant';
import type { Category } from '../../services/apiTypes';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/layout';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { Sheet } from '../Sheet/Sheet';
import { Skeleton, SkeletonGroup } from '../Skeleton';
import { Text } from '../Text';
import { showToast } from '../Toast/showToast';
import { DishChips } from './DishChips';
import { DishSearch } from './DishSearch';
import { listSuggestedDishes, MAX_SELECTED_DISH_COUNT } from './dishSelection';

const SKELETON_CHIP_WIDTHS = [96, 80, 104];

interface DishPickerProps {
  restaurantId: string;
  category: Category;
  selectedDishIds: string[];
  onChange: (dishIds: string[]) => void;
}

/** "What did you eat?": suggested dishes as chips, and a search over all the others. */
export function DishPicker({
  restaurantId,
  category,
  selectedDishIds,
  onChange,
}: DishPickerProps): ReactElement {
  const { t } = useTranslation(['ranking', 'common']);
  const { haptics } = usePlatformServices();
  const dishes = useDishes();
  const dishTags = useRestaurant(restaurantId).data?.dishTags ?? [];
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const allDishes = dishes.data ?? [];
  const taggedDishes = dishTags.map((tag) => tag.dish);

  function toggleDish(dishId: string) {
    haptics.trigger('selection');
    if (selectedDishIds.includes(dishId)) {
      onChange(selectedDishIds.filter((id) => id !== dishId));
    } else if (selectedDishIds.length < MAX_SELECTED_DISH_COUNT) {
      onChange([...selectedDishIds, dishId]);
    } else {
      showToast({ type: 'info', title: t('dishes.limit', { count: MAX_SELECTED_DISH_COUNT }) });
    }
  }

  function closeSearch() {
    Keyboard.dismiss();
    setIsSearchOpen(false);
  }

  function renderChips() {
    if (dishes.data) {
      return (
        <DishChips
          dishes={listSuggestedDishes({ taggedDishes, allDishes, category, selectedDishIds })}
          selectedDishIds={selectedDishIds}
          onToggle={toggleDish}
        >
          <Chip
            label={t('dishes.search')}
            icon={faMagnifyingGlass}
            onPress={() => setIsSearchOpen(true)}
          />
        </DishChips>
      );
    }
    if (dishes.error) {
      return (
        <View style={styles.row}>
          <Text color="secondaryText">{t('dishes.loadFailed')}</Text>
          <Button
            variant="text"
            size="small"
            label={t('common:actions.retry')}
            onPress={dishes.refetch}
          />
        </View>
      );
    }
    return (
      <SkeletonGroup style={styles.row}>
        {SKELETON_CHIP_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} height={36} radius={radii.full} />
        ))}
      </SkeletonGroup>
    );
  }

  return (
    <View style={styles.picker}>
      <Text variant="label" role="heading">
        {t('dishes.title')}
      </Text>
      {renderChips()}
      <Sheet isOpen={isSearchOpen} onClose={closeSearch} title={t('dishes.search')}>
        <DishSearch
          dishes={allDishes}
          selectedDishIds={selectedDishIds}
          onToggle={(dishId) => {
            toggleDish(dishId);
            closeSearch();
          }}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.xs },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
