import type { ReactElement } from 'react';

import { ChangePasswordScreen } from '@/features/account/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/features/account/DeleteAccountScreen';
import { MoreScreen } from '@/features/account/MoreScreen';
import { BookingDetailScreen } from '@/features/bookings/BookingDetailScreen';
import { BookingsScreen } from '@/features/bookings/BookingsScreen';
import { EditBookingScreen } from '@/features/bookings/form/EditBookingScreen';
import { NewBookingScreen } from '@/features/bookings/form/NewBookingScreen';
import { ClientDetailScreen } from '@/features/clients/ClientDetailScreen';
import { ClientFormScreen } from '@/features/clients/ClientFormScreen';
import { ClientsScreen } from '@/features/clients/ClientsScreen';
import { CompanyProfileScreen } from '@/features/company/CompanyProfileScreen';
import { ContractTermsScreen } from '@/features/company/ContractTermsScreen';
import { DashboardScreen } from '@/features/dashboard/DashboardScreen';
import { DriverDetailScreen } from '@/features/drivers/DriverDetailScreen';
import { DriverFormScreen } from '@/features/drivers/DriverFormScreen';
import { DriversScreen } from '@/features/drivers/DriversScreen';
import { ExpenseFormScreen } from '@/features/expenses/ExpenseFormScreen';
import { FinanceScreen } from '@/features/finance/FinanceScreen';
import { IndicatorScreen } from '@/features/finance/IndicatorScreen';
import { OpenBalancesScreen } from '@/features/finance/OpenBalancesScreen';
import { RecordBatchPaymentScreen } from '@/features/payments/batch/RecordBatchPaymentScreen';
import { EditPaymentScreen } from '@/features/payments/EditPaymentScreen';
import { OpenBookingPickerScreen } from '@/features/payments/OpenBookingPickerScreen';
import { PaymentDetailScreen } from '@/features/payments/PaymentDetailScreen';
import { usePendingPaymentLookup } from '@/features/payments/pending/usePendingPaymentLookup';
import { RecordPaymentScreen } from '@/features/payments/RecordPaymentScreen';

import { formOptions, Stack, stackOptions, Tab, TabNavigator } from './navigators';

function OperatorTabs(): ReactElement {
  return (
    <TabNavigator>
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Bookings" component={BookingsScreen} />
      <Tab.Screen name="Clients" component={ClientsScreen} />
      <Tab.Screen name="Finance" component={FinanceScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </TabNavigator>
  );
}

export function OperatorNavigator(): ReactElement {
  usePendingPaymentLookup();
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Tabs" component={OperatorTabs} />
      <Stack.Screen name="BookingDetail" component={BookingDetailScreen} />
      <Stack.Screen name="ClientDetail" component={ClientDetailScreen} />
      <Stack.Screen name="PaymentDetail" component={PaymentDetailScreen} />
      <Stack.Screen name="Indicator" component={IndicatorScreen} />
      <Stack.Screen name="OpenBalances" component={OpenBalancesScreen} />
      <Stack.Screen name="Drivers" component={DriversScreen} />
      <Stack.Screen name="DriverDetail" component={DriverDetailScreen} />
      <Stack.Group screenOptions={formOptions}>
        <Stack.Screen name="NewBooking" component={NewBookingScreen} />
        <Stack.Screen name="EditBooking" component={EditBookingScreen} />
        <Stack.Screen name="ClientForm" component={ClientFormScreen} />
        <Stack.Screen name="OpenBookingPicker" component={OpenBookingPickerScreen} />
        <Stack.Screen name="RecordPayment" component={RecordPaymentScreen} />
        <Stack.Screen name="RecordBatchPayment" component={RecordBatchPaymentScreen} />
        <Stack.Screen name="EditPayment" component={EditPaymentScreen} />
        <Stack.Screen name="ExpenseForm" component={ExpenseFormScreen} />
        <Stack.Screen name="DriverForm" component={DriverFormScreen} />
        <Stack.Screen name="CompanyProfile" component={CompanyProfileScreen} />
        <Stack.Screen name="ContractTerms" component={ContractTermsScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
