import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Driver } from '@/api/types';
import { DateField } from '@/components/form/DateField';
import { editResetOptions } from '@/components/form/editResetOptions';
import { FieldPair } from '@/components/form/FieldPair';
import { FormScreen } from '@/components/form/FormScreen';
import { PhoneField, TextField } from '@/components/form/TextField';
import { QueryScreen } from '@/components/QueryScreen';
import { Section } from '@/components/Section';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSubmit } from '@/hooks/useSubmit';
import type { StackScreenProps } from '@/navigation/types';
import { showSuccess } from '@/store/snackbar';

import { driverSchema, type DriverFields } from './driverSchema';
import { useDriver, useDriverSave } from './queries';

const emptyValues: DriverFields = {
  name: '',
  phone: '',
  licence_no: '',
  licence_expiry: '',
  vehicle: '',
  plate: '',
};

export function DriverFormScreen({
  navigation,
  route,
}: StackScreenProps<'DriverForm'>): ReactElement {
  return route.params ? (
    <EditDriverForm driverId={route.params.driverId} onSaved={() => navigation.goBack()} />
  ) : (
    <DriverForm onSaved={({ id }) => navigation.replace('DriverDetail', { driverId: id })} />
  );
}

function EditDriverForm(props: { driverId: string; onSaved(): void }): ReactElement {
  const { t } = useTranslation();
  const query = useDriver(props.driverId);
  return (
    <QueryScreen query={query} variant="form" title={t('drivers.edit')} skeleton={['card', 'card']}>
      {(driver) => <DriverForm driver={driver} onSaved={props.onSaved} />}
    </QueryScreen>
  );
}

interface DriverFormProps {
  driver?: Driver;
  onSaved(driver: Driver): void;
}

function DriverForm({ driver, onSaved }: DriverFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(driverSchema),
    values: driver ? driverSchema.parse(driver) : emptyValues,
    resetOptions: editResetOptions,
  });
  const { control, formState } = form;
  const leaveForm = useDiscardGuard(formState);
  const { mutateAsync: saveDriver } = useDriverSave(driver);
  const submit = useSubmit(form, async (fields) => {
    const savedDriver = await saveDriver(fields);
    showSuccess(t('drivers.saved'));
    leaveForm(() => onSaved(savedDriver));
  });

  return (
    <FormScreen
      title={t(driver ? 'drivers.edit' : 'drivers.new')}
      formState={formState}
      submit={{ label: t('common.save'), onPress: submit }}
    >
      <TextField
        control={control}
        name="name"
        label={t('drivers.fields.name')}
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="off"
      />
      <PhoneField control={control} name="phone" label={t('drivers.fields.phone')} />
      <Section title={t('drivers.licence')}>
        <FieldPair>
          <TextField
            control={control}
            name="licence_no"
            label={t('drivers.fields.licenceNumber')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <DateField
            control={control}
            name="licence_expiry"
            label={t('drivers.fields.licenceExpiry')}
          />
        </FieldPair>
      </Section>
      <Section title={t('drivers.fields.vehicle')}>
        <TextField
          control={control}
          name="vehicle"
          label={t('drivers.fields.model')}
          placeholder={t('drivers.fields.modelPlaceholder')}
          icon="car-sport-outline"
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="plate"
          label={t('drivers.fields.plate')}
          hint={t('drivers.fields.plateHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          onSubmitEditing={submit}
        />
      </Section>
    </FormScreen>
  );
}
