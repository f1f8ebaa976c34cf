import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RestaurantSummary } from '../../services/apiTypes';
import { DishPicker } from '../DishPicker/DishPicker';
import { TextField } from '../TextField';
import { PhotoField } from './PhotoField';
import type { VisitDraft } from './useVisitDraft';

const MAX_NOTE_LENGTH = 300;

interface VisitFieldsProps {
  restaurant: RestaurantSummary;
  draft: VisitDraft;
}

export function VisitFields({ restaurant, draft }: VisitFieldsProps): ReactElement {
  const { t } = useTranslation('ranking');
  return (
    <>
      <TextField
        multiline
        hasCounter
        label={t('form.note')}
        placeholder={t('form.notePlaceholder')}
        maxLength={MAX_NOTE_LENGTH}
        value={draft.note}
        onChangeText={draft.setNote}
        style={styles.note}
      />
      <DishPicker
        restaurantId={restaurant.id}
        category={restaurant.category}
        selectedDishIds={draft.dishIds}
        onChange={draft.setDishIds}
      />
      <PhotoField photo={draft.photo} />
    </>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 84 },
});
