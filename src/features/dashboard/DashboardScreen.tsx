import type { ReactElement } from 'react';

import { QueryFallback } from '@/components/QueryFallback';
import { Screen, ScrollContent } from '@/components/Screen';
import { useAccount } from '@/features/auth/useAccount';
import { PendingPaymentNotices } from '@/features/payments/pending/PendingPaymentNotices';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/utils/dates';
import { capitalize } from '@/utils/text';

import { MonthCard } from './MonthCard';
import { useDashboard } from './queries';
import { Shortcuts } from './Shortcuts';
import { TodayBookings } from './TodayBookings';
import { UnpaidRow } from './UnpaidRow';

export function DashboardScreen(): ReactElement {
  const account = useAccount();
  const today = useToday();
  const query = useDashboard(today);
  const dashboard = query.data;

  return (
    <Screen
      variant="tab"
      title={account.company_name}
      subtitle={capitalize(formatDate(dashboard?.date ?? today, 'weekdayDayMonth'))}
      dataUpdatedAt={query.dataUpdatedAt}
    >
      <ScrollContent refetch={query.refetch}>
        <PendingPaymentNotices />
        {dashboard ? (
          <>
            <MonthCard dashboard={dashboard} />
            <Shortcuts />
            {dashboard.past_open_balance_cents > 0 && <UnpaidRow dashboard={dashboard} />}
            <TodayBookings dashboard={dashboard} isCurrent={dashboard.date === today} />
          </>
        ) : (
          <QueryFallback query={query} skeleton={['summary', 'tiles', 'rows']} />
        )}
      </ScrollContent>
    </Screen>
  );
}
