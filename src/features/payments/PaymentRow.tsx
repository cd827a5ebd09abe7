import type { ReactElement } from 'react';

import type { Payment } from '@/api/types';
import { Amount } from '@/components/Amount';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';

interface PaymentRowProps {
  payment: Payment;
  title: string;
  subtitle: string;
  onPress?(): void;
}

export function PaymentRow({ payment, ...rowProps }: PaymentRowProps): ReactElement {
  const isVoided = payment.voided_at !== null;
  return (
    <ListRow
      leading={
        <IconTile
          icon={isVoided ? 'ban-outline' : 'arrow-down'}
          tone={isVoided ? 'neutral' : 'success'}
        />
      }
      trailing={
        <Amount
          cents={payment.amount_cents}
          isSigned={!isVoided}
          isVoided={isVoided}
          color={isVoided ? 'textTertiary' : 'success'}
        />
      }
      {...rowProps}
    />
  );
}
