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
import { VisitHeader } from '../../components/VisitForm/VisitHeader';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useRestaurantSubtitle } from '../../hooks/useRestaurantSubtitle';
import { useVisitRemoval } from '../../hooks/useVisitRemoval';
import type { RankingOptions } from '../../navigation/routes/ranking';
import type { Visit } from '../../services/apiTypes';
import { getFoodArtwork } from '../../theme/foodArtwork';
import { spacing } from '../../theme/layout';
import { formatDistance } from '../../utils/distance';
import { joinMetadata } from '../../utils/joinMetadata';
import { QueueCard } from './QueueCard';

interface VisitStepProps {
  header: ReactNode;
  /** Shown above the buttons, except while the keyboard needs the room. */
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
  const { t } = useTranslation('imports');
  const getSubtitle = useRestaurantSubtitle();
  const isKeyboardVisible = useIsKeyboardVisible();
  const removal = useVisitRemoval();
  const { restaurant } = visit;
  const [dishIds, setDishIds] = useState(visit.dishIds);
  const [publication, setPublication] = useState<Publication>({
    name: restaurant.name,
    category: restaurant.category,
  });
  const publicName = publication.name.trim();
  const distance = distanceMeters === undefined ? undefined : formatDistance(distanceMeters);

  const handleRank = () => {
    Keyboard.dismiss();
    onRank(
      restaurant.isPublic
        ? { dishIds }
        : { dishIds, restaurantName: publicName, restaurantCategory: publication.category },
    );
  };

  const handleNotVisited = async () => {
    if (await removal.moveToFavourites(visit)) {
      onNotVisited();
    }
  };

  return (
    <Screen
      header={header}
      footer={
        <>
          {!isKeyboardVisible && postToggle}
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('queue.notVisited')}
              isLoading={removal.isPending}
              onPress={handleNotVisited}
            />
            <Button
              label={t('queue.rank')}
              isDisabled={publicName === '' || removal.isPending}
              onPress={handleRank}
            />
          </ButtonRow>
        </>
      }
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      >
        {restaurant.isPublic ? (
          <QueueCard
            artwork={getFoodArtwork(restaurant.category, dishIds[0])}
            name={restaurant.name}
            details={getSubtitle(restaurant)}
            address={restaurant.address}
            badge={distance}
          >
            {visit.memo ? (
              <IconNote icon={faLock} text={t('queue.memo', { memo: visit.memo })} />
            ) : null}
          </QueueCard>
        ) : (
          // The compact header keeps the name field above the keyboard and the categories in view.
          <>
            <VisitHeader
              restaurant={{ ...restaurant, category: publication.category }}
              dishId={dishIds[0]}
              memo={visit.memo}
              caption={joinMetadata(distance, restaurant.address)}
            />
            <PublicationFields value={publication} onChange={setPublication} />
          </>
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
