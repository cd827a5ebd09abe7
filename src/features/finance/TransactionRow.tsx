import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Transaction } from '@/api/types';
import { CaptionedAmount } from '@/components/CaptionedAmount';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { formatDate, getRelativeDayName } from '@/utils/dates';
import { joinDetails, joinLines } from '@/utils/text';

interface TransactionRowProps {
  transaction: Transaction;
}

/** Omits the year, which the screen shows with the month. */
function formatTransactionDay({ transaction_date: date }: Transaction): string {
  return getRelativeDayName(date) ?? formatDate(date, 'dayMonth');
}

function PaymentTransactionRow({ transaction }: TransactionRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, method } = transaction;
  return (
    <ListRow
      leading={<IconTile icon="arrow-down" tone="success" />}
      title={transaction.client_name ?? t('payments.payment')}
      subtitle={joinLines(
        joinDetails(formatTransactionDay(transaction), method && t(`payments.methods.${method}`)),
        transaction.batch_id && t('payments.batch.label'),
      )}
      trailing={
        <CaptionedAmount
          isSigned
          cents={transaction.amount_cents}
          color="success"
          caption={transaction.booking_code}
        />
      }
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
      subtitle={joinDetails(formatTransactionDay(transaction), description && categoryName)}
      trailing={
        <CaptionedAmount cents={-transaction.amount_cents} caption={transaction.booking_code} />
      }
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
