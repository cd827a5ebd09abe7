import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Account } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Layout';
import { SummarySurface } from '@/components/SummaryCard';
import { CompanyLogo } from '@/features/company/CompanyLogo';

interface CompanyHeaderProps {
  account: Account;
  logoUri?: string;
}

export function CompanyHeader({ account, logoUri }: CompanyHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SummarySurface>
      <Row gap="lg">
        <CompanyLogo name={account.company_name} uri={logoUri} />
        <Column fill>
          <AppText variant="label" color="summaryLabel">
            {t(`company.more.roles.${account.role}`)}
          </AppText>
          <AppText variant="heading" color="summaryText">
            {account.company_name}
          </AppText>
          <AppText variant="caption" color="summaryLabel" numberOfLines={1} ellipsizeMode="middle">
            {account.email}
          </AppText>
        </Column>
      </Row>
    </SummarySurface>
  );
}
