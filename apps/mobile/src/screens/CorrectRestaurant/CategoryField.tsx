import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { OptionSheet } from '../../components/Sheet/OptionSheet';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import type { Category } from '../../services/apiTypes';
import { categoryArtwork } from '../../theme/foodArtwork';
import { spacing } from '../../theme/layout';
import { CATEGORIES } from '../../utils/categories';

interface CategoryFieldProps {
  category: Category;
  onChange: (category: Category) => void;
}

export function CategoryField({ category, onChange }: CategoryFieldProps): ReactElement {
  const { t } = useTranslation('moderation');
  const { formatCategory } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('correction.category');

  return (
    <View style={styles.row}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <Chip
        hasMenu
        label={formatCategory(category)}
        aria-label={`${label}, ${formatCategory(category)}`}
        artwork={categoryArtwork[category]}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={label}
        options={CATEGORIES.map((value) => ({
          value,
          label: formatCategory(value),
          artwork: categoryArtwork[value],
        }))}
        selectedValue={category}
        onSelect={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
