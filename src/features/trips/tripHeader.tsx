import type { DriverBooking } from '@/api/types';
import type { ScreenHeaderProps } from '@/components/ScreenHeader';
import { StatusBadge } from '@/features/bookings/StatusBadge';
import { formatDayAndTime } from '@/utils/dates';

export function getTripHeaderProps(trip: DriverBooking): ScreenHeaderProps {
  return {
    variant: 'detail',
    title: trip.code,
    subtitle: formatDayAndTime(trip.pickup_at),
    actions: <StatusBadge status={trip.status} />,
  };
}
