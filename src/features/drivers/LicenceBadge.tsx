import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import type { Tone } from '@/constants/theme';

import type { LicenceStatus } from './licence';

const licenceTones: Record<LicenceStatus, Tone> = {
  valid: 'success',
  expiring: 'warning',
  expired: 'error',
};

export function LicenceBadge({ status }: { status: LicenceStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={licenceTones[status]} label={t(`drivers.licenceStatuses.${status}`)} />;
}
