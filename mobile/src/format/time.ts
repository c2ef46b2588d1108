import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { t } from 'i18next';

type DateInput = Date | string;

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export function formatTime(value: DateInput): string {
  const date = new Date(value);
  const time = `${date.getHours() % 12 || 12}:${String(date.getMinutes()).padStart(2, '0')}`;
  return t(date.getHours() < 12 ? 'common.time.am' : 'common.time.pm', { time });
}

/** Month names come from the translations, since date-fns has no Levantine ones. */
function formatDayAndMonth(date: Date): string {
  return `${date.getDate()} ${t('common.time.months', { returnObjects: true })[date.getMonth()]}`;
}

export function formatDateWithYear(value: DateInput): string {
  const date = new Date(value);
  return `${formatDayAndMonth(date)} ${date.getFullYear()}`;
}

/** Leaves out the current year. */
export function formatDate(value: DateInput, now = new Date()): string {
  const date = new Date(value);
  return date.getFullYear() === now.getFullYear() ? formatDayAndMonth(date) : formatDateWithYear(date);
}

/** Like formatDate, with words for yesterday, today and tomorrow. */
export function formatDay(value: DateInput, now = new Date()): string {
  const dayOffset = differenceInCalendarDays(value, now);
  if (dayOffset === 0) return t('common.time.today');
  if (dayOffset === -1) return t('common.time.yesterday');
  if (dayOffset === 1) return t('common.time.tomorrow');
  return formatDate(value, now);
}

export function formatDateTime(value: DateInput, now = new Date()): string {
  return t('common.time.dayAndTime', { day: formatDay(value, now), time: formatTime(value) });
}

/** The time alone for today, and with its day otherwise. */
export function formatShortDateTime(value: DateInput, now = new Date()): string {
  return differenceInCalendarDays(value, now) === 0 ? formatTime(value) : formatDateTime(value, now);
}

/** In Arabic the result follows a preposition, as in خلال ساعتين. */
export function formatDuration(totalMinutes: number): string {
  if (totalMinutes < MINUTES_PER_HOUR) return t('common.time.minutes', { count: totalMinutes });
  if (totalMinutes % MINUTES_PER_DAY === 0)
    return t('common.time.days', { count: totalMinutes / MINUTES_PER_DAY });
  const hours = t('common.time.hours', { count: Math.floor(totalMinutes / MINUTES_PER_HOUR) });
  const minuteCount = totalMinutes % MINUTES_PER_HOUR;
  if (minuteCount === 0) return hours;
  return t('common.time.hoursAndMinutes', { hours, minutes: formatDuration(minuteCount) });
}

/** Rounds down to whole hours from one hour on. */
export function formatApproximateDuration(totalMinutes: number): string {
  const isUnderAnHour = totalMinutes < MINUTES_PER_HOUR;
  return formatDuration(isUnderAnHour ? totalMinutes : totalMinutes - (totalMinutes % MINUTES_PER_HOUR));
}

export function formatTimeAgo(value: DateInput, now = new Date()): string {
  const minuteCount = differenceInMinutes(now, value);
  if (minuteCount < 1) return t('common.time.justNow');
  if (minuteCount >= MINUTES_PER_DAY) return formatDay(value, now);
  return t('common.time.ago', { duration: formatApproximateDuration(minuteCount) });
}
