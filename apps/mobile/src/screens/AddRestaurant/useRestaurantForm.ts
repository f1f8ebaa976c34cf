import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { Coordinates } from '../../platform/types';
import { api } from '../../services/api';
import { hasErrorCode } from '../../services/apiError';
import type { Category, RestaurantCreation, RestaurantSummary } from '../../services/apiTypes';
import { queryKeys } from '../../services/queryKeys';
import { useProbableDuplicates } from './useProbableDuplicates';

interface FormValues {
  name: string;
  pin: Coordinates | null;
  category: Category | null;
  address: string;
  neighbourhoodName: string;
}

interface FormOptions {
  initialName: string;
  onCreated: (restaurantId: string) => void;
  /** Called when a submission stops at an invalid field or at a duplicate that was not shown yet. */
  onReviewNeeded: () => void;
}

interface RestaurantForm {
  values: FormValues;
  updateValues: (changes: Partial<FormValues>) => void;
  errors: Partial<Record<keyof FormValues | 'submission', string>>;
  hasChanges: boolean;
  /** True once the server has asked for it, until the pin moves. */
  needsNeighbourhoodName: boolean;
  duplicates: RestaurantSummary[];
  submit: () => void;
  isSubmitting: boolean;
}

export function useRestaurantForm({
  initialName,
  onCreated,
  onReviewNeeded,
}: FormOptions): RestaurantForm {
  const { t } = useTranslation('restaurant');
  const getErrorMessage = useErrorMessage();
  const queryClient = useQueryClient();
  const [values, setValues] = useState<FormValues>({
    name: initialName,
    pin: null,
    category: null,
    address: '',
    neighbourhoodName: '',
  });
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [needsNeighbourhoodName, setNeedsNeighbourhoodName] = useState(false);
  const { pin, category, address, neighbourhoodName } = values;
  const name = values.name.trim();
  const { duplicates, hasUnseenDuplicate } = useProbableDuplicates(name, pin);

  const creation = useMutation({
    mutationFn: async (body: RestaurantCreation) =>
      (await hasUnseenDuplicate()) ? null : api.post('/restaurants', { body }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: queryKeys.search }),
    onError: (error) => {
      if (hasErrorCode(error, 'neighbourhood_name_required')) {
        setNeedsNeighbourhoodName(true);
      }
    },
  });

  const submit = () => {
    setHasSubmitted(true);
    if (name === '' || pin === null || category === null) {
      onReviewNeeded();
      return;
    }
    creation.mutate(
      { name, category, ...pin, address, neighbourhoodName },
      {
        onSuccess: (created) => (created ? onCreated(created.id) : onReviewNeeded()),
        onError: (error) => hasErrorCode(error, 'invalid_restaurant_name') && onReviewNeeded(),
      },
    );
  };

  const updateValues = (changes: Partial<FormValues>) => {
    setValues((current) => ({ ...current, ...changes }));
    if (changes.pin) {
      setNeedsNeighbourhoodName(false);
    }
    if (creation.isError) {
      creation.reset();
    }
  };

  const errors: RestaurantForm['errors'] = {};
  if (hasSubmitted) {
    errors.name = name === '' ? t('add.nameRequired') : undefined;
    errors.pin = pin === null ? t('add.pinRequired') : undefined;
    errors.category = category === null ? t('add.categoryRequired') : undefined;
  }
  if (hasErrorCode(creation.error, 'invalid_restaurant_name')) {
    errors.name = getErrorMessage(creation.error);
  } else if (hasErrorCode(creation.error, 'neighbourhood_name_required')) {
    errors.neighbourhoodName = t('add.neighbourhoodRequired');
  } else if (creation.error) {
    errors.submission = getErrorMessage(creation.error);
  }

  return {
    values,
    updateValues,
    errors,
    hasChanges: name !== initialName || pin !== null || category !== null || address !== '',
    needsNeighbourhoodName,
    duplicates,
    submit,
    isSubmitting: creation.isPending,
  };
}
