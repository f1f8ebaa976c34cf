import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { OptionSheet, type SheetOption } from '../../components/Sheet/OptionSheet';
import { Text } from '../../components/Text';
import type { Situation, WeatherCondition } from '../../services/apiTypes';
import { illustrations, weatherArtwork } from '../../theme/artwork';
import { formatClockTime } from '../../utils/time';

const WEATHER_CONDITIONS: readonly WeatherCondition[] = ['clear', 'rain', 'snow', 'cold', 'hot'];

interface WeatherChipProps {
  situation: Situation;
  override: WeatherCondition | undefined;
  onChange: (override: WeatherCondition | undefined) => void;
}

export function WeatherChip({ situation, override, onChange }: WeatherChipProps): ReactElement {
  const { t } = useTranslation('home');
  const [isOpen, setIsOpen] = useState(false);
  const { observedWeatherCondition: observed, temperatureC = 0 } = situation;
  const observedLabel =
    observed &&
    t('weather.withTemperature', {
      condition: t(`weather.conditions.${observed}`),
      temperature: Math.round(temperatureC),
    });
  const label = override
    ? t(`weather.conditions.${override}`)
    : (observedLabel ?? t('weather.unknown'));
  const condition = override ?? observed;

  const options: SheetOption<WeatherCondition | null>[] = [
    {
      value: null,
      label: t('weather.automatic'),
      description: observedLabel ?? t('weather.unavailable'),
      artwork: illustrations.location,
    },
    ...WEATHER_CONDITIONS.map((value) => ({
      value,
      label: t(`weather.conditions.${value}`),
      artwork: weatherArtwork[value],
    })),
  ];

  return (
    <>
      <Chip
        label={label}
        aria-label={t('weather.label', { value: label })}
        artwork={condition ? weatherArtwork[condition] : illustrations.unknownWeather}
        isSelected={override !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('weather.title')}
        subtitle={t('overrideDuration', { time: formatClockTime(new Date(situation.expiresAt)) })}
        options={options}
        selectedValue={override ?? null}
        onSelect={(value) => onChange(value ?? undefined)}
      >
        {situation.weatherAttribution ? (
          <Text variant="caption" color="secondaryText" align="center">
            {situation.weatherAttribution}
          </Text>
        ) : null}
      </OptionSheet>
    </>
  );
}
