import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { updatePayment } from '@/api/payments';
import type { Payment } from '@/api/types';
import { useRecordMutation } from '@/api/useRecordMutation';
import { AmountCard } from '@/components/form/AmountCard';
import { FormScreen } from '@/components/form/FormScreen';
import { QueryScreen } from '@/components/QueryScreen';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSubmit } from '@/hooks/useSubmit';
import type { StackScreenProps } from '@/navigation/types';
import { showSuccess } from '@/store/snackbar';
import { formatAmount, formatMoney, parseCents } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { MethodAndDateFields, NoteField } from './PaymentFields';
import { paymentSchema, type PaymentFields } from './paymentSchema';
import { getPaymentKey, usePayment } from './queries';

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
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(paymentSchema),
    defaultValues: {
      amount_cents: formatAmount(payment.amount_cents),
      method: payment.method,
      paid_at: payment.paid_at,
      note: payment.note ?? '',
    },
  });
  const { control, formState } = form;
  const cents = parseCents(useWatch({ control, name: 'amount_cents' }));
  const allowExit = useDiscardGuard(formState.isDirty);
  const update = useRecordMutation(
    'payment',
    (fields: PaymentFields) => updatePayment(payment.id, fields),
    getPaymentKey,
  );
  const submit = useSubmit(form, async (fields) => {
    await update.mutateAsync(fields);
    showSuccess(t('payments.updated'));
    allowExit();
    navigation.goBack();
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
