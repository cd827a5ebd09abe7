import type { BookingStatus } from '@/api/types';

import { getTimelineSteps } from './timelineSteps';

function getStepsAfter(...statuses: BookingStatus[]) {
  return getTimelineSteps({
    status: statuses.at(-1) ?? 'scheduled',
    status_events: statuses.map((status, index) => ({ status, created_at: `event ${index}` })),
  });
}

it('marks the steps up to the current status as reached', () => {
  const steps = getStepsAfter('scheduled', 'confirmed');
  expect(steps.map((step) => step.isReached)).toEqual([true, true, false, false]);
});

it('ends a cancelled booking at its cancellation', () => {
  const steps = getStepsAfter('scheduled', 'confirmed', 'cancelled');
  expect(steps.map((step) => step.status)).toEqual(['scheduled', 'confirmed', 'cancelled']);
});

it('shows the reopening time and clears the later steps', () => {
  const steps = getStepsAfter('scheduled', 'confirmed', 'in_progress', 'completed', 'confirmed');
  expect(steps.map((step) => step.reachedAt)).toEqual(['event 0', 'event 4', undefined, undefined]);
});
