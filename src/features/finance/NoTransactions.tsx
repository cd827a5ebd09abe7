import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TransactionFilter } from '@/api/finance';
import { EmptyState } from '@/components/EmptyState';
import { formatDate } from '@/utils/dates';

const variants = {
  payment: { textKey: 'received', icon: 'wallet-outline', tone: 'success' },
  expense: { textKey: 'expenses', icon: 'receipt-outline', tone: 'warning' },
  all: { textKey: 'transactions', icon: 'swap-vertical-outline', tone: 'accent' },
} as const;

/** The empty state of a list of transactions, with its create button. */
export function NoTransactions({ filter }: { filter: TransactionFilter }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { textKey, icon, tone } = variants[filter.transaction_type ?? 'all'];
  const isPayments = filter.transaction_type === 'payment';
  return (
    <EmptyState
      icon={icon}
      tone={tone}
      title={t(`finance.empty.${textKey}.title`)}
      message={t(`finance.empty.${textKey}.message`, { month: formatDate(filter.month, 'month') })}
      action={{
        icon: 'add',
        label: t(isPayments ? 'payments.record' : 'finance.expense.record'),
        onPress: () =>
          isPayments
            ? navigation.navigate('OpenBookingPicker')
            : navigation.navigate('ExpenseForm'),
      }}
    />
  );
}
