import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorStatus } from '@/api/errors';
import { DateField } from '@/components/form/DateField';
import { editResetOptions } from '@/components/form/editResetOptions';
import { FieldPair } from '@/components/form/FieldPair';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { SectionHeader } from '@/components/Section';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { SubmitError } from '@/utils/errorMessages';
import { CURRENCY_SYMBOL } from '@/utils/money';

import { bookingSchema, type BookingFields, type BookingValues } from './bookingSchema';
import { MileageFields } from './MileageFields';
import { ClientField, DriverField } from './PersonFields';

interface BookingFormProps {
  title: string;
  subtitle?: string;
  values: BookingValues;
  priceHint?: string;
  save(fields: BookingFields): Promise<unknown>;
  /** Leaves the screen after a save. Defaults to going back. */
  onSaved?(): void;
}

export function BookingForm({
  values,
  priceHint,
  save,
  onSaved,
  ...headerProps
}: BookingFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(bookingSchema),
    values,
    resetOptions: editResetOptions,
  });
  const { control, formState } = form;
  const leaveForm = useDiscardGuard(formState);
  const submit = useSubmit(form, async (fields) => {
    try {
      await save(fields);
    } catch (error) {
      // If the booking itself is missing, its refetch replaces the form with the deleted state.
      throw hasErrorStatus(error, 404) ? new SubmitError(t('bookings.form.personDeleted')) : error;
    }
    leaveForm(onSaved);
  });

  return (
    <FormScreen
      formState={formState}
      submit={{ label: t('common.save'), onPress: submit }}
      {...headerProps}
    >
      <ClientField control={control} />

      <SectionHeader title={t('bookings.form.trip')} />
      <FieldPair>
        <DateField control={control} name="pickup_date" label={t('bookings.fields.date')} />
        <DateField
          control={control}
          name="pickup_time"
          mode="time"
          label={t('bookings.fields.time')}
        />
      </FieldPair>
      <TextField
        control={control}
        name="pickup_address"
        label={t('bookings.fields.pickupAddress')}
        icon="radio-button-off-outline"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="dropoff_address"
        label={t('bookings.fields.dropoffAddress')}
        icon="location-outline"
        autoCapitalize="words"
      />
      <FieldPair>
        <TextField
          control={control}
          name="passengers"
          label={t('bookings.fields.passengers')}
          icon="people-outline"
          inputMode="numeric"
          selectTextOnFocus
        />
        <TextField
          isOptional
          control={control}
          name="flight_no"
          label={t('bookings.fields.flight')}
          icon="airplane-outline"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FieldPair>

      <SectionHeader title={t('bookings.form.service')} />
      <TextField
        control={control}
        name="price_cents"
        label={t('bookings.fields.price')}
        hint={priceHint}
        prefix={CURRENCY_SYMBOL}
        inputMode="decimal"
      />
      <DriverField control={control} />
      <TextField
        isOptional
        control={control}
        name="vehicle"
        label={t('bookings.fields.vehicle')}
        icon="car-sport-outline"
      />
      <TextField
        isOptional
        multiline
        control={control}
        name="notes"
        label={t('bookings.fields.notes')}
        hint={t('bookings.form.notesHint')}
      />

      <SectionHeader title={t('common.optionalLabel', { label: t('bookings.form.mileage') })} />
      <MileageFields control={control} />
    </FormScreen>
  );
}
