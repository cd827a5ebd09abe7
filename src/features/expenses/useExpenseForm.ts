import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorStatus } from '@/api/errors';
import { createExpense, updateExpense } from '@/api/expenses';
import type { Expense } from '@/api/types';
import { useRecordMutation } from '@/api/useRecordMutation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRecordId } from '@/hooks/useRecordId';
import { useSubmit } from '@/hooks/useSubmit';
import { showSuccess } from '@/store/snackbar';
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
  closeForm(): void;
}

export function useExpenseForm({ expense, booking }: ExpenseFormOptions): ExpenseFormState {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const newId = useRecordId();
  const form = useForm({
    resolver: zodResolver(expenseSchema),
    defaultValues: expense ? getExpenseValues(expense) : getNewExpenseValues(booking),
    // The form opens on a cached expense. A newer one replaces the fields that are not dirty.
    values: expense && getExpenseValues(expense),
    resetOptions: { keepDirtyValues: true },
  });
  const allowExit = useDiscardGuard(form.formState.isDirty);
  const { mutateAsync: saveExpense } = useRecordMutation(
    'expense',
    (fields: ExpenseFields) =>
      expense ? updateExpense(expense.id, fields) : createExpense({ id: newId, ...fields }),
    getExpenseKey,
  );

  function closeForm(): void {
    allowExit();
    navigation.goBack();
  }

  const submit = useSubmit(form, async (fields) => {
    try {
      await saveExpense(fields);
    } catch (error) {
      // If the expense itself is missing, its refetch replaces the form with the deleted state.
      if (fields.booking_id && hasErrorStatus(error, 404)) {
        form.setError('booking_id', { message: t('finance.expense.booking.deleted') });
        return;
      }
      throw error;
    }
    const amount = formatMoney(fields.amount_cents);
    showSuccess(expense ? t('finance.expense.updated') : t('finance.expense.recorded', { amount }));
    closeForm();
  });

  return { form, submit, closeForm };
}
