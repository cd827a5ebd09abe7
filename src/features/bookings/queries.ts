import {
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { fetchBooking, fetchBookings, type BookingFilter } from '@/api/bookings';
import {
  fetchAllPages,
  findCachedItem,
  MAX_PAGE_SIZE,
  usePagedQuery,
  type PagedQuery,
} from '@/api/pagination';
import { queryRoots } from '@/api/queryKeys';
import type { Booking, BookingDetail, Dashboard, DriverBooking } from '@/api/types';
import { dashboardKey } from '@/features/dashboard/queries';

export const bookingListsKey = [queryRoots.bookings, 'list'] as const;
export const bookingDetailsKey = [queryRoots.bookings, 'detail'] as const;

export function getBookingKey({ id }: { id: string }): readonly unknown[] {
  return [...bookingDetailsKey, id];
}

export function useBookings<Item extends Booking | DriverBooking = Booking>(
  filter: BookingFilter,
): PagedQuery<Item> {
  return usePagedQuery(
    [...bookingListsKey, filter],
    (cursor) => fetchBookings<Item>(filter, cursor),
    { keepsPreviousRows: 'search' in filter },
  );
}

function findListedBooking(queryClient: QueryClient, id: string): Booking | undefined {
  const dashboard = queryClient.getQueryData<Dashboard>(dashboardKey);
  return (
    dashboard?.today_bookings.find((booking) => booking.id === id) ??
    findCachedItem<Booking>(queryClient, bookingListsKey, id)
  );
}

/** While `isPlaceholderData`, the booking comes from a list and its collections are empty. */
export function useBooking(id: string): UseQueryResult<BookingDetail> {
  const queryClient = useQueryClient();
  return useQuery<BookingDetail>({
    queryKey: getBookingKey({ id }),
    queryFn: () => fetchBooking(id),
    placeholderData: () => {
      const booking = findListedBooking(queryClient, id);
      return booking && { ...booking, status_events: [], payments: [], documents: [] };
    },
  });
}

/** Every booking of the client that has a balance due, oldest first. */
export function fetchOpenBookings(clientId: string): Promise<Booking[]> {
  const filter = { client_id: clientId, has_balance_due: true, limit: MAX_PAGE_SIZE };
  return fetchAllPages((cursor) => fetchBookings(filter, cursor));
}

export function useOpenBookings(clientId: string): UseQueryResult<Booking[]> {
  return useQuery({
    queryKey: [queryRoots.bookings, 'open', clientId],
    queryFn: () => fetchOpenBookings(clientId),
  });
}
