import {
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { createOrUpdate } from '@/api/createOrUpdate';
import {
  createDriver,
  fetchDriver,
  fetchDrivers,
  updateDriver,
  type DriverFilter,
} from '@/api/drivers';
import { findCachedItem, usePagedQuery, type PagedQuery } from '@/api/pagination';
import { queryRoots } from '@/api/queryKeys';
import type { Driver } from '@/api/types';
import { useRecordMutation } from '@/api/useRecordMutation';
import { useRecordId } from '@/hooks/useRecordId';
import { applyChangedFields } from '@/utils/changedFields';

import { driverSchema, type DriverFields } from './driverSchema';

const driverListsKey = [queryRoots.drivers, 'list'] as const;

export function getDriverKey({ id }: { id: string }): readonly unknown[] {
  return [queryRoots.drivers, 'detail', id];
}

export function useDrivers(filter: DriverFilter): PagedQuery<Driver> {
  return usePagedQuery([...driverListsKey, filter], (cursor) => fetchDrivers(filter, cursor), {
    keepsPreviousRows: true,
  });
}

export function useDriver(id: string): UseQueryResult<Driver> {
  const queryClient = useQueryClient();
  return useQuery<Driver>({
    queryKey: getDriverKey({ id }),
    queryFn: () => fetchDriver(id),
    placeholderData: () => findCachedItem<Driver>(queryClient, driverListsKey, id),
  });
}

/** Saves the changes to `driver`, or creates a driver when there is none. */
export function useDriverSave(
  driver: Driver | undefined,
): UseMutationResult<Driver, Error, DriverFields> {
  const newId = useRecordId();

  async function saveDriver(fields: DriverFields): Promise<Driver> {
    if (!driver) {
      return createOrUpdate(createDriver, updateDriver, newId, fields);
    }
    const latestFields = driverSchema.parse(await fetchDriver(driver.id));
    return updateDriver(
      driver.id,
      applyChangedFields(driverSchema.parse(driver), fields, latestFields),
    );
  }

  return useRecordMutation('driver', saveDriver, getDriverKey);
}

/** Sets the driver's `active` flag. PUT replaces every field, so they are read afresh first. */
export function useDriverActivation(id: string): UseMutationResult<Driver, Error, boolean> {
  return useRecordMutation(
    'driver',
    async (active: boolean) =>
      updateDriver(id, { ...driverSchema.parse(await fetchDriver(id)), active }),
    getDriverKey,
  );
}
