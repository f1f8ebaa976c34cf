import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { usePlatformServices } from '../contexts/PlatformServicesContext';
import { useFormatters } from '../hooks/useFormatters';
import type { Category } from '../services/apiTypes';
import { categoryArtwork } from '../theme/foodArtwork';
import { spacing } from '../theme/layout';
import { CATEGORIES } from '../utils/categories';
import { MAX_RESTAURANT_NAME_LENGTH } from '../utils/restaurantLimits';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { Text } from './Text';
import { TextField } from './TextField';

/** What everyone will see of an imported restaurant after its first ranking. */
export interface Publication {
  name: string;
  category: Category;
}

interface PublicationFieldsProps {
  value: Publication;
  onChange: (value: Publication) => void;
}

/** Confirms the name and category of a restaurant that is not public. A blank name shows an error. */
export function PublicationFields({ value, onChange }: PublicationFieldsProps): ReactElement {
  const { t } = useTranslation('ranking');
  const { haptics } = usePlatformServices();
  const { formatCategory } = useFormatters();
  // An import stores an unknown category as `other`.
  const [isChoosingCategory, setIsChoosingCategory] = useState(value.category === 'other');

  function selectCategory(category: Category) {
    Keyboard.dismiss();
    haptics.trigger('selection');
    onChange({ ...value, category });
    setIsChoosingCategory(false);
  }

  return (
    <View style={styles.fields}>
      <TextField
        label={t('publication.name')}
        value={value.name}
        onChangeText={(name) => onChange({ ...value, name })}
        maxLength={MAX_RESTAURANT_NAME_LENGTH}
        autoCorrect={false}
        returnKeyType="done"
        hint={t('publication.nameHint')}
        error={value.name.trim() === '' ? t('publication.nameRequired') : null}
      />
      {isChoosingCategory ? (
        <View style={styles.categoryOptions}>
          <Text variant="label" role="heading">
            {t('publication.categoryQuestion')}
          </Text>
          <ChipRow layout="wrap">
            {CATEGORIES.map((category) => (
              <Chip
                key={category}
                role="radio"
                label={formatCategory(category)}
                artwork={categoryArtwork[category]}
                isSelected={category === value.category && category !== 'other'}
                onPress={() => selectCategory(category)}
              />
            ))}
          </ChipRow>
        </View>
      ) : (
        <View style={styles.categoryRow}>
          <Text variant="label" aria-hidden>
            {t('publication.category')}
          </Text>
          <Chip
            hasMenu
            label={formatCategory(value.category)}
            aria-label={`${t('publication.category')}, ${formatCategory(value.category)}`}
            artwork={categoryArtwork[value.category]}
            onPress={() => setIsChoosingCategory(true)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  categoryOptions: { gap: spacing.xs },
  categoryRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
