import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FinanceSummary, PaymentMethod } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { SummaryCard, SummaryFigure, SummarySurface } from '@/components/SummaryCard';
import type { Indicator } from '@/navigation/types';
import { formatInteger } from '@/utils/money';

interface IndicatorTotalProps {
  indicator: Indicator;
  summary: FinanceSummary;
  /** Narrows the `received` indicator. */
  method?: PaymentMethod;
}

function DateBasis({ indicator }: { indicator: Indicator }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      <Icon name="calendar-outline" size={16} color="summaryLabel" />
      <Column fill>
        <AppText variant="caption" color="summaryLabel">
          {t(`finance.dateBasis.${indicator}`)}
        </AppText>
      </Column>
    </Row>
  );
}

function CompletedBookingsTotal({ summary }: { summary: FinanceSummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <SummarySurface>
      <Row gap="lg" align="flex-end">
        <Column fill gap="xs" testID="indicator-total">
          <AppText variant="label" color="summaryLabel">
            {t('finance.indicators.completedBookings')}
          </AppText>
          <AppText variant="display" color="summaryText" maxFontSizeMultiplier={1.3}>
            {formatInteger(summary.completed_booking_count)}
          </AppText>
        </Column>
        {summary.average_ticket_cents !== null && (
          <SummaryFigure
            label={t('finance.indicators.averageTicket')}
            cents={summary.average_ticket_cents}
          />
        )}
      </Row>
      <DateBasis indicator="completedBookings" />
    </SummarySurface>
  );
}

export function IndicatorTotal({ indicator, summary, method }: IndicatorTotalProps): ReactElement {
  const { t } = useTranslation();
  if (indicator === 'completedBookings') {
    return <CompletedBookingsTotal summary={summary} />;
  }
  return (
    <SummaryCard
      testID="indicator-total"
      label={
        method
          ? t('finance.receivedBy', { method: t(`payments.methods.${method}`) })
          : t(`finance.indicators.${indicator}`)
      }
      cents={method ? summary.received_cents_by_method[method] : summary[`${indicator}_cents`]}
      amountColor={indicator === 'received' ? 'summaryGreen' : 'summaryText'}
    >
      <DateBasis indicator={indicator} />
    </SummaryCard>
  );
}
