import type { BookingStatus, DriverBooking } from '@/api/types';

import { getDaySchedule } from './daySchedule';

function buildTrip(id: string, status: BookingStatus) {
  const canStart = status === 'scheduled' || status === 'confirmed';
  return { id, status, allowed_statuses: canStart ? ['in_progress'] : [] } as DriverBooking;
}

const completed = buildTrip('completed', 'completed');
const cancelled = buildTrip('cancelled', 'cancelled');
const inProgress = buildTrip('in-progress', 'in_progress');
const next = buildTrip('next', 'scheduled');
const later = buildTrip('later', 'confirmed');

it('features the first trip that can be started', () => {
  expect(getDaySchedule([completed, cancelled, next, later], []).featuredTrips).toEqual([next]);
});

it('features a trip in progress from another day instead of the next trip', () => {
  expect(getDaySchedule([next], [inProgress])).toEqual({
    featuredTrips: [inProgress],
    otherTrips: [next],
  });
});

it('does not repeat a featured trip in the list', () => {
  expect(getDaySchedule([inProgress, next], [{ ...inProgress }]).otherTrips).toEqual([next]);
});

it('lists the trips still to start before the closed ones', () => {
  expect(getDaySchedule([completed, next, later], []).otherTrips).toEqual([later, completed]);
});

it('features nothing when every trip is closed', () => {
  expect(getDaySchedule([completed, cancelled], []).featuredTrips).toEqual([]);
});
