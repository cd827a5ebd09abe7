import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/api/types';
import { CaptionedAmount } from '@/components/CaptionedAmount';
import { RowGroup } from '@/components/Card';
import { Avatar } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { formatDayAndTime } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

/** The booking that a payment is being recorded for. */
export function PaymentBookingCard({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={booking.client_name} />}
        title={booking.client_name}
        subtitle={joinDetails(booking.code, formatDayAndTime(booking.pickup_at))}
        trailing={
          <CaptionedAmount cents={booking.balance_due_cents} caption={t('payments.balance')} />
        }
      />
    </RowGroup>
  );
}
