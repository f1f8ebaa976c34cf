import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { StatusPill } from '../../components/StatusPill';
import { useModerationAction } from '../../hooks/useModeration';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { api } from '../../services/api';
import type { DuplicateCandidate } from '../../services/apiTypes';
import { computeDistanceMeters, formatDistance } from '../../utils/distance';
import { ModeratedRestaurantRow } from './ModeratedRestaurantRow';
import { QueueCard } from './QueueCard';

export function DuplicateCandidateCard({
  candidate: { id, restaurant, duplicate },
}: {
  candidate: DuplicateCandidate;
}): ReactElement {
  const { t } = useTranslation('moderation');
  const navigation = useRootNavigation();
  const distance = formatDistance(computeDistanceMeters(restaurant, duplicate));

  const dismiss = useModerationAction({
    sendRequest: () => api.post('/moderation/duplicate-candidates/{id}/dismiss', { path: { id } }),
    successToast: { title: t('duplicate.dismissed') },
  });

  return (
    <QueueCard
      label={t('duplicate.label', { name: restaurant.name, otherName: duplicate.name })}
      pills={
        <StatusPill
          tone="primary"
          icon={faLocationDot}
          label={t('duplicate.distance', { distance })}
        />
      }
      dismissButton={
        <Button
          size="small"
          variant="secondary"
          label={t('duplicate.dismiss')}
          isLoading={dismiss.isPending}
          onPress={dismiss.perform}
        />
      }
      actionButton={
        <Button
          size="small"
          label={t('duplicate.review')}
          onPress={() =>
            navigation.navigate('MergePreview', {
              restaurantId: restaurant.id,
              duplicateId: duplicate.id,
            })
          }
        />
      }
    >
      <View>
        <ModeratedRestaurantRow restaurant={restaurant} />
        <Divider />
        <ModeratedRestaurantRow restaurant={duplicate} />
      </View>
    </QueueCard>
  );
}
