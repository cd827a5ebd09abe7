import { t } from 'i18next';

import { getLanguage } from '@/i18n/language';

export const SECTION_COUNT = 2;

const CENTS_PER_REAL = 100;
const MIN_SECTION_CENTS = 10 * CENTS_PER_REAL;
const ROUND_FACTORS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];

export interface Axis {
  maxCents: number;
  /** One label per grid line, from zero upwards. */
  labels: string[];
}

function formatAxisLabel(cents: number): string {
  const reais = cents / CENTS_PER_REAL;
  const language = getLanguage();
  if (reais >= 1e6) {
    return t('finance.chart.millions', { value: (reais / 1e6).toLocaleString(language) });
  }
  if (reais >= 1e3) {
    return t('finance.chart.thousands', { value: (reais / 1e3).toLocaleString(language) });
  }
  return String(reais);
}

/** The shortest axis with round grid lines that contains every value of `amountsCents`. */
export function createAxis(amountsCents: number[]): Axis {
  const requiredCents = Math.max(MIN_SECTION_CENTS, Math.max(...amountsCents) / SECTION_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(requiredCents));
  const factor = ROUND_FACTORS.find((candidate) => candidate * magnitude >= requiredCents) ?? 10;
  const sectionCents = factor * magnitude;
  return {
    maxCents: sectionCents * SECTION_COUNT,
    labels: Array.from({ length: SECTION_COUNT + 1 }, (_, index) =>
      formatAxisLabel(index * sectionCents),
    ),
  };
}
