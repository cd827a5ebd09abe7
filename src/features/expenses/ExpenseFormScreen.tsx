import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AmountCard } from '@/components/form/AmountCard';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { QueryScreen } from '@/components/QueryScreen';
import type { StackScreenProps } from '@/navigation/types';
import { formatMoney, parseCents } from '@/utils/money';

import { DeleteExpenseButton } from './DeleteExpenseButton';
import { expenseCategories } from './expenseSchema';
import { LinkedBookingField } from './LinkedBookingField';
import { useExpense } from './queries';
import { useExpenseForm, type ExpenseFormOptions } from './useExpenseForm';

export function ExpenseFormScreen({ route }: StackScreenProps<'ExpenseForm'>): ReactElement {
  const { expenseId, booking } = route.params ?? {};
  return expenseId ? <EditExpenseForm expenseId={expenseId} /> : <ExpenseForm booking={booking} />;
}

function EditExpenseForm({ expenseId }: { expenseId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useExpense(expenseId);
  return (
    <QueryScreen
      query={query}
      variant="form"
      title={t('finance.expense.edit')}
      skeleton={['card', 'tiles', 'card']}
    >
      {(expense) => <ExpenseForm expense={expense} />}
    </QueryScreen>
  );
}

function ExpenseForm({ expense, booking }: ExpenseFormOptions): ReactElement {
  const { t } = useTranslation();
  const { form, submit, leaveForm } = useExpenseForm({ expense, booking });
  const { control, formState } = form;
  const cents = parseCents(useWatch({ control, name: 'amount_cents' }));
  const submitKey = expense ? 'payments.saveAmount' : 'payments.recordAmount';

  return (
    <FormScreen
      title={t(expense ? 'finance.expense.edit' : 'finance.expense.record')}
      actions={expense && <DeleteExpenseButton expense={expense} onDeleted={leaveForm} />}
      formState={formState}
      submit={{
        label: cents ? t(submitKey, { amount: formatMoney(cents) }) : t('common.save'),
        onPress: submit,
      }}
    >
      <AmountCard
        autoFocus={!expense}
        control={control}
        name="amount_cents"
        label={t('finance.expense.fields.amount')}
      />
      <ChoiceField
        control={control}
        name="category"
        label={t('finance.expense.fields.category')}
        options={expenseCategories.map((value) => ({
          value,
          label: t(`finance.expense.categories.${value}`),
        }))}
      />
      <DateField
        isPastOnly
        control={control}
        name="spent_at"
        label={t('finance.expense.fields.date')}
      />
      <TextField
        isOptional
        control={control}
        name="description"
        label={t('finance.expense.fields.description')}
        placeholder={t('finance.expense.fields.descriptionPlaceholder')}
        icon="create-outline"
        onSubmitEditing={Keyboard.dismiss}
      />
      <LinkedBookingField control={control} />
    </FormScreen>
  );
}
