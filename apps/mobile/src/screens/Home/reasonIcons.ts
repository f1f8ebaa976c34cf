import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faCloudRain } from '@fortawesome/free-solid-svg-icons/faCloudRain';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { faSnowflake } from '@fortawesome/free-solid-svg-icons/faSnowflake';
import { faSun } from '@fortawesome/free-solid-svg-icons/faSun';
import { faTemperatureHigh } from '@fortawesome/free-solid-svg-icons/faTemperatureHigh';
import { faTemperatureLow } from '@fortawesome/free-solid-svg-icons/faTemperatureLow';

import type { Reason, WeatherCondition } from '../../services/apiTypes';

const WEATHER_ICONS: Record<WeatherCondition, IconDefinition> = {
  rain: faCloudRain,
  snow: faSnowflake,
  cold: faTemperatureLow,
  hot: faTemperatureHigh,
  clear: faSun,
};

export function getReasonIcon(reason: Reason | undefined, isOvernight: boolean): IconDefinition {
  if (!reason) {
    return faLocationDot;
  }
  if (reason.weatherCondition) {
    return WEATHER_ICONS[reason.weatherCondition];
  }
  return isOvernight || reason.timeBand === 'late' ? faMoon : faClock;
}
