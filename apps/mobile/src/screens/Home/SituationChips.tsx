import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '../../components/ChipRow';
import { RangeChip } from '../../components/RangeChip';
import { showToast } from '../../components/Toast/showToast';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { RangeM, Situation } from '../../services/apiTypes';
import { TimeBandChip } from './TimeBandChip';
import type { Overrides } from './useHome';
import { WeatherChip } from './WeatherChip';

interface SituationChipsProps {
  rangeM: RangeM;
  situation: Situation;
  overrides: Overrides;
  onChangeOverrides: (changes: Overrides) => void;
}

export function SituationChips({
  rangeM,
  situation,
  overrides,
  onChangeOverrides,
}: SituationChipsProps): ReactElement {
  const { t } = useTranslation('home');
  const isOffline = useIsOffline();

  const handleChange = (changes: Overrides) => {
    onChangeOverrides(changes);
    if (isOffline) {
      showToast({ type: 'info', title: t('offlineChange') });
    }
  };

  return (
    <ChipRow>
      <RangeChip rangeM={rangeM} />
      <WeatherChip
        situation={situation}
        override={overrides.weatherCondition}
        onChange={(weatherCondition) => handleChange({ weatherCondition })}
      />
      <TimeBandChip
        situation={situation}
        override={overrides.timeBand}
        onChange={(timeBand) => handleChange({ timeBand })}
      />
    </ChipRow>
  );
}
