import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Booking } from '@/api/types';
import { ActionSheet } from '@/components/ActionSheet';
import { Touchable } from '@/components/Touchable';
import { radii, sizes } from '@/constants/theme';

import { StatusBadge } from '../StatusBadge';
import { useStatusActions } from './useStatusActions';

/** The status badge, which opens the allowed status changes. */
export function StatusControl({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { actions, isPending } = useStatusActions(booking);
  const { status } = booking;

  if (actions.length === 0) {
    return <StatusBadge status={status} />;
  }
  return (
    <>
      <Touchable
        aria-label={t('bookings.status.current', { status: t(`bookings.statuses.${status}`) })}
        aria-busy={isPending}
        disabled={isPending}
        onPress={() => setIsSheetOpen(true)}
        style={styles.target}
      >
        <StatusBadge status={status} trailingIcon={isPending ? 'sync' : 'chevron-down'} />
      </Touchable>
      {isSheetOpen && (
        <ActionSheet
          title={t('bookings.status.change')}
          actions={actions}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginVertical: -10,
    borderRadius: radii.input,
  },
});
