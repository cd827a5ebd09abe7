import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TransactionFilter } from '@/api/finance';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen, ScrollContent } from '@/components/Screen';
import { SectionHeader } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';

import { MonthlyChart } from './chart/MonthlyChart';
import { IndicatorCards } from './IndicatorCards';
import { LoadingFade } from './LoadingFade';
import { MonthSelector } from './MonthSelector';
import { NoTransactions } from './NoTransactions';
import { OpenBalancesLink } from './OpenBalancesLink';
import {
  useAdjacentMonthPrefetch,
  useFinanceSummary,
  useOpenBalances,
  useTransactions,
} from './queries';
import { ReceivedCard } from './ReceivedCard';
import { TransactionRow } from './TransactionRow';
import { useMonthSelection } from './useMonthSelection';

export function FinanceScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const selection = useMonthSelection();
  const [transactionType, setTransactionType] = useState<TransactionFilter['transaction_type']>();
  const filter = { month: selection.month, transaction_type: transactionType };
  const summaryQuery = useFinanceSummary(selection.month);
  const chartQuery = useFinanceSummary(selection.chartEndMonth);
  const transactionsQuery = useTransactions(filter, { keepsPreviousRows: true });
  const openBalancesQuery = useOpenBalances();
  useAdjacentMonthPrefetch(selection.month);
  const summary = summaryQuery.data;

  function refetchHeader(): Promise<unknown> {
    const queries = [summaryQuery, chartQuery, openBalancesQuery];
    // Both summary queries usually share one key, and then one request.
    return Promise.all(queries.map((query) => query.refetch({ cancelRefetch: false })));
  }

  return (
    <Screen
      variant="tab"
      title={t('common.tabs.Finance')}
      dataUpdatedAt={summaryQuery.dataUpdatedAt}
      toolbar={<MonthSelector {...selection} />}
      actions={
        <IconButton
          icon="add"
          variant="primary"
          accessibilityLabel={t('finance.expense.record')}
          onPress={() => navigation.navigate('ExpenseForm')}
        />
      }
    >
      {summary ? (
        <PagedList
          query={transactionsQuery}
          refetchHeader={refetchHeader}
          getKey={(transaction) => transaction.id}
          renderItem={(transaction) => (
            <LoadingFade isLoading={transactionsQuery.isPlaceholderData}>
              <TransactionRow transaction={transaction} />
            </LoadingFade>
          )}
          empty={
            <LoadingFade isLoading={transactionsQuery.isPlaceholderData}>
              <NoTransactions filter={filter} />
            </LoadingFade>
          }
          header={
            <>
              <LoadingFade isLoading={summaryQuery.isPlaceholderData}>
                <ReceivedCard summary={summary} />
                <IndicatorCards summary={summary} />
              </LoadingFade>
              <OpenBalancesLink
                totalCents={openBalancesQuery.data?.pages[0]?.total_open_balance_cents}
              />
              <MonthlyChart
                totals={(chartQuery.data ?? summary).monthly_totals}
                selectedMonth={selection.month}
                onSelectMonth={selection.selectChartMonth}
              />
              <SectionHeader title={t('finance.transactions.title')} />
              <SegmentedControl<TransactionFilter['transaction_type']>
                accessibilityLabel={t('finance.transactions.type')}
                value={transactionType}
                onChange={setTransactionType}
                options={[
                  { value: undefined, label: t('finance.transactions.all') },
                  { value: 'payment', label: t('payments.payments') },
                  { value: 'expense', label: t('finance.indicators.expenses') },
                ]}
              />
            </>
          }
        />
      ) : (
        <ScrollContent>
          <QueryFallback query={summaryQuery} skeleton={['summary', 'tiles', 'tiles', 'card']} />
        </ScrollContent>
      )}
    </Screen>
  );
}
