import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { NoSearchResults, SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import { spacing } from '@/constants/theme';
import { BookingRow } from '@/features/bookings/BookingRow';
import { useBookings } from '@/features/bookings/queries';
import { useSearch } from '@/hooks/useSearch';

import type { LinkedBooking } from './expenseSchema';

interface BookingSearchProps {
  /** The code of the linked booking, or an empty string. */
  linkedCode: string;
  /** Receives null when the link is removed. */
  onSelect(booking: LinkedBooking | null): void;
}

function BookingSearch({ linkedCode, onSelect }: BookingSearchProps): ReactElement {
  const { t } = useTranslation();
  const search = useSearch();
  const query = useBookings({ order: 'desc', search: search.term });
  const noBookings = (
    <EmptyState
      icon="car-sport-outline"
      title={t('finance.expense.booking.emptyTitle')}
      message={t('finance.expense.booking.emptyMessage')}
    />
  );

  return (
    <>
      <Column gap="sm" style={styles.toolbar}>
        <SearchField label={t('payments.picker.search')} search={search} />
        {linkedCode !== '' && (
          <Button
            isCompact
            variant="outlined"
            icon="unlink-outline"
            label={t('finance.expense.booking.unlink', { code: linkedCode })}
            onPress={() => onSelect(null)}
          />
        )}
      </Column>
      <PagedList
        query={query}
        getKey={(booking) => booking.id}
        renderItem={(booking) => (
          <BookingRow
            booking={booking}
            cents={booking.price_cents}
            onPress={() => onSelect(booking)}
          />
        )}
        empty={search.term ? <NoSearchResults search={search} /> : noBookings}
      />
    </>
  );
}

export function BookingPickerSheet({
  onDismiss,
  ...searchProps
}: BookingSearchProps & { onDismiss(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet hasList title={t('finance.expense.booking.choose')} onDismiss={onDismiss}>
      <BookingSearch {...searchProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
