import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createOrUpdate } from '@/api/createOrUpdate';
import { hasErrorStatus } from '@/api/errors';
import { createExpense, fetchExpense, updateExpense } from '@/api/expenses';
import type { Expense } from '@/api/types';
import { useRecordMutation } from '@/api/useRecordMutation';
import { editResetOptions } from '@/components/form/editResetOptions';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRecordId } from '@/hooks/useRecordId';
import { useSubmit } from '@/hooks/useSubmit';
import { showSuccess } from '@/store/snackbar';
import { applyChangedFields } from '@/utils/changedFields';
import { SubmitError } from '@/utils/errorMessages';
import { formatMoney } from '@/utils/money';

import {
  expenseSchema,
  getExpenseValues,
  getNewExpenseValues,
  type ExpenseFields,
  type ExpenseValues,
  type LinkedBooking,
} from './expenseSchema';
import { getExpenseKey } from './queries';

export interface ExpenseFormOptions {
  /** The expense to edit. Without it, the form creates one. */
  expense?: Expense;
  /** The booking that a new expense is initially linked to. */
  booking?: LinkedBooking;
}

interface ExpenseFormState {
  form: UseFormReturn<ExpenseValues, unknown, ExpenseFields>;
  submit(): Promise<void>;
  /** Leaves the screen without asking about unsaved changes. */
  leaveForm(): void;
}

function getExpenseFields(expense: Expense): ExpenseFields {
  return expenseSchema.parse(getExpenseValues(expense));
}

export function useExpenseForm({ expense, booking }: ExpenseFormOptions): ExpenseFormState {
  const { t } = useTranslation();
  const newId = useRecordId();
  const form = useForm({
    resolver: zodResolver(expenseSchema),
    defaultValues: expense ? getExpenseValues(expense) : getNewExpenseValues(booking),
    values: expense && getExpenseValues(expense),
    resetOptions: editResetOptions,
  });
  const leaveForm = useDiscardGuard(form.formState);

  async function saveExpense(fields: ExpenseFields): Promise<Expense> {
    if (!expense) {
      return createOrUpdate(createExpense, updateExpense, newId, fields);
    }
    const latestFields = getExpenseFields(await fetchExpense(expense.id));
    return updateExpense(
      expense.id,
      applyChangedFields(getExpenseFields(expense), fields, latestFields),
    );
  }

  const { mutateAsync } = useRecordMutation('expense', saveExpense, getExpenseKey);

  const submit = useSubmit(form, async (fields) => {
    try {
      await mutateAsync(fields);
    } catch (error) {
      // If the expense itself is missing, its refetch replaces the form with the deleted state.
      throw fields.booking_id && hasErrorStatus(error, 404)
        ? new SubmitError(t('finance.expense.booking.deleted'), 'booking_id')
        : error;
    }
    const amount = formatMoney(fields.amount_cents);
    showSuccess(expense ? t('finance.expense.updated') : t('finance.expense.recorded', { amount }));
    leaveForm();
  });

  return { form, submit, leaveForm };
}
