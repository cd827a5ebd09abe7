import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips } from '@/components/FilterChips';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen, ScrollContent } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { paymentMethods } from '@/features/payments/paymentSchema';
import type { StackScreenProps } from '@/navigation/types';

import { formatMonthTitle } from './formatMonthTitle';
import { IndicatorBookings, IndicatorTransactions } from './indicator/IndicatorLists';
import { IndicatorTotal } from './indicator/IndicatorTotal';
import { useFinanceSummary } from './queries';

const transactionTypes = { received: 'payment', expenses: 'expense' } as const;

/** One indicator's total for a month, above the rows that add up to it. */
export function IndicatorScreen({
  navigation,
  route,
}: StackScreenProps<'Indicator'>): ReactElement {
  const { t } = useTranslation();
  const { indicator, month, method } = route.params;
  const summaryQuery = useFinanceSummary(month);
  const headerProps = {
    refetchHeader: summaryQuery.refetch,
    header: summaryQuery.data ? (
      <IndicatorTotal indicator={indicator} summary={summaryQuery.data} method={method} />
    ) : (
      <Skeleton shapes={['summary']} />
    ),
  };

  function renderContent(): ReactElement {
    // While the total loads, the list is mounted so that its request runs in parallel.
    if (!summaryQuery.data && !summaryQuery.isFetching) {
      return (
        <ScrollContent>
          <QueryFallback query={summaryQuery} skeleton={['summary', 'rows']} />
        </ScrollContent>
      );
    }
    if (indicator === 'receivable' || indicator === 'completedBookings') {
      return <IndicatorBookings indicator={indicator} month={month} {...headerProps} />;
    }
    const filter = { month, transaction_type: transactionTypes[indicator], method };
    // The key makes another method start at the top of its list.
    return <IndicatorTransactions key={method} filter={filter} {...headerProps} />;
  }

  return (
    <Screen
      title={t(`finance.indicators.${indicator}`)}
      subtitle={formatMonthTitle(month)}
      dataUpdatedAt={summaryQuery.dataUpdatedAt}
      toolbar={
        indicator === 'received' && (
          <FilterChips
            accessibilityLabel={t('payments.fields.method')}
            value={method}
            onChange={(newMethod) => navigation.setParams({ method: newMethod })}
            options={[
              { value: undefined, label: t('finance.transactions.all') },
              ...paymentMethods.map((value) => ({ value, label: t(`payments.methods.${value}`) })),
            ]}
          />
        )
      }
    >
      {renderContent()}
    </Screen>
  );
}
