import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Payment } from '@/api/types';
import { AmountCard } from '@/components/form/AmountCard';
import { editResetOptions } from '@/components/form/editResetOptions';
import { FormScreen } from '@/components/form/FormScreen';
import { QueryScreen } from '@/components/QueryScreen';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSubmit } from '@/hooks/useSubmit';
import type { StackScreenProps } from '@/navigation/types';
import { showSuccess } from '@/store/snackbar';
import { formatMoney, parseCents } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { MethodAndDateFields, NoteField } from './PaymentFields';
import { getPaymentValues, paymentSchema } from './paymentSchema';
import { usePayment, usePaymentUpdate } from './queries';

export function EditPaymentScreen({ route }: StackScreenProps<'EditPayment'>): ReactElement {
  const { t } = useTranslation();
  const query = usePayment(route.params.paymentId);
  return (
    <QueryScreen
      query={query}
      variant="form"
      title={t('payments.edit')}
      skeleton={['card', 'card']}
    >
      {(payment) => <EditPaymentForm payment={payment} />}
    </QueryScreen>
  );
}

function EditPaymentForm({ payment }: { payment: Payment }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(paymentSchema),
    values: getPaymentValues(payment),
    resetOptions: editResetOptions,
  });
  const { control, formState } = form;
  const cents = parseCents(useWatch({ control, name: 'amount_cents' }));
  const leaveForm = useDiscardGuard(formState);
  const update = usePaymentUpdate(payment);
  const submit = useSubmit(form, async (fields) => {
    await update.mutateAsync(fields);
    showSuccess(t('payments.updated'));
    leaveForm();
  });

  return (
    <FormScreen
      title={t('payments.edit')}
      subtitle={joinDetails(payment.booking_code, payment.client_name)}
      formState={formState}
      submit={{
        label: cents ? t('payments.saveAmount', { amount: formatMoney(cents) }) : t('common.save'),
        onPress: submit,
      }}
    >
      <AmountCard control={control} name="amount_cents" label={t('payments.fields.amount')} />
      <MethodAndDateFields control={control} />
      <NoteField control={control} />
    </FormScreen>
  );
}
