import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Card } from '@/components/Card';
import { OdometerField } from '@/components/form/TextField';
import { useAccount } from '@/features/auth/useAccount';
import { formatDistanceBetween, parseKilometres } from '@/utils/distance';

import { MileageCard, OdometerReading } from './MileageCard';
import type { OdometerReadings, OdometerValues } from './odometerSchema';

interface OdometerFieldsProps {
  control: Control<OdometerValues, unknown, OdometerReadings>;
}

// A driver cannot undo a start or a finish, so the return key submits neither.
const fieldProps = { icon: 'speedometer-outline', onSubmitEditing: Keyboard.dismiss } as const;

export function StartFields({ control }: OdometerFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { company_name: company, tracking_enabled: isTrackingEnabled } = useAccount();
  return (
    <Card>
      <OdometerField
        {...fieldProps}
        control={control}
        name="odometer_start"
        label={t('bookings.fields.odometerStart')}
        hint={t(isTrackingEnabled ? 'trips.startHintTracked' : 'trips.startHint', { company })}
      />
    </Card>
  );
}

export function FinishFields({
  control,
  storedStartKm,
}: OdometerFieldsProps & { storedStartKm: number | null }): ReactElement {
  const { t } = useTranslation();
  const { odometer_start: startText = '', odometer_end: endText = '' } = useWatch({ control });
  const startKm = storedStartKm ?? parseKilometres(startText);
  const startLabel = t('bookings.fields.odometerStart');

  return (
    <MileageCard
      hasTwoFields={storedStartKm === null}
      distance={formatDistanceBetween(startKm, parseKilometres(endText))}
      start={
        storedStartKm === null ? (
          <OdometerField
            {...fieldProps}
            isOptional
            control={control}
            name="odometer_start"
            label={startLabel}
          />
        ) : (
          <OdometerReading isBesideField label={startLabel} kilometres={storedStartKm} />
        )
      }
      end={
        <OdometerField
          {...fieldProps}
          control={control}
          name="odometer_end"
          label={t('bookings.fields.odometerEnd')}
        />
      }
    />
  );
}
