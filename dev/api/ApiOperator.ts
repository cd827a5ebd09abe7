import { randomUUID } from 'node:crypto';

import { getData, type ApiAddress, type Schemas } from './apiClient';
import { ApiUser, signUp, type Credentials } from './ApiUser';
import { getRelativeDate, toInstant } from './calendar';

type PaymentFields = Pick<Schemas['PaymentInput'], 'booking_id' | 'amount_cents'> &
  Partial<Schemas['PaymentInput']>;
type PaymentBatchFields = Pick<Schemas['PaymentBatchInput'], 'allocations'> &
  Partial<Schemas['PaymentBatchInput']>;

/** An operator's account. Each builder fills the fields that the caller omits. */
export class ApiOperator extends ApiUser {
  static async createCompany(
    address: ApiAddress,
    credentials: Credentials,
    companyName: string,
  ): Promise<ApiOperator> {
    const session = await signUp(address, { ...credentials, company_name: companyName });
    return new ApiOperator(address, credentials, session);
  }

  updateCompany(body: Schemas['CompanyPatch']): Promise<Schemas['Company']> {
    return getData(this.api.PATCH('/company', { body }));
  }

  createClient(fields: Partial<Schemas['ClientInput']> = {}): Promise<Schemas['Client']> {
    const body = { name: 'Mariana Costa', phone: '(11) 98765-4310', ...fields };
    return getData(this.api.POST('/clients', { body }));
  }

  createDriver(fields: Partial<Schemas['DriverInput']> = {}): Promise<Schemas['Driver']> {
    const body = {
      name: 'Paulo Reis',
      phone: '(11) 99812-4477',
      licence_no: '04871236590',
      licence_expiry: getRelativeDate(700),
      vehicle: 'Toyota Corolla',
      plate: 'FTR4B21',
      ...fields,
    };
    return getData(this.api.POST('/drivers', { body }));
  }

  createInvite(driverId: string): Promise<Schemas['Invite']> {
    return getData(this.api.POST('/drivers/{id}/invite', { params: { path: { id: driverId } } }));
  }

  /** Invites the driver and redeems the code. The login has the operator's password. */
  async createDriverLogin(
    driverId: string,
    email = `driver-${driverId}@example.com`,
  ): Promise<ApiUser> {
    const { invite_code } = await this.createInvite(driverId);
    const credentials = { email, password: this.credentials.password };
    const session = await signUp(this.address, { ...credentials, invite_code });
    return new ApiUser(this.address, credentials, session);
  }

  /** Also creates a client if `fields` has no `client_id`. */
  async createBooking(
    fields: Partial<Schemas['BookingInput']> = {},
  ): Promise<Schemas['BookingDetail']> {
    const body = {
      pickup_address: 'GRU Airport, Terminal 3',
      dropoff_address: 'Alameda Santos, 2233',
      pickup_at: toInstant(getRelativeDate(0), '14:15'),
      passengers: 2,
      price_cents: 30_000,
      ...fields,
      client_id: fields.client_id ?? (await this.createClient()).id,
    };
    return getData(this.api.POST('/bookings', { body }));
  }

  createPayment(fields: PaymentFields): Promise<Schemas['Payment']> {
    return getData(
      this.api.POST('/payments', {
        body: { id: randomUUID(), method: 'pix', paid_at: getRelativeDate(0), ...fields },
      }),
    );
  }

  createPaymentBatch(fields: PaymentBatchFields): Promise<Schemas['PaymentBatch']> {
    return getData(
      this.api.POST('/payments/batch', {
        body: { id: randomUUID(), method: 'transfer', paid_at: getRelativeDate(0), ...fields },
      }),
    );
  }

  async listPayments(bookingId: string): Promise<Schemas['Payment'][]> {
    const params = { query: { booking_id: bookingId } };
    return (await getData(this.api.GET('/payments', { params }))).items;
  }

  voidPayment(paymentId: string): Promise<Schemas['Payment']> {
    return getData(this.api.DELETE('/payments/{id}', { params: { path: { id: paymentId } } }));
  }

  createExpense(fields: Partial<Schemas['ExpenseInput']> = {}): Promise<Schemas['Expense']> {
    return getData(
      this.api.POST('/expenses', {
        body: {
          category: 'fuel',
          amount_cents: 15_000,
          spent_at: getRelativeDate(0),
          description: '',
          ...fields,
        },
      }),
    );
  }
}
