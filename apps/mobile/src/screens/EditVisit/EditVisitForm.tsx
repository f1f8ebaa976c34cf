import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast/showToast';
import { SaveNotice } from '../../components/VisitForm/FormNotice';
import { useVisitDraft } from '../../components/VisitForm/useVisitDraft';
import { VisitFields } from '../../components/VisitForm/VisitFields';
import { VisitHeader } from '../../components/VisitForm/VisitHeader';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useUpdateVisit } from '../../hooks/useVisitMutations';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { Visit } from '../../services/apiTypes';
import { spacing } from '../../theme/layout';

export function EditVisitForm({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation(['ranking', 'common']);
  const navigation = useRootNavigation();
  const isOffline = useIsOffline();
  const updateVisit = useUpdateVisit(visit.id);
  const draft = useVisitDraft(visit);
  const { allowRemoval } = useDiscardConfirmation(draft.hasChanges);

  function handleSaved() {
    allowRemoval();
    navigation.goBack();
    showToast({ type: 'success', title: t('edit.saved') });
  }

  return (
    <Screen
      header={<StackHeader title={t('edit.title')} />}
      footer={
        <>
          <SaveNotice needsConnection={isOffline} error={updateVisit.error} />
          <Button
            label={t('common:actions.save')}
            isLoading={updateVisit.isPending}
            isDisabled={isOffline || !draft.hasChanges || !draft.canSave}
            onPress={() => updateVisit.mutate(draft.changes, { onSuccess: handleSaved })}
          />
        </>
      }
    >
      <ScreenScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.content}>
        <VisitHeader restaurant={visit.restaurant} dishId={draft.dishIds[0]} memo={visit.memo} />
        <VisitFields restaurant={visit.restaurant} draft={draft} />
        <Text variant="metadata" color="secondaryText">
          {t(visit.hasPost ? 'edit.postNotice' : 'register.privateNotice')}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
