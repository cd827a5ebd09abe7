import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/api/types';
import { RowGroup } from '@/components/Card';
import { ContactRow } from '@/components/ContactRow';

export function ContactRows({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { driver_id: driverId, driver_name: driverName, driver_phone: driverPhone } = booking;
  return (
    <RowGroup>
      <ContactRow
        name={booking.client_name}
        phone={booking.client_phone}
        roleLabel={t('bookings.fields.client')}
        onPress={() => navigation.navigate('ClientDetail', { clientId: booking.client_id })}
      />
      {driverId && driverName && driverPhone && (
        <ContactRow
          name={driverName}
          phone={driverPhone}
          roleLabel={t('bookings.fields.driver')}
          tone="progress"
          onPress={() => navigation.navigate('DriverDetail', { driverId })}
        />
      )}
    </RowGroup>
  );
}
