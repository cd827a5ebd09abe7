import * as z from 'zod';

import type { Expense, ExpenseCategory } from '@/api/types';
import { getToday } from '@/utils/dates';
import { amountCents, optionalText } from '@/utils/fieldSchemas';
import { formatAmount } from '@/utils/money';

export const expenseCategories = [
  'fuel',
  'toll',
  'parking',
  'maintenance',
  'salary',
  'other',
] as const satisfies ExpenseCategory[];

export const expenseSchema = z
  .object({
    amount_cents: amountCents,
    category: z.enum(expenseCategories),
    spent_at: z.string(),
    description: z.string().trim(),
    booking_id: optionalText,
    booking_code: z.string(),
  })
  // `booking_code` only labels the booking field.
  .transform(({ booking_code, ...fields }) => fields);

export type ExpenseValues = z.input<typeof expenseSchema>;
export type ExpenseFields = z.output<typeof expenseSchema>;

export interface LinkedBooking {
  id: string;
  code: string;
}

export function getNewExpenseValues(booking?: LinkedBooking): ExpenseValues {
  return {
    amount_cents: '',
    category: 'fuel',
    spent_at: getToday(),
    description: '',
    booking_id: booking?.id ?? '',
    booking_code: booking?.code ?? '',
  };
}

export function getExpenseValues(expense: Expense): ExpenseValues {
  return {
    amount_cents: formatAmount(expense.amount_cents),
    category: expense.category,
    spent_at: expense.spent_at,
    description: expense.description,
    booking_id: expense.booking_id ?? '',
    booking_code: expense.booking_code ?? '',
  };
}
