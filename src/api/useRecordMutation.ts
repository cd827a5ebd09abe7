import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { rejectIfSessionEnds } from '@/store/session';

import { invalidateRecords } from './queryKeys';
import type { RecordType } from './types';

/** A write that refetches what it affects. A failure refetches too: it often means stale data. */
export function useRecordMutation<Result, Variables = void>(
  recordType: RecordType,
  mutationFn: (variables: Variables) => Promise<Result>,
  getQueryKey?: (result: Result) => readonly unknown[],
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => rejectIfSessionEnds(mutationFn(variables)),
    onSuccess: (result) => {
      if (getQueryKey) {
        queryClient.setQueryData(getQueryKey(result), result);
      }
    },
    onSettled: () => invalidateRecords(queryClient, recordType),
  });
}
