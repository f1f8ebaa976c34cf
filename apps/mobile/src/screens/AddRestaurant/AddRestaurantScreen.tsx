import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type ScrollView } from 'react-native';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useFormatters } from '../../hooks/useFormatters';
import type { RootScreenProps } from '../../navigation/types';
import { categoryArtwork } from '../../theme/foodArtwork';
import { spacing } from '../../theme/layout';
import { CATEGORIES } from '../../utils/categories';
import {
  MAX_ADDRESS_LENGTH,
  MAX_NEIGHBOURHOOD_NAME_LENGTH,
  MAX_RESTAURANT_NAME_LENGTH,
} from '../../utils/restaurantLimits';
import { DuplicateList } from './DuplicateList';
import { FieldGroup } from './FieldGroup';
import { PinField } from './PinField';
import { useRestaurantForm } from './useRestaurantForm';

export function AddRestaurantScreen({
  navigation,
  route,
}: RootScreenProps<'AddRestaurant'>): ReactElement {
  const { t } = useTranslation('restaurant');
  const { formatCategory } = useFormatters();
  const scrollViewRef = useRef<ScrollView>(null);
  const form = useRestaurantForm({
    initialName: route.params?.name ?? '',
    onCreated: openRegister,
    onReviewNeeded: () => {
      Keyboard.dismiss();
      scrollViewRef.current?.scrollTo({ y: 0 });
    },
  });
  const { values, updateValues, errors, duplicates } = form;
  const { allowRemoval } = useDiscardConfirmation(form.hasChanges);
  const hasDuplicates = duplicates.length > 0;

  function openRegister(restaurantId: string) {
    allowRemoval();
    navigation.replace('Register', { restaurantId });
  }

  const footer = (
    <>
      {errors.submission ? (
        <Text color="error" role="alert" align="center">
          {errors.submission}
        </Text>
      ) : null}
      <Button
        label={t(hasDuplicates ? 'add.submitDespiteDuplicates' : 'add.submit')}
        variant={hasDuplicates ? 'secondary' : 'primary'}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Screen header={<StackHeader title={t('add.title')} />} footer={footer}>
      <ScreenScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        <TextField
          label={t('add.name')}
          placeholder={t('add.namePlaceholder')}
          value={values.name}
          error={errors.name}
          onChangeText={(name) => updateValues({ name })}
          maxLength={MAX_RESTAURANT_NAME_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
        />
        <PinField
          pin={values.pin}
          category={values.category}
          error={errors.pin}
          onChange={(pin) => updateValues({ pin })}
        />
        {hasDuplicates && values.pin && (
          <DuplicateList
            duplicates={duplicates}
            pin={values.pin}
            onOpen={(restaurantId) => navigation.navigate('RestaurantDetail', { restaurantId })}
            onChoose={openRegister}
          />
        )}
        <FieldGroup label={t('add.category')} error={errors.category}>
          <ChipRow layout="wrap">
            {CATEGORIES.map((category) => (
              <Chip
                key={category}
                role="radio"
                label={formatCategory(category)}
                artwork={categoryArtwork[category]}
                isSelected={category === values.category}
                onPress={() => updateValues({ category })}
              />
            ))}
          </ChipRow>
        </FieldGroup>
        <TextField
          label={t('add.address')}
          placeholder={t('add.addressPlaceholder')}
          value={values.address}
          onChangeText={(address) => updateValues({ address })}
          maxLength={MAX_ADDRESS_LENGTH}
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
        {form.needsNeighbourhoodName && (
          <TextField
            label={t('add.neighbourhood')}
            value={values.neighbourhoodName}
            error={errors.neighbourhoodName}
            onChangeText={(neighbourhoodName) => updateValues({ neighbourhoodName })}
            onLayout={() => scrollViewRef.current?.scrollToEnd()}
            onSubmitEditing={form.submit}
            maxLength={MAX_NEIGHBOURHOOD_NAME_LENGTH}
            autoCapitalize="words"
            autoFocus
            returnKeyType="done"
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg, paddingTop: spacing.sm } });
