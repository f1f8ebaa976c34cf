import { faClone } from '@fortawesome/free-solid-svg-icons/faClone';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faStoreSlash } from '@fortawesome/free-solid-svg-icons/faStoreSlash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { FindDuplicateButton } from '../../components/FindDuplicateButton';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useModerationAction } from '../../hooks/useModeration';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { api } from '../../services/api';
import type { RestaurantReport } from '../../services/apiTypes';
import { ModeratedRestaurantRow } from './ModeratedRestaurantRow';
import { QueueCard } from './QueueCard';
import { ReporterComment } from './ReporterComment';

const PROBLEM_ICONS = { duplicate: faClone, closed: faStoreSlash, wrong_pin: faLocationDot };

export function RestaurantReportCard({ report }: { report: RestaurantReport }): ReactElement {
  const { t } = useTranslation('moderation');
  const { formatRelativeTime } = useFormatters();
  const { restaurant, duplicate, problem, comment } = report;

  const dismiss = useModerationAction({
    sendRequest: () =>
      api.post('/moderation/restaurant-reports/{id}/dismiss', { path: { id: report.id } }),
    successToast: { title: t('report.dismissed') },
  });

  return (
    <QueueCard
      label={t('report.label', { name: restaurant.name })}
      pills={
        <StatusPill
          tone="warning"
          icon={PROBLEM_ICONS[problem]}
          label={t(`report.problems.${problem}`)}
        />
      }
      caption={formatRelativeTime(report.createdAt)}
      dismissButton={
        <Button
          size="small"
          variant="secondary"
          label={t('dismiss')}
          isLoading={dismiss.isPending}
          onPress={dismiss.perform}
        />
      }
      actionButton={<ResolveReportButton report={report} />}
    >
      <ModeratedRestaurantRow restaurant={restaurant} />
      {duplicate && (
        <View>
          <Text variant="captionBold" color="secondaryText">
            {t('report.sameAs')}
          </Text>
          <ModeratedRestaurantRow restaurant={duplicate} />
        </View>
      )}
      {comment ? <ReporterComment text={comment} /> : null}
    </QueueCard>
  );
}

function ResolveReportButton({
  report: { restaurant, duplicate, problem },
}: {
  report: RestaurantReport;
}) {
  const { t } = useTranslation('moderation');
  const navigation = useRootNavigation();

  const markClosed = useModerationAction({
    sendRequest: () =>
      api.patch('/moderation/restaurants/{id}', {
        path: { id: restaurant.id },
        body: { isClosed: true },
      }),
    confirmation: {
      title: t('report.closeTitle', { name: restaurant.name }),
      message: t('report.closeMessage'),
      confirmLabel: t('report.markClosed'),
    },
    successToast: { title: t('report.closed') },
  });

  if (problem === 'closed') {
    return (
      <Button
        size="small"
        label={t('report.markClosed')}
        isLoading={markClosed.isPending}
        onPress={markClosed.perform}
      />
    );
  }
  if (problem === 'wrong_pin') {
    return (
      <Button
        size="small"
        label={t('report.movePin')}
        onPress={() => navigation.navigate('CorrectRestaurant', { restaurantId: restaurant.id })}
      />
    );
  }
  if (!duplicate) {
    return <FindDuplicateButton restaurant={restaurant} />;
  }
  const [survivor, merged] =
    restaurant.rankerCount > duplicate.rankerCount
      ? [restaurant, duplicate]
      : [duplicate, restaurant];
  return (
    <Button
      size="small"
      label={t('duplicate.review')}
      onPress={() =>
        navigation.navigate('MergePreview', { restaurantId: survivor.id, duplicateId: merged.id })
      }
    />
  );
}
