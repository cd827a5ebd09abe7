import { create } from 'zustand';

import type { Session } from '@/api/types';

export const useSessionStore = create<{ session: Session | null }>(() => ({ session: null }));

export function getSessionToken(): string | undefined {
  return useSessionStore.getState().session?.token;
}

export class SessionEndedError extends Error {
  override name = 'SessionEndedError';
}

/** Settles as `operation` does, unless the session ends first: the next user must not see its result. */
export function rejectIfSessionEnds<Result>(operation: Promise<Result>): Promise<Result> {
  const token = getSessionToken();
  return operation.finally(() => {
    if (getSessionToken() !== token) {
      throw new SessionEndedError('The session ended before the operation settled');
    }
  });
}
