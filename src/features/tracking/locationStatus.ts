import { create } from 'zustand';

/** `unavailable` means that the permission is granted but the phone returned no position. */
export type LocationStatus = 'locating' | 'sharing' | 'denied' | 'unavailable';

/** The status is null while no trip is tracked. */
export const useLocationStatusStore = create<{ status: LocationStatus | null }>(() => ({
  status: null,
}));
