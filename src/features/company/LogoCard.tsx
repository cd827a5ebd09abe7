import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { deleteLogo, LOGO_MIME_TYPE, uploadLogo } from '@/api/company';
import type { Company } from '@/api/types';
import { useRecordMutation } from '@/api/useRecordMutation';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { useDeviceServices } from '@/services/DeviceServicesContext';
import { requestConfirmation } from '@/store/confirmation';
import { useIsOnline } from '@/store/connectivity';
import { showFailure, showSuccess } from '@/store/snackbar';
import { showError } from '@/utils/errorMessages';

import { CompanyLogo } from './CompanyLogo';
import { getCompanyKey, useLogo } from './queries';

/** A logo change is saved at once, apart from the form around the card. */
export function LogoCard({ company }: { company: Company }): ReactElement {
  const { t } = useTranslation();
  const { imagePicker, fileStorage } = useDeviceServices();
  const logoUri = useLogo(company);
  const upload = useRecordMutation('company', uploadLogo, getCompanyKey);
  const deletion = useRecordMutation('company', deleteLogo, getCompanyKey);
  const isOnline = useIsOnline();
  const hasLogo = company.logo_url !== null;

  async function replaceLogo(): Promise<void> {
    const uri = await imagePicker.pickLogo().catch(() => showFailure(t('company.logo.unreadable')));
    if (uri) {
      await upload.mutateAsync(await fileStorage.createUploadPart(uri, 'logo.png', LOGO_MIME_TYPE));
      showSuccess(t('company.logo.saved'));
    }
  }

  async function removeAfterConfirmation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('company.logo.removeTitle'),
      message: t('company.logo.removeMessage'),
      confirmLabel: t('company.logo.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletion.mutateAsync();
      showSuccess(t('company.logo.removed'));
    }
  }

  return (
    <Card>
      <Row gap="lg">
        <CompanyLogo name={company.name} uri={logoUri} />
        <Column fill>
          <AppText variant="bodyStrong">{t('company.logo.label')}</AppText>
          <AppText variant="caption" color="textTertiary">
            {t('company.logo.hint')}
          </AppText>
        </Column>
      </Row>
      <Row wrap justify="center">
        <Button
          isCompact
          variant="outlined"
          icon="image-outline"
          label={t(hasLogo ? 'company.logo.replace' : 'company.logo.choose')}
          isLoading={upload.isPending}
          disabled={!isOnline || deletion.isPending}
          onPress={() => replaceLogo().catch(showError)}
          style={styles.mainButton}
        />
        {hasLogo && (
          <Button
            variant="destructiveText"
            label={t('company.logo.remove')}
            isLoading={deletion.isPending}
            disabled={!isOnline || upload.isPending}
            onPress={() => removeAfterConfirmation().catch(showError)}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ mainButton: { flexGrow: 1, flexShrink: 1 } });
