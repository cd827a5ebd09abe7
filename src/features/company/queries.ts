import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { fetchCompany, fetchLogoDataUri, updateCompany } from '@/api/company';
import { queryRoots } from '@/api/queryKeys';
import type { Company, Schemas } from '@/api/types';
import { useRecordMutation } from '@/api/useRecordMutation';

const logosKey = [queryRoots.company, 'logo'] as const;

export function getCompanyKey(): readonly unknown[] {
  return [queryRoots.company, 'profile'];
}

/** For an operator only: the server refuses a driver. */
export function useCompany(): UseQueryResult<Company> {
  return useQuery({ queryKey: getCompanyKey(), queryFn: fetchCompany });
}

export function useCompanyUpdate(): UseMutationResult<Company, Error, Schemas['CompanyPatch']> {
  return useRecordMutation('company', updateCompany, getCompanyKey);
}

function getLogoKey(logoUrl: string | null | undefined): readonly unknown[] {
  return [...logosKey, logoUrl];
}

/** The logo as a data URI. `logo_url` changes with every upload, so an entry never goes stale. */
export function useLogo(company: Company | undefined): string | undefined {
  const logoUrl = company?.logo_url;
  return useQuery({
    queryKey: getLogoKey(logoUrl),
    queryFn: async ({ client }) => {
      const dataUri = await fetchLogoDataUri();
      // A replaced logo would use up the persisted cache's size limit.
      client.removeQueries({
        queryKey: logosKey,
        predicate: ({ queryKey }) => !queryKey.includes(logoUrl),
      });
      return dataUri;
    },
    enabled: Boolean(logoUrl),
    staleTime: 'static',
  }).data;
}
