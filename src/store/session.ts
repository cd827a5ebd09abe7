import { create } from 'zustand';

import type { Session } from '@/api/types';

export const useSessionStore = create<{ session: Session | null }>(() => ({ session: null }));

export function getSessionToken(): string | undefined {
  return useSessionStore.getState().session?.token;
}
