import { useTranslation } from 'react-i18next';

import { showToast } from '../components/Toast/showToast';
import { usePlatformServices } from '../contexts/PlatformServicesContext';

/** Returns a function that opens the system's share sheet, and shows a toast if that fails. */
export function useShareText(): (message: string) => void {
  const { t } = useTranslation('restaurant');
  const { share } = usePlatformServices();

  return (message) =>
    void share
      .shareText(message)
      .catch(() => showToast({ type: 'error', title: t('shareFailed') }));
}
