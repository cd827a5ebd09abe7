import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import type { StackParamList } from '@/navigation/types';

interface NoBookingsProps {
  title: string;
  message: string;
  formParams?: StackParamList['NewBooking'];
}

/** The empty state of a list of bookings, with its create button. */
export function NoBookings({ formParams, ...textProps }: NoBookingsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="car-sport-outline"
      action={{
        label: t('bookings.new'),
        icon: 'add',
        onPress: () => navigation.navigate('NewBooking', formParams),
      }}
      {...textProps}
    />
  );
}
