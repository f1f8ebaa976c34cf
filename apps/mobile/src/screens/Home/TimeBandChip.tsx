import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { OptionSheet, type SheetOption } from '../../components/Sheet/OptionSheet';
import type { Situation, TimeBand } from '../../services/apiTypes';
import { illustrations, timeBandArtwork } from '../../theme/artwork';
import { formatClockTime } from '../../utils/time';

/** A planned morning means breakfast, so its hours leave out 02:00 to 05:00. */
const TIME_BAND_HOURS: readonly (readonly [TimeBand, string])[] = [
  ['morning', '05:00–11:00'],
  ['lunch', '11:00–14:00'],
  ['afternoon', '14:00–17:00'],
  ['dinner', '17:00–21:00'],
  ['late', '21:00–02:00'],
];

interface TimeBandChipProps {
  situation: Situation;
  override: TimeBand | undefined;
  onChange: (override: TimeBand | undefined) => void;
}

export function TimeBandChip({ situation, override, onChange }: TimeBandChipProps): ReactElement {
  const { t } = useTranslation('home');
  const [isOpen, setIsOpen] = useState(false);
  const timeBand = override ?? situation.timeBand;
  const isOvernight = situation.isOvernight && override === undefined;
  const label = isOvernight ? t('timeBand.overnight') : t(`timeBand.bands.${timeBand}`);

  const options: SheetOption<TimeBand | null>[] = [
    {
      value: null,
      label: t('timeBand.now'),
      description: formatClockTime(new Date(situation.time)),
      artwork: illustrations.waiting,
    },
    ...TIME_BAND_HOURS.map(([value, hours]) => ({
      value,
      label: t(`timeBand.bands.${value}`),
      description: hours,
      artwork: timeBandArtwork[value],
    })),
  ];

  return (
    <>
      <Chip
        label={label}
        aria-label={t('timeBand.label', { value: label })}
        artwork={timeBandArtwork[isOvernight ? 'late' : timeBand]}
        isSelected={override !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('timeBand.title')}
        subtitle={t('overrideDuration', { time: formatClockTime(new Date(situation.expiresAt)) })}
        options={options}
        selectedValue={override ?? null}
        onSelect={(value) => onChange(value ?? undefined)}
      />
    </>
  );
}
