import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Account } from '@/api/types';
import { RowGroup } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { useCompany, useLogo } from '@/features/company/queries';

import { CompanyHeader } from './CompanyHeader';
import { TrackingRow } from './TrackingRow';

/** The part of More that reads `/company`, which a driver may not call. */
export function OperatorSettings({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: company } = useCompany();
  const logoUri = useLogo(company);

  return (
    <>
      <CompanyHeader account={account} logoUri={logoUri} />
      <Section title={t('company.more.company')}>
        <RowGroup>
          <ListRow
            leading={<IconTile icon="business-outline" />}
            title={t('company.profile.title')}
            subtitle={t('company.profile.description')}
            onPress={() => navigation.navigate('CompanyProfile')}
          />
          <ListRow
            leading={<IconTile icon="document-text-outline" tone="warning" />}
            title={t('company.terms.title')}
            subtitle={t('company.terms.description')}
            onPress={() => navigation.navigate('ContractTerms')}
          />
          <ListRow
            leading={<IconTile icon="id-card-outline" tone="progress" />}
            title={t('drivers.title')}
            subtitle={t('drivers.description')}
            onPress={() => navigation.navigate('Drivers')}
          />
          <TrackingRow isEnabled={(company ?? account).tracking_enabled} />
        </RowGroup>
      </Section>
    </>
  );
}
