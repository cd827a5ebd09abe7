import { getLanguage, type Language } from '@/i18n/language';

export const MAX_AMOUNT_CENTS = 999_999_999;
export const CURRENCY_SYMBOL = 'R$';

const decimalSeparators: Record<Language, string> = { en: '.', 'pt-BR': ',' };
const groupSeparators: Record<Language, string> = { en: ',', 'pt-BR': '.' };
const currencyPrefixes: Record<Language, string> = {
  en: CURRENCY_SYMBOL,
  'pt-BR': `${CURRENCY_SYMBOL}\u00a0`,
};

export function formatInteger(value: number, language = getLanguage()): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, groupSeparators[language]);
}

/** Formats non-negative `cents` without the currency symbol, as an amount field shows them. */
export function formatAmount(cents: number, language = getLanguage()): string {
  const fraction = String(cents % 100).padStart(2, '0');
  return formatInteger(Math.trunc(cents / 100), language) + decimalSeparators[language] + fraction;
}

export function formatMoney(cents: number, language = getLanguage()): string {
  const sign = cents < 0 ? '−' : '';
  return sign + currencyPrefixes[language] + formatAmount(Math.abs(cents), language);
}

export function sumCents(amounts: number[]): number {
  return amounts.reduce((sum, cents) => sum + cents, 0);
}

type AmountError =
  | 'required'
  | 'amount_invalid'
  | 'amount_negative'
  | 'amount_ambiguous'
  | 'amount_too_precise'
  | 'amount_too_large';

export type ParsedAmount = { cents: number } | { error: AmountError };

const UNGROUPED_AMOUNT = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED_AMOUNT = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/** Parses typed or pasted text to cents. Either separator may mark the decimals. */
export function parseAmount(input: string, language = getLanguage()): ParsedAmount {
  const text = input.replace(/R?\$/i, '').replace(/\s+/g, ' ').trim();
  if (text === '') {
    return { error: 'required' };
  }
  if (/^[-−]/.test(text)) {
    return { error: 'amount_negative' };
  }

  const groupedMatch = GROUPED_AMOUNT.exec(text);
  if (groupedMatch) {
    const [, integerPart = '', separator, fraction] = groupedMatch;
    // "1,250" in Portuguese is either 1250 or a mistyped 1,25.
    const isAmbiguous = separator === decimalSeparators[language] && UNGROUPED_AMOUNT.test(text);
    return isAmbiguous
      ? { error: 'amount_ambiguous' }
      : combineDigits(integerPart.replace(/\D/g, ''), fraction);
  }

  const ungroupedMatch = UNGROUPED_AMOUNT.exec(text);
  return ungroupedMatch && /\d/.test(text)
    ? combineDigits(ungroupedMatch[1] ?? '', ungroupedMatch[2])
    : { error: 'amount_invalid' };
}

function combineDigits(integerDigits: string, fractionDigits = ''): ParsedAmount {
  if (fractionDigits.length > 2) {
    return { error: 'amount_too_precise' };
  }
  const cents = Number(integerDigits + fractionDigits.padEnd(2, '0'));
  return cents > MAX_AMOUNT_CENTS ? { error: 'amount_too_large' } : { cents };
}

/** The cents in `input`, or null while it is not a valid amount. */
export function parseCents(input: string): number | null {
  const parsedAmount = parseAmount(input);
  return 'cents' in parsedAmount ? parsedAmount.cents : null;
}
