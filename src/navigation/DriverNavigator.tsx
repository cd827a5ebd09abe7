import type { ReactElement } from 'react';

import { ChangePasswordScreen } from '@/features/account/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/features/account/DeleteAccountScreen';
import { MoreScreen } from '@/features/account/MoreScreen';
import { TripTracker } from '@/features/tracking/TripTracker';
import { DriverBookingsScreen } from '@/features/trips/DriverBookingsScreen';
import { DriverDashboardScreen } from '@/features/trips/DriverDashboardScreen';
import { TripScreen } from '@/features/trips/TripScreen';

import { formOptions, Stack, stackOptions, Tab, TabNavigator } from './navigators';

function DriverTabs(): ReactElement {
  return (
    <TabNavigator>
      <Tab.Screen name="Dashboard" component={DriverDashboardScreen} />
      <Tab.Screen name="Bookings" component={DriverBookingsScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </TabNavigator>
  );
}

export function DriverNavigator(): ReactElement {
  return (
    <>
      <TripTracker />
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name="Tabs" component={DriverTabs} />
        <Stack.Screen name="Trip" component={TripScreen} />
        <Stack.Group screenOptions={formOptions}>
          <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </>
  );
}
