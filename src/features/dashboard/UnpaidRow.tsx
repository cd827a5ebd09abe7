import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Dashboard } from '@/api/types';
import { RowGroup } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { formatMoney } from '@/utils/money';

export function UnpaidRow({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="hourglass-outline" tone="warning" />}
        title={t('dashboard.unpaid', { amount: formatMoney(dashboard.past_open_balance_cents) })}
        subtitle={t('dashboard.debtors', { count: dashboard.past_open_client_count })}
        onPress={() => navigation.navigate('OpenBalances')}
      />
    </RowGroup>
  );
}
