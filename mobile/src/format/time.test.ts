import { changeLanguage } from 'i18next';

import { formatDate, formatDateTime, formatDuration, formatTime, formatTimeAgo } from './time';

const NOW = new Date('2027-01-10T16:35:00+02:00');

beforeEach(() => changeLanguage('ar'));

test.each([
  ['2027-01-10T16:35:00+02:00', '4:35 م'],
  ['2027-01-10T00:05:00+02:00', '12:05 ص'],
  ['2027-01-10T12:00:00+02:00', '12:00 م'],
])('formatTime shows %s on a 12-hour clock', (time, expected) => {
  expect(formatTime(time)).toBe(expected);
});

test('formatDate uses Levantine month names', () => {
  expect(formatDate('2027-02-04T12:00:00Z', NOW)).toBe('4 شباط');
});

test('formatDate adds a year other than the current one', () => {
  expect(formatDate('2026-12-04T12:00:00Z', NOW)).toBe('4 كانون الأول 2026');
});

test('formatDateTime names yesterday', () => {
  expect(formatDateTime('2027-01-09T23:59:00+02:00', NOW)).toBe('أمس، 11:59 م');
});

test.each([
  [5, '5 دقائق'],
  [45, '45 دقيقة'],
  [60, 'ساعة'],
  [120, 'ساعتين'],
  [150, 'ساعتين و30 دقيقة'],
  [2880, 'يومين'],
])('formatDuration picks the Arabic plural form for %d minutes', (minuteCount, expected) => {
  expect(formatDuration(minuteCount)).toBe(expected);
});

test("formatTimeAgo says now for a time ahead of the phone's clock", () => {
  expect(formatTimeAgo('2027-01-10T16:40:00+02:00', NOW)).toBe('الآن');
});
