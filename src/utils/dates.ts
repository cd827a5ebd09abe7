import dayjs, { type ConfigType } from 'dayjs';
import 'dayjs/locale/pt-br';
import { getCalendars } from 'expo-localization';
import { t } from 'i18next';

import type { common } from '@/i18n/en/common';
import { getLanguage } from '@/i18n/language';

// A calendar date is `YYYY-MM-DD` and a month is `YYYY-MM`. dayjs parses both as local midnight, so
// neither passes through a time zone conversion. An instant is an ISO 8601 string in UTC.

export interface DateRange {
  start_date: string;
  end_date: string;
}

export function getTimeZone(): string | undefined {
  return getCalendars()[0].timeZone ?? undefined;
}

export function toCalendarDate(value: ConfigType): string {
  return dayjs(value).format('YYYY-MM-DD');
}

export function toMonth(value: ConfigType): string {
  return dayjs(value).format('YYYY-MM');
}

export function getToday(): string {
  return toCalendarDate(Date.now());
}

export function addMonths(month: string, monthCount: number): string {
  return toMonth(dayjs(month).add(monthCount, 'month'));
}

/** Sunday to Saturday. */
export function getWeekRange(date: string): DateRange {
  return {
    start_date: toCalendarDate(dayjs(date).day(0)),
    end_date: toCalendarDate(dayjs(date).day(6)),
  };
}

export function getMonthRange(dateOrMonth: string): DateRange {
  return {
    start_date: toCalendarDate(dayjs(dateOrMonth).startOf('month')),
    end_date: toCalendarDate(dayjs(dateOrMonth).endOf('month')),
  };
}

export function formatDate(value: ConfigType, format: keyof typeof common.dateFormats): string {
  return dayjs(value)
    .locale(getLanguage().toLowerCase())
    .format(t(`common.dateFormats.${format}`));
}

export function formatTime(value: ConfigType): string {
  return dayjs(value).format('HH:mm');
}

/** "9 Jan", with the year when it is not the current one. */
export function formatShortDate(value: ConfigType): string {
  return formatDate(value, dayjs().isSame(value, 'year') ? 'dayMonth' : 'dayMonthYear');
}

/** "Yesterday", "Today" or "Tomorrow"; null for any other day. */
export function getRelativeDayName(value: ConfigType): string | null {
  const today = dayjs();
  if (today.isSame(value, 'day')) {
    return t('common.today');
  }
  if (today.add(1, 'day').isSame(value, 'day')) {
    return t('common.tomorrow');
  }
  return today.subtract(1, 'day').isSame(value, 'day') ? t('common.yesterday') : null;
}

/** "Today" or "9 Jan". */
export function formatDay(value: ConfigType): string {
  return getRelativeDayName(value) ?? formatShortDate(value);
}

/** "Today, 14:15" or "9 Jan, 14:15". */
export function formatDayAndTime(instant: ConfigType): string {
  return `${formatDay(instant)}, ${formatTime(instant)}`;
}

/** "Today · Mon 11 Jan" or "Fri 15 Jan", as the heading of a day in a list. */
export function formatDayHeading(value: ConfigType): string {
  const date = `${formatDate(value, 'weekday')} ${formatShortDate(value)}`;
  const relativeDayName = getRelativeDayName(value);
  return relativeDayName ? `${relativeDayName} · ${date}` : date;
}
