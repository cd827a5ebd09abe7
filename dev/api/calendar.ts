export const TIME_ZONE = 'America/Sao_Paulo';
// São Paulo has no daylight saving time.
const UTC_OFFSET = '-03:00';
const DAY_MS = 24 * 60 * 60 * 1000;

const dateFormat = new Intl.DateTimeFormat('sv-SE', { timeZone: TIME_ZONE });

/** Returns the date in São Paulo, as `YYYY-MM-DD`, that is `dayOffset` days from today. */
export function getRelativeDate(dayOffset: number): string {
  return dateFormat.format(Date.now() + dayOffset * DAY_MS);
}

/** Returns the UTC instant of `time` (`HH:mm`) on `date` (`YYYY-MM-DD`) in São Paulo. */
export function toInstant(date: string, time: string): string {
  return new Date(`${date}T${time}${UTC_OFFSET}`).toISOString();
}
