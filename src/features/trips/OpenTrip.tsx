import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DriverBooking } from '@/api/types';
import { editResetOptions } from '@/components/form/editResetOptions';
import { FormScreen } from '@/components/form/FormScreen';
import { Column } from '@/components/Layout';
import { LocationNotice } from '@/features/tracking/LocationNotice';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { showSuccess } from '@/store/snackbar';

import { FinishFields, StartFields } from './OdometerFields';
import { createFinishSchema, getOdometerValues, startSchema } from './odometerSchema';
import { useTripStatusChange } from './queries';
import { getTripHeaderProps } from './tripHeader';
import { TripOverview } from './TripOverview';

const steps = {
  in_progress: { icon: 'navigate-outline', action: 'trips.start', success: 'trips.started' },
  completed: { icon: 'flag-outline', action: 'trips.finish', success: 'trips.finished' },
} as const;

type NextStatus = keyof typeof steps;

/** The status to which the server lets the driver move `trip`, if any. */
export function getNextStatus(trip: DriverBooking): NextStatus | undefined {
  return trip.allowed_statuses.find((status): status is NextStatus => status in steps);
}

interface OpenTripProps {
  trip: DriverBooking;
  nextStatus: NextStatus;
  dataUpdatedAt: number;
}

/** A trip that the driver can start or finish, with the odometer reading that the step needs. */
export function OpenTrip({ trip, nextStatus, dataUpdatedAt }: OpenTripProps): ReactElement {
  const { t } = useTranslation();
  const { mutateAsync: changeStatus } = useTripStatusChange(trip.id);
  const step = steps[nextStatus];
  const isStarting = nextStatus === 'in_progress';

  const form = useForm({
    resolver: zodResolver(isStarting ? startSchema : createFinishSchema(trip.odometer_start)),
    values: getOdometerValues(trip, isStarting),
    resetOptions: editResetOptions,
  });
  useDiscardGuard(form.formState);
  const submit = useSubmit(form, async (readings) => {
    await changeStatus({ status: nextStatus, ...readings });
    showSuccess(t(step.success));
  });

  return (
    <FormScreen
      {...getTripHeaderProps(trip)}
      dataUpdatedAt={dataUpdatedAt}
      formState={form.formState}
      submit={{ label: t(step.action), icon: step.icon, onPress: submit }}
    >
      <Column gap="md">
        {!isStarting && <LocationNotice />}
        <TripOverview trip={trip} />
        {isStarting ? (
          <StartFields control={form.control} />
        ) : (
          <FinishFields control={form.control} storedStartKm={trip.odometer_start} />
        )}
      </Column>
    </FormScreen>
  );
}
