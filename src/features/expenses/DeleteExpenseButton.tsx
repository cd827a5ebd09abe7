import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteExpense } from '@/api/expenses';
import type { Expense } from '@/api/types';
import { useRecordMutation } from '@/api/useRecordMutation';
import { IconButton } from '@/components/IconButton';
import { requestConfirmation } from '@/store/confirmation';
import { useIsOnline } from '@/store/connectivity';
import { showSuccess } from '@/store/snackbar';
import { formatDate } from '@/utils/dates';
import { showError } from '@/utils/errorMessages';
import { formatMoney } from '@/utils/money';

interface DeleteExpenseButtonProps {
  expense: Expense;
  onDeleted(): void;
}

export function DeleteExpenseButton({
  expense,
  onDeleted,
}: DeleteExpenseButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const deletion = useRecordMutation('expense', deleteExpense);

  async function deleteAfterConfirmation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('finance.expense.deletion.title'),
      message: t('finance.expense.deletion.message', {
        amount: formatMoney(expense.amount_cents),
        month: formatDate(expense.spent_at, 'monthYear'),
      }),
      confirmLabel: t('finance.expense.deletion.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletion.mutateAsync(expense.id);
      showSuccess(t('finance.expense.deletion.success'));
      onDeleted();
    }
  }

  return (
    <IconButton
      icon="trash-outline"
      accessibilityLabel={t('finance.expense.deletion.action')}
      disabled={!isOnline || deletion.isPending}
      onPress={() => deleteAfterConfirmation().catch(showError)}
    />
  );
}
