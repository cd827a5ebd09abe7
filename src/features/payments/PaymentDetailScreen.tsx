import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Payment } from '@/api/types';
import { FittedAmount } from '@/components/Amount';
import { AppText } from '@/components/AppText';
import { CaptionedAmount } from '@/components/CaptionedAmount';
import { Card, RowGroup } from '@/components/Card';
import { DetailField } from '@/components/DetailField';
import { Avatar, IconTile } from '@/components/IconTile';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen, ScrollContent } from '@/components/Screen';
import { spacing } from '@/constants/theme';
import type { StackScreenProps } from '@/navigation/types';
import { formatDate, formatShortDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { BatchSection } from './batch/BatchSection';
import { PaymentActions, ShareReceiptButton } from './PaymentActions';
import { usePayment } from './queries';

function PaymentAmountCard({ payment }: { payment: Payment }): ReactElement {
  const { t } = useTranslation();
  const isVoided = payment.voided_at !== null;
  return (
    <Card style={styles.amountCard}>
      <IconTile
        size={56}
        icon={isVoided ? 'ban-outline' : 'arrow-down'}
        tone={isVoided ? 'neutral' : 'success'}
      />
      <FittedAmount
        cents={payment.amount_cents}
        variant="display"
        align="center"
        isVoided={isVoided}
        color={isVoided ? 'textTertiary' : 'success'}
      />
      <AppText color="textSecondary" align="center">
        {joinDetails(
          t(`payments.methods.${payment.method}`),
          formatDate(payment.paid_at, 'longDate'),
        )}
      </AppText>
    </Card>
  );
}

export function PaymentDetailScreen({
  navigation,
  route,
}: StackScreenProps<'PaymentDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = usePayment(route.params.paymentId);
  const title = t('payments.payment');

  return (
    <QueryScreen query={query} title={title} skeleton={['summary', 'card']}>
      {(payment) => (
        <Screen
          title={title}
          subtitle={payment.booking_code}
          dataUpdatedAt={query.dataUpdatedAt}
          footer={!payment.voided_at && <ShareReceiptButton payment={payment} />}
        >
          <ScrollContent refetch={query.refetch}>
            {payment.voided_at && (
              <Notice
                tone="error"
                icon="ban-outline"
                title={t('payments.voiding.voidedOn', { date: formatShortDate(payment.voided_at) })}
              />
            )}
            <PaymentAmountCard payment={payment} />
            <RowGroup>
              <ListRow
                leading={<Avatar name={payment.client_name} />}
                title={payment.client_name}
                subtitle={payment.booking_code}
                trailing={
                  <CaptionedAmount
                    cents={payment.booking_balance_due_cents}
                    caption={t('payments.balance')}
                  />
                }
                onPress={() => navigation.push('BookingDetail', { bookingId: payment.booking_id })}
              />
              {payment.note && (
                <Column style={styles.note}>
                  <DetailField isParagraph label={t('payments.fields.note')} value={payment.note} />
                </Column>
              )}
            </RowGroup>
            {!payment.voided_at && <PaymentActions payment={payment} />}
            {payment.batch_id && <BatchSection batchId={payment.batch_id} paymentId={payment.id} />}
          </ScrollContent>
        </Screen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  amountCard: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
  note: { padding: spacing.lg },
});
