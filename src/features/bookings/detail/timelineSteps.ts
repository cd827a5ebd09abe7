import type { BookingDetail, BookingStatus } from '@/api/types';

const STATUS_ORDER: BookingStatus[] = ['scheduled', 'confirmed', 'in_progress', 'completed'];

export interface TimelineStep {
  status: BookingStatus;
  isReached: boolean;
  reachedAt?: string;
}

/** A cancelled booking ends at its cancellation. A reopened one has its later steps ahead again. */
export function getTimelineSteps({
  status,
  status_events: events,
}: Pick<BookingDetail, 'status' | 'status_events'>): TimelineStep[] {
  const isCancelled = status === 'cancelled';
  const lastActiveStatus = isCancelled ? (events.at(-2)?.status ?? 'scheduled') : status;
  const reachedCount = STATUS_ORDER.indexOf(lastActiveStatus) + 1;
  const statuses = isCancelled ? [...STATUS_ORDER.slice(0, reachedCount), status] : STATUS_ORDER;

  return statuses.map((stepStatus, index) => {
    const isReached = isCancelled || index < reachedCount;
    const latestEvent = events.filter((event) => event.status === stepStatus).at(-1);
    return {
      status: stepStatus,
      isReached,
      reachedAt: isReached ? latestEvent?.created_at : undefined,
    };
  });
}
