import dayjs from 'dayjs';
import { t } from 'i18next';

import type { Driver, Schemas } from '@/api/types';
import { formatShortDate, formatTime } from '@/utils/dates';

export type Invite = Schemas['Invite'];

/** The driver's invite, unless it has expired since the record was cached. */
export function getOpenInvite(
  driver: Pick<Driver, 'invite_code' | 'invite_expires_at'>,
): Invite | null {
  const { invite_code, invite_expires_at: expires_at } = driver;
  return invite_code && expires_at && dayjs().isBefore(expires_at)
    ? { invite_code, expires_at }
    : null;
}

export function describeInviteExpiry({ expires_at: expiresAt }: Invite): string {
  return t('drivers.invite.expiry', {
    date: formatShortDate(expiresAt),
    time: formatTime(expiresAt),
  });
}

export function buildInviteMessage(companyName: string, invite: Invite): string {
  return t('drivers.invite.message', {
    company: companyName,
    joinLabel: t('auth.signIn.join'),
    code: invite.invite_code,
    expiry: describeInviteExpiry(invite),
  });
}
