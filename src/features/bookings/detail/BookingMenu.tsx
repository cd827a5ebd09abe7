import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteBooking, fetchBooking } from '@/api/bookings';
import type { Booking, BookingDetail } from '@/api/types';
import { useRecordMutation } from '@/api/useRecordMutation';
import { ActionMenu } from '@/components/ActionMenu';
import { deleteStoredDocuments } from '@/features/documents/storedDocuments';
import { useGoBackIfFocused } from '@/hooks/useGoBackIfFocused';
import { useDeviceServices } from '@/services/DeviceServicesContext';
import { requestConfirmation } from '@/store/confirmation';
import { rejectIfSessionEnds } from '@/store/session';
import { showSuccess } from '@/store/snackbar';
import { showError } from '@/utils/errorMessages';
import { formatMoney } from '@/utils/money';
import { joinLines } from '@/utils/text';

export function BookingMenu({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBackIfFocused = useGoBackIfFocused();
  const { fileStorage } = useDeviceServices();
  const deletion = useRecordMutation('booking', deleteBooking);
  const { id, code } = booking;

  function confirmDeletion({ payments, paid_cents: paidCents }: BookingDetail): Promise<boolean> {
    const count = payments.filter((payment) => payment.voided_at === null).length;
    return requestConfirmation({
      title: t('bookings.deletion.title', { code }),
      message: joinLines(
        count > 0 && t('bookings.deletion.payments', { count, amount: formatMoney(paidCents) }),
        t('bookings.deletion.message'),
      ),
      confirmLabel: t('bookings.deletion.action'),
      isDestructive: true,
    });
  }

  async function deleteAfterConfirmation(): Promise<void> {
    // The confirmation states the money that will leave the totals, so it must not be cached.
    if (await confirmDeletion(await rejectIfSessionEnds(fetchBooking(id)))) {
      await deletion.mutateAsync(id);
      goBackIfFocused();
      showSuccess(t('bookings.deletion.success'));
      await deleteStoredDocuments(fileStorage, booking);
    }
  }

  return (
    <ActionMenu
      title={code}
      actions={[
        {
          label: t('bookings.recordExpense'),
          description: t('bookings.recordExpenseHint'),
          icon: 'receipt-outline',
          tone: 'warning',
          onPress: () => navigation.navigate('ExpenseForm', { booking: { id, code } }),
        },
        {
          label: t('bookings.deletion.action'),
          icon: 'trash-outline',
          tone: 'error',
          isWrite: true,
          onPress: () => deleteAfterConfirmation().catch(showError),
        },
      ]}
    />
  );
}
