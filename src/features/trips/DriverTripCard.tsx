import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DriverBooking } from '@/api/types';
import { TripCard } from '@/features/bookings/TripCard';
import { joinDetails } from '@/utils/text';

export function DriverTripCard({ trip }: { trip: DriverBooking }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TripCard
      booking={trip}
      subtitle={joinDetails(trip.code, t('trips.passengerCount', { count: trip.passengers }))}
      onPress={() => navigation.navigate('Trip', { bookingId: trip.id })}
    />
  );
}
