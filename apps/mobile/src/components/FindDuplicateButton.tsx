import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../navigation/useRootNavigation';
import type { RestaurantSummary } from '../services/apiTypes';
import { Button } from './Button';
import { RestaurantPicker } from './RestaurantPicker';

interface FindDuplicateButtonProps {
  restaurant: RestaurantSummary;
  variant?: 'primary' | 'text';
}

/** Lets a moderator search for the other listing of `restaurant`, then opens the merge preview. */
export function FindDuplicateButton({
  restaurant,
  variant,
}: FindDuplicateButtonProps): ReactElement {
  const { t } = useTranslation('moderation');
  const navigation = useRootNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleSelect(survivor: RestaurantSummary) {
    setIsPickerOpen(false);
    navigation.navigate('MergePreview', { restaurantId: survivor.id, duplicateId: restaurant.id });
  }

  return (
    <>
      <Button
        label={t('duplicate.find')}
        variant={variant}
        size="small"
        onPress={() => setIsPickerOpen(true)}
      />
      <RestaurantPicker
        isOpen={isPickerOpen}
        title={t('duplicate.pickerTitle')}
        initialQuery={restaurant.name}
        center={restaurant}
        excludedRestaurantId={restaurant.id}
        onSelect={handleSelect}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
