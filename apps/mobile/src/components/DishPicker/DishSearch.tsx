import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Dish } from '../../services/apiTypes';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/layout';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { DishChips } from './DishChips';
import { searchDishes } from './dishSelection';

const RESERVED_ROW_COUNT = 4;

interface DishSearchProps {
  dishes: Dish[];
  selectedDishIds: string[];
  onToggle: (dishId: string) => void;
}

/** The content of the dish search sheet. */
export function DishSearch({ dishes, selectedDishIds, onToggle }: DishSearchProps): ReactElement {
  const { t } = useTranslation('ranking');
  const [query, setQuery] = useState('');
  const results = searchDishes(dishes, query);

  return (
    <>
      <TextField
        isInSheet
        autoFocus
        label={t('dishes.searchLabel')}
        placeholder={t('dishes.searchPlaceholder')}
        value={query}
        onChangeText={setQuery}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      <View style={styles.results}>
        <DishChips dishes={results} selectedDishIds={selectedDishIds} onToggle={onToggle} />
        {results.length === 0 && <Text color="secondaryText">{t('dishes.noMatch')}</Text>}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The reserved height keeps the sheet still while the results change.
  results: { minHeight: RESERVED_ROW_COUNT * MIN_TOUCH_SIZE, marginTop: spacing.md },
});
