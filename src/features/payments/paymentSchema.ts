import * as z from 'zod';

import type { Payment, PaymentMethod } from '@/api/types';
import { usePreferencesStore } from '@/store/preferences';
import { getToday } from '@/utils/dates';
import { amountCents, optionalText } from '@/utils/fieldSchemas';
import { formatAmount } from '@/utils/money';

export const paymentMethods = [
  'pix',
  'cash',
  'card',
  'transfer',
  'other',
] as const satisfies PaymentMethod[];

export const paymentSchema = z.object({
  amount_cents: amountCents,
  method: z.enum(paymentMethods),
  paid_at: z.string(),
  note: optionalText,
});

export type PaymentValues = z.input<typeof paymentSchema>;
export type PaymentFields = z.output<typeof paymentSchema>;

export function getNewPaymentValues(cents: number): PaymentValues {
  return {
    amount_cents: formatAmount(cents),
    method: usePreferencesStore.getState().lastPaymentMethod,
    paid_at: getToday(),
    note: '',
  };
}

export function getPaymentValues(payment: Payment): PaymentValues {
  return {
    amount_cents: formatAmount(payment.amount_cents),
    method: payment.method,
    paid_at: payment.paid_at,
    note: payment.note ?? '',
  };
}
