import { useTranslation } from 'react-i18next';

import { changeBookingStatus } from '@/api/bookings';
import type { Booking, BookingStatus } from '@/api/types';
import { useRecordMutation } from '@/api/useRecordMutation';
import type { SheetAction } from '@/components/ActionSheet';
import type { IconName } from '@/components/Icon';
import { requestConfirmation } from '@/store/confirmation';
import { showSuccess } from '@/store/snackbar';
import { showError } from '@/utils/errorMessages';

import { getBookingKey } from '../queries';
import { statusTones } from '../StatusBadge';

const statusIcons: Record<BookingStatus, IconName> = {
  scheduled: 'calendar-outline',
  confirmed: 'checkmark-outline',
  in_progress: 'navigate-outline',
  completed: 'flag-outline',
  cancelled: 'close-circle-outline',
};

/** One action for each status that the server allows next. */
export function useStatusActions(booking: Booking): { actions: SheetAction[]; isPending: boolean } {
  const { t } = useTranslation();
  const { mutateAsync, isPending } = useRecordMutation(
    'booking',
    (status: BookingStatus) => changeBookingStatus(booking.id, { status }),
    getBookingKey,
  );

  function confirmCancellation(): Promise<boolean> {
    return requestConfirmation({
      title: t('bookings.status.cancelTitle', { code: booking.code }),
      message: t('bookings.status.cancelMessage'),
      confirmLabel: t('bookings.status.actions.cancelled'),
      cancelLabel: t('bookings.status.keep'),
      isDestructive: true,
    });
  }

  async function changeStatus(status: BookingStatus): Promise<void> {
    if (status !== 'cancelled' || (await confirmCancellation())) {
      const message = t('bookings.status.changed', { status: t(`bookings.statuses.${status}`) });
      await mutateAsync(status).then(() => showSuccess(message), showError);
    }
  }

  const isReopening = booking.status === 'completed';
  const actions = booking.allowed_statuses.map((status): SheetAction => ({
    label: isReopening ? t('bookings.status.reopen') : t(`bookings.status.actions.${status}`),
    icon: isReopening ? 'refresh-outline' : statusIcons[status],
    tone: statusTones[status],
    isWrite: true,
    onPress: () => changeStatus(status),
  }));
  return { actions, isPending };
}
