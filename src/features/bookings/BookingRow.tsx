import type { ReactElement } from 'react';

import type { Booking } from '@/api/types';
import { Amount } from '@/components/Amount';
import { Avatar } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { formatDayAndTime } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

interface BookingRowProps {
  booking: Booking;
  /** The figure of the booking that this list is about: its balance due or its price. */
  cents: number;
  onPress(): void;
}

export function BookingRow({ booking, cents, onPress }: BookingRowProps): ReactElement {
  return (
    <ListRow
      leading={<Avatar name={booking.client_name} />}
      title={booking.client_name}
      subtitle={joinDetails(booking.code, formatDayAndTime(booking.pickup_at))}
      trailing={<Amount cents={cents} />}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
