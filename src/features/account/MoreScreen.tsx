import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Screen, ScrollContent } from '@/components/Screen';
import { Section } from '@/components/Section';
import { spacing } from '@/constants/theme';
import { useAccount } from '@/features/auth/useAccount';
import { useSignOut } from '@/features/auth/useSignOut';

import { CompanyHeader } from './CompanyHeader';
import { LanguageRow } from './LanguageRow';
import { OperatorSettings } from './OperatorSettings';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const signOut = useSignOut();

  return (
    <Screen variant="tab" title={t('common.tabs.More')}>
      <ScrollContent>
        {account.role === 'operator' ? (
          <OperatorSettings account={account} />
        ) : (
          <CompanyHeader account={account} />
        )}
        <Section title={t('company.more.account')}>
          <RowGroup>
            <LanguageRow />
            <ListRow
              leading={<IconTile icon="lock-closed-outline" tone="progress" />}
              title={t('company.password.title')}
              onPress={() => navigation.navigate('ChangePassword')}
            />
            <ListRow
              leading={<IconTile icon="log-out-outline" tone="neutral" />}
              title={t('auth.signOut.confirm')}
              hasChevron={false}
              onPress={signOut}
            />
          </RowGroup>
          <RowGroup>
            <ListRow
              leading={<IconTile icon="trash-outline" tone="error" />}
              title={t('company.deletion.title')}
              titleColor="error"
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </RowGroup>
        </Section>
        <Column gap="xs" style={styles.about}>
          <AppText variant="captionStrong" color="textSecondary" align="center">
            {t('company.more.version', { version: Constants.expoConfig?.version })}
          </AppText>
          <AppText variant="caption" color="textTertiary" align="center">
            {t('company.more.statement')}
          </AppText>
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  about: { paddingTop: spacing.sm, paddingHorizontal: spacing.md },
});
