import type { TFunction } from 'i18next';

const MILLISECONDS_PER_MINUTE = 60_000;
const MAX_RELATIVE_DAYS = 6;

/** Formats as 24-hour local time, such as "09:05". */
export function formatClockTime(time: Date): string {
  return [time.getHours(), time.getMinutes()]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
}

/** Formats as "3 Jan", adding the year when it differs from the year of now. */
export function formatShortDate(time: Date, now: Date, t: TFunction): string {
  const month = t('time.months', { returnObjects: true })[time.getMonth()];
  const year = time.getFullYear();
  return t(year === now.getFullYear() ? 'time.date' : 'time.dateWithYear', {
    day: time.getDate(),
    month,
    year,
  });
}

/** Formats as "5 min ago" within a week of now, and as a date after that. Hermes has no Intl.RelativeTimeFormat. */
export function formatRelativeTime(time: Date, now: Date, t: TFunction): string {
  const minutes = Math.floor((now.getTime() - time.getTime()) / MILLISECONDS_PER_MINUTE);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);

  if (minutes < 1) {
    return t('time.justNow');
  }
  if (hours < 1) {
    return t('time.minutesAgo', { count: minutes });
  }
  if (days < 1) {
    return t('time.hoursAgo', { count: hours });
  }
  return days <= MAX_RELATIVE_DAYS
    ? t('time.daysAgo', { count: days })
    : formatShortDate(time, now, t);
}
