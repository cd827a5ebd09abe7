import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { DriverBooking } from '@/api/types';
import { Card } from '@/components/Card';
import { FormScreen } from '@/components/form/FormScreen';
import { OdometerField } from '@/components/form/TextField';
import { Column } from '@/components/Layout';
import { useAccount } from '@/features/auth/useAccount';
import { LocationNotice } from '@/features/tracking/LocationNotice';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { showSuccess } from '@/store/snackbar';
import { formatDistanceBetween, formatKilometres, parseKilometres } from '@/utils/distance';

import { MileageCard } from './MileageCard';
import { createFinishSchema, startSchema } from './odometerSchema';
import { useTripStatusChange } from './queries';
import { getTripHeaderProps } from './tripHeader';
import { TripOverview } from './TripOverview';

const steps = {
  in_progress: {
    fieldName: 'odometer_start',
    fieldLabel: 'bookings.fields.odometerStart',
    icon: 'navigate-outline',
    action: 'trips.start',
    success: 'trips.started',
  },
  completed: {
    fieldName: 'odometer_end',
    fieldLabel: 'bookings.fields.odometerEnd',
    icon: 'flag-outline',
    action: 'trips.finish',
    success: 'trips.finished',
  },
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
  const { company_name: company, tracking_enabled: isTrackingEnabled } = useAccount();
  const { mutateAsync: changeStatus } = useTripStatusChange(trip.id);
  const step = steps[nextStatus];
  const isStarting = nextStatus === 'in_progress';
  const storedKm = trip[step.fieldName];

  const form = useForm({
    resolver: zodResolver(isStarting ? startSchema : createFinishSchema(trip.odometer_start)),
    values: { [step.fieldName]: storedKm === null ? '' : formatKilometres(storedKm) },
    resetOptions: { keepDirtyValues: true },
  });
  const endText = useWatch({ control: form.control, name: 'odometer_end' }) ?? '';
  useDiscardGuard(form.formState.isDirty);
  const submit = useSubmit(form, async (readings) => {
    await changeStatus({ status: nextStatus, ...readings });
    showSuccess(t(step.success));
  });

  const startHint = t(isTrackingEnabled ? 'trips.startHintTracked' : 'trips.startHint', {
    company,
  });
  const field = (
    <OdometerField
      control={form.control}
      name={step.fieldName}
      label={t(step.fieldLabel)}
      hint={isStarting ? startHint : undefined}
      icon="speedometer-outline"
      // A driver cannot undo either step, so only the button submits.
      onSubmitEditing={Keyboard.dismiss}
    />
  );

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
          <Card>{field}</Card>
        ) : (
          <MileageCard
            startKm={trip.odometer_start}
            endField={field}
            distance={formatDistanceBetween(trip.odometer_start, parseKilometres(endText))}
          />
        )}
      </Column>
    </FormScreen>
  );
}
