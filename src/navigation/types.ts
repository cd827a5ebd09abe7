import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PaymentMethod } from '@/api/types';

export type TabParamList = {
  Dashboard: undefined;
  Bookings: undefined;
  Clients: undefined;
  Finance: undefined;
  More: undefined;
};

export type Indicator = 'received' | 'receivable' | 'expenses' | 'completedBookings';

/** The routes of all three navigators. Each registers only those that its role may open. */
export type StackParamList = {
  SignIn: undefined;
  SignUp: undefined;
  Join: undefined;
  PasswordReset: { email: string };

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;

  Trip: { bookingId: string };

  BookingDetail: { bookingId: string };
  NewBooking: { client?: { id: string; name: string } } | undefined;
  EditBooking: { bookingId: string };
  ClientDetail: { clientId: string };
  ClientForm: { clientId: string } | undefined;
  OpenBookingPicker: undefined;
  RecordPayment: { bookingId: string };
  RecordBatchPayment: { clientId: string };
  PaymentDetail: { paymentId: string };
  EditPayment: { paymentId: string };
  Indicator: { indicator: Indicator; month: string; method?: PaymentMethod };
  OpenBalances: undefined;
  ExpenseForm: { expenseId?: string; booking?: { id: string; code: string } } | undefined;
  Drivers: undefined;
  DriverDetail: { driverId: string };
  DriverForm: { driverId: string } | undefined;
  CompanyProfile: undefined;
  ContractTerms: undefined;
};

export type StackScreenProps<Route extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Route
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation types useNavigation through this declaration merge.
    interface RootParamList extends StackParamList {}
  }
}
