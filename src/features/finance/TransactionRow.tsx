import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Transaction } from '@/api/types';
import { Amount } from '@/components/Amount';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { formatDay } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

interface TransactionRowProps {
  transaction: Transaction;
}

function PaymentTransactionRow({ transaction }: TransactionRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, method } = transaction;
  return (
    <ListRow
      leading={<IconTile icon="arrow-down" tone="success" />}
      title={transaction.client_name ?? t('payments.payment')}
      subtitle={joinDetails(
        formatDay(transaction.transaction_date),
        method && t(`payments.methods.${method}`),
        transaction.booking_code,
        transaction.batch_id && t('payments.batch.label'),
      )}
      trailing={<Amount isSigned cents={transaction.amount_cents} color="success" />}
      hasChevron={false}
      onPress={() => navigation.navigate('PaymentDetail', { paymentId: id })}
    />
  );
}

function ExpenseTransactionRow({ transaction }: TransactionRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, category, description } = transaction;
  const categoryName = t(`finance.expense.categories.${category ?? 'other'}`);
  return (
    <ListRow
      leading={<IconTile icon="arrow-up" tone="neutral" />}
      title={description ?? categoryName}
      subtitle={joinDetails(
        formatDay(transaction.transaction_date),
        description && categoryName,
        transaction.booking_code,
      )}
      trailing={<Amount cents={-transaction.amount_cents} />}
      hasChevron={false}
      onPress={() => navigation.navigate('ExpenseForm', { expenseId: id })}
    />
  );
}

export function TransactionRow({ transaction }: TransactionRowProps): ReactElement {
  return transaction.transaction_type === 'payment' ? (
    <PaymentTransactionRow transaction={transaction} />
  ) : (
    <ExpenseTransactionRow transaction={transaction} />
  );
}
