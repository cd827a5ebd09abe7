import type { DriverBooking } from '@/api/types';

export interface DaySchedule {
  /** The trips in progress, or else the first of today's that can be started. */
  featuredTrips: DriverBooking[];
  /** The rest of today's trips: those still to start, then the closed ones, each by pickup time. */
  otherTrips: DriverBooking[];
}

function canStart(trip: DriverBooking): boolean {
  return trip.allowed_statuses.includes('in_progress');
}

/** `todayTrips` is sorted by pickup time. `tripsInProgress` may include trips of other days. */
export function getDaySchedule(
  todayTrips: DriverBooking[],
  tripsInProgress: DriverBooking[],
): DaySchedule {
  const featuredTrips =
    tripsInProgress.length > 0 ? tripsInProgress : todayTrips.filter(canStart).slice(0, 1);
  const otherTrips = todayTrips.filter((trip) => !featuredTrips.some(({ id }) => id === trip.id));
  return {
    featuredTrips,
    otherTrips: [...otherTrips.filter(canStart), ...otherTrips.filter((trip) => !canStart(trip))],
  };
}
