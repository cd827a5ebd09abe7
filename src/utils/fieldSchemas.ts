import * as z from 'zod';

import { MAX_DISTANCE_KM, MAX_ODOMETER_KM, formatKilometres, parseKilometres } from './distance';
import { translateError, type ErrorKey } from './errorMessages';
import { MAX_AMOUNT_CENTS, parseAmount } from './money';

// These schemas turn typed text into API values, and catch simple mistakes before a request. Text
// lengths and the business rules are the server's: `setFormError` shows its answer at the field.

/** Defers the translation until validation, so that it follows the current language. */
export function withMessage(key: ErrorKey, params?: Record<string, unknown>): { error(): string } {
  return { error: () => translateError(key, params) };
}

export const requiredText = z.string().trim().min(1, withMessage('required'));

export const requiredChoice = z.string().min(1, withMessage('choice_required'));

export const optionalText = z
  .string()
  .trim()
  .transform((text) => text || null);

export const emailText = requiredText.pipe(z.email(withMessage('invalid_email')));

export const currentPassword = z.string().min(1, withMessage('required'));

export const newPassword = z
  .string()
  .min(8, withMessage('too_short', { min: 8 }))
  .max(128, withMessage('too_long', { max: 128 }));

/** An amount that may be zero, as cents. */
export const priceCents = z.string().transform((text, context) => {
  const parsedAmount = parseAmount(text);
  if ('error' in parsedAmount) {
    context.addIssue(translateError(parsedAmount.error, { max_cents: MAX_AMOUNT_CENTS }));
    return z.NEVER;
  }
  return parsedAmount.cents;
});

/** An amount above zero, as cents. */
export const amountCents = priceCents.pipe(z.number().positive(withMessage('amount_zero')));

function createKilometresSchema(
  maximum: number,
  invalidKey: ErrorKey,
): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') {
      return null;
    }
    const kilometres = parseKilometres(text);
    if (kilometres === null) {
      context.addIssue(translateError(invalidKey));
    } else if (kilometres > maximum) {
      context.addIssue(translateError('out_of_range', { min: 0, max: formatKilometres(maximum) }));
    }
    return kilometres;
  });
}

export const optionalOdometer = createKilometresSchema(MAX_ODOMETER_KM, 'odometer_invalid').refine(
  (kilometres) => kilometres === null || Number.isInteger(kilometres),
  withMessage('odometer_invalid'),
);

export const optionalDistance = createKilometresSchema(MAX_DISTANCE_KM, 'distance_invalid');
