import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { useLocation } from '../../contexts/LocationContext';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { illustrations } from '../../theme/artwork';

/** Gives the reason before the system's permission prompt. */
export function LocationRequest(): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useRootNavigation();
  const { selectDeviceLocation } = useLocation();

  return (
    <EmptyState
      artwork={illustrations.location}
      title={t('location.title')}
      message={t('location.message')}
      action={{ label: t('location.use'), onPress: () => void selectDeviceLocation() }}
      secondaryAction={{
        label: t('location.choose'),
        onPress: () => navigation.navigate('NeighbourhoodPicker'),
      }}
    />
  );
}
