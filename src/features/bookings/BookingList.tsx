import type { ReactElement } from 'react';

import type { Booking, DriverBooking } from '@/api/types';
import { PagedList, type PagedListProps } from '@/components/PagedList';
import { formatDayHeading } from '@/utils/dates';

/** Booking cards, grouped by the day of their pickup. */
export function BookingList<Item extends Booking | DriverBooking>(
  props: Omit<PagedListProps<Item>, 'layout' | 'getKey' | 'getGroupTitle'>,
): ReactElement {
  return (
    <PagedList
      layout="cards"
      getKey={(booking) => booking.id}
      getGroupTitle={(booking) => formatDayHeading(booking.pickup_at)}
      {...props}
    />
  );
}
