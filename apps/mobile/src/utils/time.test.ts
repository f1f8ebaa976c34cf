import { i18n } from '../locales/i18n';
import { formatClockTime, formatRelativeTime } from './time';

describe('formatClockTime', () => {
  it('pads hours and minutes to two digits', () => {
    expect(formatClockTime(new Date('2026-03-20T09:05'))).toBe('09:05');
  });
});

describe('formatRelativeTime', () => {
  const now = new Date('2026-06-20T12:00');

  it.each([
    ['2026-06-20T12:02', 'en', 'Just now'],
    ['2026-06-20T11:01', 'en', '59 min ago'],
    ['2026-06-20T11:00', 'en', '1 hour ago'],
    ['2026-06-14T12:00', 'en', '6 days ago'],
    ['2026-06-13T12:00', 'en', '13 Jun'],
    ['2025-12-31T12:00', 'en', '31 Dec 2025'],
    ['2026-06-20T09:00', 'ko', '3시간 전'],
    ['2025-12-31T12:00', 'ko', '2025년 12월 31일'],
  ])('formats %s in %s as %s', (time, language, expected) => {
    expect(formatRelativeTime(new Date(time), now, i18n.getFixedT(language))).toBe(expected);
  });
});
