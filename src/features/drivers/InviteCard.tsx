import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { createInvite } from '@/api/drivers';
import type { Driver } from '@/api/types';
import { useRecordMutation } from '@/api/useRecordMutation';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SubmitButton } from '@/components/form/SubmitButton';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { SummarySurface } from '@/components/SummaryCard';
import { useAccount } from '@/features/auth/useAccount';
import { useDeviceServices } from '@/services/DeviceServicesContext';
import { requestConfirmation } from '@/store/confirmation';
import { showSuccess } from '@/store/snackbar';
import { showError } from '@/utils/errorMessages';

import { buildInviteMessage, describeInviteExpiry, getOpenInvite, type Invite } from './invite';
import { getDriverKey } from './queries';

const CODE_LETTER_SPACING = 6;

function InviteCode({ invite }: { invite: Invite }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDeviceServices();
  const account = useAccount();
  return (
    <SummarySurface>
      <Column gap="xs" align="center">
        <AppText variant="label" color="summaryLabel">
          {t('auth.join.inviteCode')}
        </AppText>
        <AppText
          selectable
          testID="invite-code"
          variant="display"
          color="summaryText"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.code}
        >
          {invite.invite_code}
        </AppText>
        <AppText variant="caption" color="summaryLabel" align="center">
          {describeInviteExpiry(invite)}
        </AppText>
      </Column>
      <Button
        isCompact
        icon="share-outline"
        label={t('drivers.invite.share')}
        onPress={() =>
          sharing.shareText(buildInviteMessage(account.company_name, invite)).catch(showError)
        }
      />
    </SummarySurface>
  );
}

/** Whether the driver has joined, their open invite, and the button that creates one. */
export function InviteCard({ driver }: { driver: Driver }): ReactElement {
  const { t } = useTranslation();
  const invite = getOpenInvite(driver);
  const invitedStatus = invite ? 'invited' : 'notInvited';
  const status = driver.has_login ? 'joined' : invitedStatus;
  const isFirstInvite = status === 'notInvited';
  const creation = useRecordMutation(
    'driver',
    async (): Promise<Driver> => {
      const { invite_code, expires_at } = await createInvite(driver.id);
      return { ...driver, invite_code, invite_expires_at: expires_at };
    },
    getDriverKey,
  );

  async function inviteDriver(): Promise<void> {
    if (isFirstInvite) {
      // The code replaces the button, where a snackbar would cover it on a small phone.
      await creation.mutateAsync();
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: t('drivers.invite.replaceTitle'),
      message: driver.has_login
        ? t('drivers.invite.replaceLogin', { name: driver.name })
        : t('drivers.invite.replaceCode'),
      confirmLabel: t('drivers.invite.replace'),
    });
    if (isConfirmed) {
      await creation.mutateAsync();
      showSuccess(t('drivers.invite.created'));
    }
  }

  return (
    <>
      {invite && <InviteCode invite={invite} />}
      <Card>
        <Row gap="md" align="flex-start">
          <IconTile
            icon={driver.has_login ? 'checkmark-circle-outline' : 'phone-portrait-outline'}
            tone={driver.has_login ? 'success' : 'accent'}
          />
          <Column fill>
            <AppText variant="bodyStrong">{t(`drivers.access.${status}.title`)}</AppText>
            <AppText variant="caption" color="textTertiary">
              {t(`drivers.access.${status}.message`)}
            </AppText>
          </Column>
        </Row>
        <SubmitButton
          isCompact
          variant={isFirstInvite ? 'primary' : 'outlined'}
          icon={isFirstInvite ? 'key-outline' : 'refresh'}
          label={t(isFirstInvite ? 'drivers.invite.create' : 'drivers.invite.replace')}
          isLoading={creation.isPending}
          onPress={() => inviteDriver().catch(showError)}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  // The padding offsets the spacing after the last character, which would shift the code left.
  code: { letterSpacing: CODE_LETTER_SPACING, paddingLeft: CODE_LETTER_SPACING },
});
