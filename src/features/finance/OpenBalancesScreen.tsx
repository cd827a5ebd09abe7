import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OpenBalancePage } from '@/api/finance';
import type { OpenBalance } from '@/api/types';
import { CaptionedAmount } from '@/components/CaptionedAmount';
import { Avatar } from '@/components/IconTile';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen, ScrollContent } from '@/components/Screen';
import { NoSearchResults, SearchField } from '@/components/SearchField';
import { SegmentBar } from '@/components/SegmentBar';
import { SummaryCard, SummaryFigure } from '@/components/SummaryCard';
import { NoBookings } from '@/features/bookings/NoBookings';
import { useSearch } from '@/hooks/useSearch';

import { describeOpenBalance, hasPastTrips } from './describeOpenBalance';
import { useOpenBalances } from './queries';

function TotalsCard({ totals }: { totals: OpenBalancePage }): ReactElement {
  const { t } = useTranslation();
  const parts = [
    { name: 'past', value: totals.past_open_balance_cents, color: 'summaryAmber' },
    { name: 'upcoming', value: totals.upcoming_open_balance_cents, color: 'summaryBlue' },
  ] as const;
  return (
    <SummaryCard
      testID="open-balances-total"
      label={t('finance.openBalances.total')}
      cents={totals.total_open_balance_cents}
    >
      <SegmentBar trackColor="summaryTrack" segments={[...parts]} />
      <Row gap="md" align="flex-start">
        {parts.map(({ name, value, color }) => (
          <SummaryFigure
            key={name}
            testID={`open-balances-${name}`}
            label={t(`finance.openBalances.${name}`)}
            cents={value}
            legendColor={color}
          />
        ))}
      </Row>
    </SummaryCard>
  );
}

function OpenBalanceRow({ balance }: { balance: OpenBalance }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={
        <Avatar name={balance.client_name} tone={hasPastTrips(balance) ? 'warning' : 'accent'} />
      }
      title={balance.client_name}
      subtitle={describeOpenBalance(balance)}
      trailing={
        <CaptionedAmount
          cents={balance.open_balance_cents}
          caption={t('bookings.count', { count: balance.open_booking_count })}
        />
      }
      hasChevron={false}
      onPress={() => navigation.navigate('ClientDetail', { clientId: balance.client_id })}
    />
  );
}

export function OpenBalancesScreen(): ReactElement {
  const { t } = useTranslation();
  const search = useSearch();
  const listQuery = useOpenBalances(search.term);
  // The unfiltered query keeps the totals and the search field on screen when a search fails.
  const totalsQuery = useOpenBalances();
  const totals = totalsQuery.data?.pages[0];

  return (
    <Screen
      title={t('finance.openBalances.title')}
      subtitle={t('finance.openBalances.allMonths')}
      dataUpdatedAt={totalsQuery.dataUpdatedAt}
    >
      {totals ? (
        <PagedList
          query={listQuery}
          refetchHeader={() => totalsQuery.refetch({ cancelRefetch: false })}
          getKey={(balance) => balance.client_id}
          getGroupTitle={(balance) =>
            t(`finance.openBalances.${hasPastTrips(balance) ? 'pastGroup' : 'upcomingGroup'}`)
          }
          renderItem={(balance) => <OpenBalanceRow balance={balance} />}
          header={
            <>
              <TotalsCard totals={totals} />
              <SearchField label={t('clients.search')} search={search} />
            </>
          }
          empty={
            search.term ? (
              <NoSearchResults search={search} />
            ) : (
              <NoBookings
                title={t('finance.openBalances.emptyTitle')}
                message={t('finance.openBalances.emptyMessage')}
              />
            )
          }
        />
      ) : (
        <ScrollContent>
          <QueryFallback query={totalsQuery} skeleton={['summary', 'rows']} />
        </ScrollContent>
      )}
    </Screen>
  );
}
