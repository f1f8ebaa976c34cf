import { faPersonWalking } from '@fortawesome/free-solid-svg-icons/faPersonWalking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocation } from '../contexts/LocationContext';
import { useFormatters } from '../hooks/useFormatters';
import { useIsOffline } from '../hooks/useIsOffline';
import type { RangeM } from '../services/apiTypes';
import { computeWalkingMinutes, formatDistance } from '../utils/distance';
import { joinMetadata } from '../utils/joinMetadata';
import { RANGE_OPTIONS_M } from '../utils/rangeOptions';
import { Chip } from './Chip';
import { OptionSheet } from './Sheet/OptionSheet';
import { showToast } from './Toast/showToast';

/** Shows `rangeM`, and changes the app's search range. */
export function RangeChip({ rangeM }: { rangeM: RangeM }): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { formatWalkingTime } = useFormatters();
  const { setRangeM } = useLocation();
  const isOffline = useIsOffline();
  const [isOpen, setIsOpen] = useState(false);
  const label = joinMetadata(formatDistance(rangeM), formatWalkingTime(rangeM));

  const handleSelect = (value: RangeM) => {
    setRangeM(value);
    if (isOffline) {
      showToast({ type: 'info', title: t('offlineChange') });
    }
  };

  return (
    <>
      <Chip
        isSelected
        icon={faPersonWalking}
        label={label}
        aria-label={t('range.label', { value: label })}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('range.title')}
        options={RANGE_OPTIONS_M.map((value) => ({
          value,
          label: formatDistance(value),
          description: t('common:units.walkingMinutes', { count: computeWalkingMinutes(value) }),
        }))}
        selectedValue={rangeM}
        onSelect={handleSelect}
      />
    </>
  );
}
