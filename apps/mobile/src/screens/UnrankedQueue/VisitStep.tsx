import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { DishPicker } from '../../components/DishPicker/DishPicker';
import { IconNote } from '../../components/IconNote';
import { PublicationFields, type Publication } from '../../components/PublicationFields';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/Toast/showToast';
import { useConfirm } from '../../contexts/ConfirmContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocalizedName } from '../../hooks/useLocalizedName';
import { useRemoveVisit } from '../../hooks/useVisitMutations';
import type { RankingOptions } from '../../navigation/routes/ranking';
import type { Visit } from '../../services/apiTypes';
import { getFoodArtwork } from '../../theme/foodArtwork';
import { spacing } from '../../theme/layout';
import { formatDistance } from '../../utils/distance';
import { joinMetadata } from '../../utils/joinMetadata';
import { QueueCard } from './QueueCard';

interface VisitStepProps {
  header: ReactNode;
  /** Stays above the buttons, so that nothing is posted with the toggle out of sight. */
  postToggle: ReactNode;
  visit: Visit;
  distanceMeters: number | undefined;
  onRank: (fields: Omit<RankingOptions, 'shouldCreatePost'>) => void;
  onNotVisited: () => void;
}

/** The whole screen for an unranked visit. */
export function VisitStep({
  header,
  postToggle,
  visit,
  distanceMeters,
  onRank,
  onNotVisited,
}: VisitStepProps): ReactElement {
  const { t } = useTranslation(['imports', 'ranking']);
  const { formatCategory } = useFormatters();
  const localizeName = useLocalizedName();
  const getErrorMessage = useErrorMessage();
  const confirm = useConfirm();
  const removeVisit = useRemoveVisit();
  const { restaurant } = visit;
  const [dishIds, setDishIds] = useState(visit.dishIds);
  const [publication, setPublication] = useState<Publication>({
    name: restaurant.name,
    category: restaurant.category,
  });
  const publicName = publication.name.trim();

  const handleRank = () => {
    Keyboard.dismiss();
    onRank(
      restaurant.isPublic
        ? { dishIds }
        : { dishIds, restaurantName: publicName, restaurantCategory: publication.category },
    );
  };

  const confirmContentLoss = () =>
    confirm({
      title: t('ranking:removal.moveTitle', { name: restaurant.name }),
      message: t('ranking:removal.moveMessage'),
      confirmLabel: t('ranking:removal.moveConfirm'),
    });

  const handleNotVisited = async () => {
    if ((visit.note || visit.photoUrl) && !(await confirmContentLoss())) {
      return;
    }
    try {
      await removeVisit.mutateAsync({ visitId: visit.id, shouldAddFavourite: true });
      showToast({ type: 'success', title: t('queue.movedToFavourites'), message: restaurant.name });
      onNotVisited();
    } catch (error) {
      showToast({ type: 'error', title: t('queue.saveFailed'), message: getErrorMessage(error) });
    }
  };

  return (
    <Screen
      header={header}
      footer={
        <>
          {postToggle}
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('queue.notVisited')}
              isLoading={removeVisit.isPending}
              onPress={handleNotVisited}
            />
            <Button
              label={t('queue.rank')}
              isDisabled={publicName === '' || removeVisit.isPending}
              onPress={handleRank}
            />
          </ButtonRow>
        </>
      }
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <QueueCard
          artwork={getFoodArtwork(publication.category, dishIds[0])}
          name={restaurant.name}
          details={joinMetadata(
            formatCategory(publication.category),
            localizeName(restaurant.neighbourhood.name),
          )}
          address={restaurant.address}
          badge={distanceMeters === undefined ? undefined : formatDistance(distanceMeters)}
        >
          {visit.memo ? (
            <IconNote icon={faLock} text={t('queue.memo', { memo: visit.memo })} />
          ) : null}
        </QueueCard>
        {!restaurant.isPublic && (
          <PublicationFields value={publication} onChange={setPublication} />
        )}
        <DishPicker
          restaurantId={restaurant.id}
          category={publication.category}
          selectedDishIds={dishIds}
          onChange={setDishIds}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter },
});
