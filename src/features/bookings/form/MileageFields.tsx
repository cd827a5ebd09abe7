import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DetailField } from '@/components/DetailField';
import { FieldPair } from '@/components/form/FieldPair';
import { OdometerField, TextField } from '@/components/form/TextField';
import { formatDistanceBetween, parseKilometres } from '@/utils/distance';

import type { BookingFieldProps } from './PersonFields';

/** The odometer readings and their difference, or a typed distance while both are empty. */
export function MileageFields({ control }: BookingFieldProps): ReactElement {
  const { t } = useTranslation();
  const [startText, endText] = useWatch({ control, name: ['odometer_start', 'odometer_end'] });
  const hasReading = startText.trim() !== '' || endText.trim() !== '';

  return (
    <>
      <FieldPair>
        <OdometerField
          control={control}
          name="odometer_start"
          label={t('bookings.fields.odometerStart')}
        />
        <OdometerField
          control={control}
          name="odometer_end"
          label={t('bookings.fields.odometerEnd')}
        />
      </FieldPair>
      {hasReading ? (
        <DetailField
          label={t('bookings.fields.distance')}
          value={formatDistanceBetween(parseKilometres(startText), parseKilometres(endText))}
        />
      ) : (
        <TextField
          control={control}
          name="distance_km"
          label={t('bookings.fields.distance')}
          hint={t('bookings.form.distanceHint')}
          inputMode="decimal"
          suffix="km"
        />
      )}
    </>
  );
}
