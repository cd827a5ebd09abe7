import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Payment } from '@/api/types';
import { RowGroup } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { formatShortDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { PaymentRow } from './PaymentRow';

/** The payments of one booking, voided ones included. */
export function PaymentHistory({ payments }: { payments: Payment[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      {payments.length === 0 && (
        <ListRow
          leading={<IconTile icon="wallet-outline" tone="neutral" />}
          title={t('payments.noneYet')}
          subtitle={t('payments.noneYetMessage')}
        />
      )}
      {payments.map((payment) => (
        <PaymentRow
          key={payment.id}
          payment={payment}
          title={t(`payments.methods.${payment.method}`)}
          subtitle={joinDetails(
            formatShortDate(payment.paid_at),
            payment.voided_at && t('payments.voiding.voided'),
            payment.batch_id && t('payments.batch.label'),
            payment.note,
          )}
          onPress={() => navigation.navigate('PaymentDetail', { paymentId: payment.id })}
        />
      ))}
    </RowGroup>
  );
}
