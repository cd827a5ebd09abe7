import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Amount } from '@/components/Amount';
import { RowGroup } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';

export function OpenBalancesLink({ totalCents }: { totalCents: number | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="hourglass-outline" tone="warning" />}
        title={t('finance.openBalances.title')}
        subtitle={t('finance.openBalances.allMonths')}
        trailing={totalCents !== undefined && <Amount cents={totalCents} />}
        onPress={() => navigation.navigate('OpenBalances')}
      />
    </RowGroup>
  );
}
