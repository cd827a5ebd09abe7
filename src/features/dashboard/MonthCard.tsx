import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row } from '@/components/Layout';
import { SummaryCard, SummaryFigure } from '@/components/SummaryCard';
import { createUseStyles } from '@/hooks/useTheme';
import { formatDate, toMonth } from '@/utils/dates';

import type { DatedDashboard } from './queries';

export function MonthCard({ dashboard }: { dashboard: DatedDashboard }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const month = toMonth(dashboard.date);
  return (
    <SummaryCard
      testID="dashboard-received"
      label={t('dashboard.receivedIn', { month: formatDate(month, 'month') })}
      cents={dashboard.received_cents}
      amountColor="summaryGreen"
      onPress={() => navigation.navigate('Indicator', { indicator: 'received', month })}
    >
      <View style={styles.divider} />
      <Row gap="md" align="flex-start">
        <SummaryFigure
          testID="dashboard-receivable"
          label={t('dashboard.receivable')}
          cents={dashboard.receivable_cents}
        />
        <SummaryFigure
          testID="dashboard-expenses"
          label={t('dashboard.expenses')}
          cents={dashboard.expenses_cents}
        />
      </Row>
    </SummaryCard>
  );
}

const useStyles = createUseStyles((colors) => ({
  divider: { height: 1, backgroundColor: colors.summaryTrack },
}));
