import { useQuery } from '@tanstack/react-query';
import { createContext, useContext } from 'react';

import { fetchAccount } from '@/api/auth';
import { queryRoots } from '@/api/queryKeys';
import type { Account, Session } from '@/api/types';

export const SessionContext = createContext<Session | null>(null);

/** The signed-in account: the latest from the server, or else the one stored at sign-in. */
export function useAccount(): Account {
  const session = useContext(SessionContext);
  const { data } = useQuery({ queryKey: [queryRoots.account], queryFn: fetchAccount });
  if (!session) {
    throw new Error('useAccount was called outside SessionContext');
  }
  return data ?? session.account;
}
