import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { QueryFallback } from '@/components/QueryFallback';
import { Section } from '@/components/Section';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { PaymentRow } from '../PaymentRow';
import { usePaymentBatch } from '../queries';

interface BatchSectionProps {
  batchId: string;
  /** The payment whose detail is on screen. */
  paymentId: string;
}

/** The payments that were recorded together, under their total. */
export function BatchSection({ batchId, paymentId }: BatchSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePaymentBatch(batchId);
  if (!query.data) {
    return <QueryFallback query={query} skeleton={['rows']} />;
  }

  const { total_cents: totalCents, payments } = query.data;
  return (
    <Section title={t('payments.batch.partOf', { amount: formatMoney(totalCents) })}>
      <RowGroup>
        {payments.map((payment) => (
          <PaymentRow
            key={payment.id}
            payment={payment}
            title={payment.booking_code}
            subtitle={joinDetails(
              payment.id === paymentId && t('payments.batch.thisPayment'),
              payment.voided_at && t('payments.voiding.voided'),
            )}
            onPress={() => navigation.navigate('PaymentDetail', { paymentId: payment.id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
