import type { components } from './schema';

export type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type Booking = Schemas['Booking'];
export type BookingDetail = Schemas['BookingDetail'];
export type BookingStatus = Schemas['BookingStatus'];
export type Client = Schemas['Client'];
export type Company = Schemas['Company'];
export type Dashboard = Schemas['Dashboard'];
export type DocumentKind = Schemas['DocumentKind'];
export type Driver = Schemas['Driver'];
export type DriverBooking = Schemas['DriverBooking'];
export type ErrorBody = Schemas['ErrorBody'];
export type ErrorCode = Schemas['ErrorCode'];
export type Expense = Schemas['Expense'];
export type ExpenseCategory = Schemas['ExpenseCategory'];
export type FinanceSummary = Schemas['FinanceSummary'];
export type OpenBalance = Schemas['OpenBalance'];
export type Payment = Schemas['Payment'];
export type PaymentBatch = Schemas['PaymentBatch'];
export type PaymentMethod = Schemas['PaymentMethod'];
export type PaymentStatus = Schemas['PaymentStatus'];
export type Ping = Schemas['Ping'];
export type RecordType = Schemas['RecordType'];
export type Session = Schemas['Session'];
export type Transaction = Schemas['Transaction'];

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}
