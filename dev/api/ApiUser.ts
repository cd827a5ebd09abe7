import {
  createApiClient,
  getData,
  type ApiAddress,
  type ApiClient,
  type Schemas,
} from './apiClient';

export interface Credentials {
  email: string;
  password: string;
}

type OdometerReadings = Omit<Schemas['StatusChange'], 'status'>;

export function signUp(
  address: ApiAddress,
  body: Schemas['SignupRequest'],
): Promise<Schemas['Session']> {
  return getData(createApiClient(address).POST('/auth/signup', { body }));
}

/** A signed-in account, with the requests that both roles may send. */
export class ApiUser {
  readonly api: ApiClient;

  constructor(
    readonly address: ApiAddress,
    readonly credentials: Credentials,
    readonly session: Schemas['Session'],
  ) {
    this.api = createApiClient(address, session.token);
  }

  /** Signs in again. Revoking the returned session leaves `api` signed in. */
  createSession(): Promise<Schemas['Session']> {
    return getData(createApiClient(this.address).POST('/auth/login', { body: this.credentials }));
  }

  async changeStatus(
    bookingId: string,
    status: Schemas['BookingStatus'],
    readings: OdometerReadings = {},
  ): Promise<void> {
    await getData(
      this.api.POST('/bookings/{id}/status', {
        params: { path: { id: bookingId } },
        body: { status, ...readings },
      }),
    );
  }

  /** Only the driver of a booking in progress may send a ping. */
  createPing(
    bookingId: string,
    fields: Partial<Schemas['PingInput']> = {},
  ): Promise<Schemas['Ping']> {
    return getData(
      this.api.POST('/bookings/{id}/pings', {
        params: { path: { id: bookingId } },
        body: { lat: -23.5961, lng: -46.6712, recorded_at: new Date().toISOString(), ...fields },
      }),
    );
  }
}
