import dayjs from 'dayjs';

// Both functions use the time zone of the process, so the sample company's today is the
// developer's today. playwright.config.ts sets that zone to the one of the tests' browser.

/** Returns the date, as `YYYY-MM-DD`, that is `dayOffset` days from today. */
export function getRelativeDate(dayOffset: number): string {
  return dayjs().add(dayOffset, 'day').format('YYYY-MM-DD');
}

/** Returns the UTC instant of the local `time` (`HH:mm` or `HH:mm:ss`) on `date` (`YYYY-MM-DD`). */
export function toInstant(date: string, time: string): string {
  return dayjs(`${date}T${time}`).toISOString();
}
