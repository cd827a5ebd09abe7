import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingStatus } from '@/api/types';
import { Badge } from '@/components/Badge';
import type { IconName } from '@/components/Icon';
import type { Tone } from '@/constants/theme';

export const statusTones: Record<BookingStatus, Tone> = {
  scheduled: 'neutral',
  confirmed: 'accent',
  in_progress: 'progress',
  completed: 'success',
  cancelled: 'error',
};

interface StatusBadgeProps {
  status: BookingStatus;
  trailingIcon?: IconName;
}

export function StatusBadge({ status, trailingIcon }: StatusBadgeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`bookings.statuses.${status}`)}
      tone={statusTones[status]}
      trailingIcon={trailingIcon}
    />
  );
}
