import {
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { changeBookingStatus, fetchBooking, fetchBookings } from '@/api/bookings';
import { fetchAllPages, findCachedItem } from '@/api/pagination';
import { queryRoots } from '@/api/queryKeys';
import type { DriverBooking, Schemas } from '@/api/types';
import { useRecordMutation } from '@/api/useRecordMutation';
import { bookingListsKey, getBookingKey } from '@/features/bookings/queries';

export const tripsInProgressKey = [queryRoots.bookings, 'inProgress'] as const;

/** The driver's trips in progress, whatever the day of their pickup. */
export function useTripsInProgress(): UseQueryResult<DriverBooking[]> {
  return useQuery({
    queryKey: tripsInProgressKey,
    queryFn: () =>
      fetchAllPages((cursor) => fetchBookings<DriverBooking>({ status: 'in_progress' }, cursor)),
  });
}

export function useTrip(id: string): UseQueryResult<DriverBooking> {
  const queryClient = useQueryClient();
  return useQuery<DriverBooking>({
    queryKey: getBookingKey({ id }),
    queryFn: () => fetchBooking<DriverBooking>(id),
    placeholderData: () =>
      queryClient
        .getQueryData<DriverBooking[]>(tripsInProgressKey)
        ?.find((trip) => trip.id === id) ??
      findCachedItem<DriverBooking>(queryClient, bookingListsKey, id),
  });
}

export function useTripStatusChange(
  id: string,
): UseMutationResult<DriverBooking, Error, Schemas['StatusChange']> {
  const queryClient = useQueryClient();

  async function changeStatus(change: Schemas['StatusChange']): Promise<DriverBooking> {
    const trip = await changeBookingStatus<DriverBooking>(id, change);
    // Tracking follows this list, and must start or stop even if the refetch never arrives.
    queryClient.setQueryData<DriverBooking[]>(tripsInProgressKey, (trips = []) => {
      const otherTrips = trips.filter((other) => other.id !== id);
      return trip.status === 'in_progress' ? [...otherTrips, trip] : otherTrips;
    });
    return trip;
  }

  return useRecordMutation('booking', changeStatus, getBookingKey);
}
