import type { LocationService } from '@/services/types';

import type { PreviewState } from '../previewState';

const PROMPT_ACCEPTED_KEY = 'fake-location:prompt-accepted';

export function createFakeLocation(state: PreviewState): LocationService {
  async function hasPermission(): Promise<boolean> {
    if (state.locationPermission === 'undetermined') {
      return localStorage.getItem(PROMPT_ACCEPTED_KEY) !== null;
    }
    return state.locationPermission === 'granted';
  }

  return {
    hasPermission,
    requestPermission() {
      state.locationPromptCount += 1;
      if (state.locationPermission === 'undetermined') {
        localStorage.setItem(PROMPT_ACCEPTED_KEY, 'true');
      }
      return hasPermission();
    },
    async getCurrentPosition() {
      if (!(await hasPermission())) throw new Error('The location permission is not granted.');
      if (!state.position) throw new Error('Location services are off.');
      return state.position;
    },
    // Simulates granting the permission in the system settings and returning to the foreground.
    async openSettings() {
      state.locationPermission = 'granted';
      document.dispatchEvent(new Event('visibilitychange'));
    },
  };
}
