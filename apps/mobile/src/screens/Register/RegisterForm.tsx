import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { PublicationFields, type Publication } from '../../components/PublicationFields';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StackHeader } from '../../components/StackHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { FormNotice, SaveNotice } from '../../components/VisitForm/FormNotice';
import { useVisitDraft } from '../../components/VisitForm/useVisitDraft';
import { VisitFields } from '../../components/VisitForm/VisitFields';
import { VisitHeader } from '../../components/VisitForm/VisitHeader';
import { useAuth } from '../../contexts/AuthContext';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useCreateVisit } from '../../hooks/useVisitMutations';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { RestaurantSummary, Visit } from '../../services/apiTypes';
import { spacing } from '../../theme/layout';

interface RegisterFormProps {
  restaurant: RestaurantSummary;
  /** The user's unranked visit to `restaurant`, if there is one. */
  visit: Visit | undefined;
}

export function RegisterForm({ restaurant, visit }: RegisterFormProps): ReactElement {
  const { t } = useTranslation('ranking');
  const navigation = useRootNavigation();
  const { account } = useAuth();
  const isLargeText = useIsLargeText();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isOffline = useIsOffline();
  const createVisit = useCreateVisit();
  const draft = useVisitDraft(visit);
  const [shouldCreatePost, setShouldCreatePost] = useState(account?.shouldPostByDefault ?? true);
  const [publication, setPublication] = useState<Publication>({
    name: restaurant.name,
    category: restaurant.category,
  });
  const { allowRemoval } = useDiscardConfirmation(
    draft.hasChanges || publication.name !== restaurant.name,
  );

  const { note, photoUrl, dishIds } = draft.changes;
  // A position update can carry the dishes, but not a note or a photo.
  const canRankOffline = visit !== undefined && note === undefined && photoUrl === undefined;
  const needsConnection = isOffline && !canRankOffline;
  const confirmedName = publication.name.trim();
  const confirmedRestaurant = { ...restaurant, category: publication.category };

  function openCompare(visitId: string) {
    allowRemoval();
    navigation.replace('Compare', {
      visitId,
      shouldCreatePost,
      dishIds,
      restaurantName: restaurant.isPublic ? undefined : confirmedName,
      restaurantCategory: restaurant.isPublic ? undefined : publication.category,
    });
  }

  function handleSubmit() {
    Keyboard.dismiss();
    if (canRankOffline && (isOffline || !draft.hasChanges)) {
      openCompare(visit.id);
    } else {
      createVisit.mutate(
        { restaurantId: restaurant.id, ...draft.changes },
        { onSuccess: ({ id }) => openCompare(id) },
      );
    }
  }

  // Beside the button the notice is in view, but large text or the keyboard leaves no room there.
  const isSwitchInFooter = !isLargeText && !isKeyboardVisible;
  const postSwitch = (
    <SwitchRow
      label={t('register.post')}
      description={t(shouldCreatePost ? 'register.publicNotice' : 'register.privateNotice')}
      value={shouldCreatePost}
      onValueChange={setShouldCreatePost}
    />
  );

  return (
    <Screen
      header={<StackHeader title={t('register.title')} />}
      footer={
        <>
          {isOffline && canRankOffline ? (
            <FormNotice
              tone="primary"
              title={t('register.offlineRankingTitle')}
              message={t('register.offlineRankingMessage')}
            />
          ) : (
            <SaveNotice needsConnection={needsConnection} error={createVisit.error} />
          )}
          {isSwitchInFooter && postSwitch}
          <Button
            label={t('register.submit')}
            isLoading={createVisit.isPending}
            isDisabled={needsConnection || !draft.canSave || confirmedName === ''}
            onPress={handleSubmit}
          />
        </>
      }
    >
      <ScreenScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.content}>
        <VisitHeader
          restaurant={confirmedRestaurant}
          dishId={draft.dishIds[0]}
          memo={visit?.memo}
        />
        {!restaurant.isPublic && (
          <PublicationFields value={publication} onChange={setPublication} />
        )}
        <VisitFields restaurant={confirmedRestaurant} draft={draft} />
        {!isSwitchInFooter && postSwitch}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
