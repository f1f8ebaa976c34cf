import { faStoreSlash } from '@fortawesome/free-solid-svg-icons/faStoreSlash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FindDuplicateButton } from '../../components/FindDuplicateButton';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StackHeader } from '../../components/StackHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { TextField } from '../../components/TextField';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useModerationAction } from '../../hooks/useModeration';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { api } from '../../services/api';
import type { RestaurantCorrection, RestaurantSummary } from '../../services/apiTypes';
import { spacing } from '../../theme/layout';
import { MAX_ADDRESS_LENGTH, MAX_RESTAURANT_NAME_LENGTH } from '../../utils/restaurantLimits';
import { CategoryField } from './CategoryField';
import { PinCorrectionField } from './PinCorrectionField';
import { buildCorrection, createDraft } from './correction';

export function CorrectionForm({ restaurant }: { restaurant: RestaurantSummary }): ReactElement {
  const { t } = useTranslation('moderation');
  const navigation = useRootNavigation();
  // Fields without an edit follow the restaurant when a refetch changes it.
  const [edits, setEdits] = useState<RestaurantCorrection>({});
  const original = createDraft(restaurant);
  const draft = { ...original, ...edits };
  const correction = buildCorrection(original, draft);
  const hasChanges = Object.keys(correction).length > 0;
  const isNameBlank = draft.name.trim() === '';
  const { allowRemoval } = useDiscardConfirmation(hasChanges);

  const save = useModerationAction({
    sendRequest: () =>
      api.patch('/moderation/restaurants/{id}', { path: { id: restaurant.id }, body: correction }),
    successToast: { title: t('correction.saved') },
    onSuccess() {
      allowRemoval();
      navigation.goBack();
    },
  });

  const applyEdit = (edit: RestaurantCorrection) =>
    setEdits((previous) => ({ ...previous, ...edit }));

  return (
    <Screen
      header={<StackHeader title={t('correction.title')} />}
      footer={
        <Button
          label={t('correction.save')}
          isDisabled={!hasChanges || isNameBlank}
          isLoading={save.isPending}
          onPress={save.perform}
        />
      }
    >
      <ScreenScrollView>
        <View style={styles.fields}>
          <TextField
            label={t('correction.name')}
            value={draft.name}
            onChangeText={(name) => applyEdit({ name })}
            maxLength={MAX_RESTAURANT_NAME_LENGTH}
            autoCorrect={false}
            returnKeyType="done"
            error={isNameBlank ? t('correction.nameRequired') : null}
          />
          <TextField
            label={t('correction.address')}
            value={draft.address}
            onChangeText={(address) => applyEdit({ address })}
            maxLength={MAX_ADDRESS_LENGTH}
            autoCorrect={false}
            returnKeyType="done"
          />
          <CategoryField
            category={draft.category}
            onChange={(category) => applyEdit({ category })}
          />
          <PinCorrectionField
            originalPosition={original.position}
            position={draft.position}
            category={draft.category}
            onChange={({ lat, lng }) => applyEdit({ position: { lat, lng } })}
          />
          <Card padding="rows">
            <SwitchRow
              label={t('correction.closed')}
              description={t('correction.closedDescription')}
              icon={faStoreSlash}
              value={draft.isClosed}
              onValueChange={(isClosed) => applyEdit({ isClosed })}
            />
          </Card>
          {!hasChanges && <FindDuplicateButton restaurant={restaurant} variant="text" />}
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, paddingTop: spacing.sm },
});
