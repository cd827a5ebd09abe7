import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { ApiError } from '@/api/errors';
import { createPing } from '@/api/pings';
import { queryRoots } from '@/api/queryKeys';
import type { Session } from '@/api/types';
import { SessionContext } from '@/features/auth/useAccount';
import { tripsInProgressKey } from '@/features/trips/queries';
import { DeviceServicesContext } from '@/services/DeviceServicesContext';
import type { DeviceServices, LocationService } from '@/services/types';
import { setIsOnline } from '@/store/connectivity';
import { useSessionStore } from '@/store/session';

import { PING_INTERVAL_MS } from './locationSampler';
import { TripTracker } from './TripTracker';

jest.mock('@/api/pings');
jest.mock('expo-keep-awake');
jest.mock('expo-crypto', () => ({ randomUUID: () => String(Math.random()) }));

const START_TIME = '2027-01-11T13:00:00.000Z';
const session = { token: 'driver-token', account: {} } as Session;
const location: LocationService = {
  hasPermission: async () => true,
  requestPermission: jest.fn(async () => true),
  getCurrentPosition: async () => ({ lat: -23.5614, lng: -46.6559 }),
  openSettings: jest.fn(),
};

let queryClient: QueryClient;

function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function setTripsInProgress(...ids: string[]) {
  queryClient.setQueryData(
    tripsInProgressKey,
    ids.map((id) => ({ id })),
  );
  return advanceTime();
}

function setTrackingEnabled(isEnabled: boolean) {
  queryClient.setQueryData([queryRoots.account], { tracking_enabled: isEnabled });
  return advanceTime();
}

async function setConnectivity(isOnline: boolean) {
  act(() => setIsOnline(isOnline));
  await advanceTime();
}

async function renderTracker() {
  render(
    <DeviceServicesContext value={{ location } as DeviceServices}>
      <SessionContext value={session}>
        <QueryClientProvider client={queryClient}>
          <TripTracker />
        </QueryClientProvider>
      </SessionContext>
    </DeviceServicesContext>,
  );
  await advanceTime();
}

function getPingedBookingIds() {
  return jest.mocked(createPing).mock.calls.map(([bookingId]) => bookingId);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(START_TIME) });
  jest.clearAllMocks();
  AppState.currentState = 'active';
  await AsyncStorage.clear();
  useSessionStore.setState({ session });
  setIsOnline(true);
  queryClient = new QueryClient({
    defaultOptions: { queries: { staleTime: Infinity, gcTime: Infinity } },
  });
  await setTrackingEnabled(true);
  await setTripsInProgress('trip');
});

afterEach(() => jest.useRealTimers());

it('sends the position and its time for a trip in progress in the cache', async () => {
  await renderTracker();

  expect(jest.mocked(createPing).mock.calls).toEqual([
    ['trip', { id: expect.any(String), lat: -23.5614, lng: -46.6559, recorded_at: START_TIME }],
  ]);
});

it('keeps the screen on only once a trip is in progress', async () => {
  await setTripsInProgress();
  await renderTracker();
  expect(useKeepAwake).not.toHaveBeenCalled();

  await setTripsInProgress('trip');

  expect(useKeepAwake).toHaveBeenCalled();
});

it('neither prompts nor sends while tracking is off', async () => {
  await setTrackingEnabled(false);
  await renderTracker();

  await advanceTime(PING_INTERVAL_MS);

  expect(location.requestPermission).not.toHaveBeenCalled();
  expect(getPingedBookingIds()).toEqual([]);
});

it('stops when the trip is completed', async () => {
  await renderTracker();

  await setTripsInProgress();
  await advanceTime(2 * PING_INTERVAL_MS);

  expect(getPingedBookingIds()).toEqual(['trip']);
});

it('stops when tracking is switched off', async () => {
  await renderTracker();

  await setTrackingEnabled(false);
  await advanceTime(2 * PING_INTERVAL_MS);

  expect(getPingedBookingIds()).toEqual(['trip']);
});

it('sends a ping for each trip as soon as a second one starts', async () => {
  await renderTracker();

  await setTripsInProgress('trip', 'second-trip');

  expect(getPingedBookingIds()).toEqual(['trip', 'trip', 'second-trip']);
});

it('sends the pings taken offline on reconnection, even after the trip', async () => {
  await setConnectivity(false);
  await renderTracker();
  await advanceTime(PING_INTERVAL_MS);
  await setTripsInProgress();

  await setConnectivity(true);

  expect(jest.mocked(createPing).mock.calls.map(([, body]) => body.recorded_at)).toEqual([
    START_TIME,
    '2027-01-11T13:00:30.000Z',
  ]);
});

it('retries a failed ping after the trip', async () => {
  const serverError = new ApiError(500, { code: 'internal_error', message: 'Failed' });
  jest.mocked(createPing).mockRejectedValueOnce(serverError);
  await renderTracker();
  await setTripsInProgress();

  await advanceTime(PING_INTERVAL_MS);

  expect(getPingedBookingIds()).toEqual(['trip', 'trip']);
});
