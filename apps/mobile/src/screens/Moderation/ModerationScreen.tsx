import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faUserLock } from '@fortawesome/free-solid-svg-icons/faUserLock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { ModeratorGate } from '../../components/ModeratorGate';
import { RestaurantPicker } from '../../components/RestaurantPicker';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet/Sheet';
import { StackHeader } from '../../components/StackHeader';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { useModerationQueue } from '../../hooks/useModeration';
import type { RootScreenProps } from '../../navigation/types';
import type { RestaurantSummary } from '../../services/apiTypes';
import { QueueList } from './QueueList';
import { QueueSkeleton } from './QueueSkeleton';
import { SuspensionList } from './SuspensionList';
import { QUEUE_TABS, countOpenItems, type QueueTab } from './queueTabs';

export function ModerationScreen({ navigation }: RootScreenProps<'Moderation'>): ReactElement {
  const { t } = useTranslation('moderation');
  const { data: queue, error, isFetching, refetch } = useModerationQueue();
  const [selectedTab, setSelectedTab] = useState<QueueTab>('posts');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isSuspensionSheetOpen, setIsSuspensionSheetOpen] = useState(false);

  const tabs = QUEUE_TABS.map((tab) => {
    const label = t(`tabs.${tab}`);
    const itemCount = queue ? countOpenItems(queue, tab) : 0;
    return { value: tab, label: itemCount > 0 ? t('tabs.withCount', { label, itemCount }) : label };
  });

  function openCorrection(restaurant: RestaurantSummary) {
    setIsPickerOpen(false);
    navigation.navigate('CorrectRestaurant', { restaurantId: restaurant.id });
  }

  const actions = (
    <>
      <IconButton
        icon={faMagnifyingGlass}
        label={t('findRestaurant')}
        onPress={() => setIsPickerOpen(true)}
      />
      <IconButton
        icon={faUserLock}
        label={t('suspension.listTitle')}
        onPress={() => setIsSuspensionSheetOpen(true)}
      />
    </>
  );

  return (
    <ModeratorGate title={t('title')} error={error}>
      <Screen header={<StackHeader title={t('title')} actions={actions} />}>
        <UnderlineTabs tabs={tabs} selectedValue={selectedTab} onSelect={setSelectedTab} />
        {queue ? (
          <QueueList
            key={selectedTab}
            queue={queue}
            tab={selectedTab}
            isRefreshing={isFetching}
            onRefresh={refetch}
          />
        ) : error ? (
          <ErrorState error={error} onRetry={refetch} isRetrying={isFetching} />
        ) : (
          <QueueSkeleton />
        )}
        <RestaurantPicker
          isOpen={isPickerOpen}
          title={t('findRestaurant')}
          onSelect={openCorrection}
          onClose={() => setIsPickerOpen(false)}
        />
        <Sheet
          isOpen={isSuspensionSheetOpen}
          title={t('suspension.listTitle')}
          subtitle={t('suspension.listSubtitle')}
          onClose={() => setIsSuspensionSheetOpen(false)}
        >
          <SuspensionList />
        </Sheet>
      </Screen>
    </ModeratorGate>
  );
}
