import { getLanguage } from '@/i18n/language';

export const MAX_ODOMETER_KM = 9_999_999;
export const MAX_DISTANCE_KM = 99_999.9;

const KILOMETRES = /^(\d+|[1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:[.,](\d)0?)?\s*(?:km)?$/i;

/**
 * Parses kilometres with at most one decimal. A separator before three digits groups thousands in
 * either language, so `12.085` and `12,085` are both 12085. Returns null for other text.
 */
export function parseKilometres(input: string): number | null {
  const match = KILOMETRES.exec(input.trim());
  if (!match) {
    return null;
  }
  const [, integerPart = '', , tenths = '0'] = match;
  return Number(`${integerPart.replace(/\D/g, '')}.${tenths}`);
}

/** Formats kilometres without the unit, as a field shows them. */
export function formatKilometres(kilometres: number): string {
  return kilometres.toLocaleString(getLanguage(), { maximumFractionDigits: 1 });
}

export function formatOptionalKilometres(kilometres: number | null | undefined): string {
  return typeof kilometres === 'number' ? formatKilometres(kilometres) : '';
}

export function formatDistance(kilometres: number): string {
  return `${formatKilometres(kilometres)} km`;
}

/** Previews the distance between two readings: a dash until both are present and in order. */
export function formatDistanceBetween(startKm: number | null, endKm: number | null): string {
  return startKm === null || endKm === null || endKm < startKm
    ? '—'
    : formatDistance(endKm - startKm);
}
