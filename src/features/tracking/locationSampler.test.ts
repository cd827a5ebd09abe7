import { AppState, type AppStateStatus } from 'react-native';

import { PING_INTERVAL_MS, startLocationSampler } from './locationSampler';
import { useLocationStatusStore } from './locationStatus';

const POSITION = { lat: -23.5614, lng: -46.6559 };

let stopSampler: () => void;

async function startSampler({ isGranted = true, positionDelayMs = 0 } = {}) {
  const location = {
    hasPermission: jest.fn().mockResolvedValue(isGranted),
    requestPermission: jest.fn().mockResolvedValue(isGranted),
    getCurrentPosition: jest
      .fn()
      .mockImplementation(
        () => new Promise((resolve) => setTimeout(resolve, positionDelayMs, POSITION)),
      ),
    openSettings: jest.fn(),
  };
  const recordPosition = jest.fn();
  stopSampler = startLocationSampler(location, recordPosition);
  await advanceTime();
  return { location, recordPosition };
}

/** The extra millisecond lets the last position arrive. */
function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs + 1);
}

function setAppState(state: AppStateStatus) {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);
  return advanceTime();
}

function getStatus() {
  return useLocationStatusStore.getState().status;
}

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
});

afterEach(() => {
  stopSampler();
  jest.useRealTimers();
});

it('records a position as soon as it starts', async () => {
  const { recordPosition } = await startSampler();

  expect(recordPosition.mock.calls).toEqual([[POSITION]]);
  expect(getStatus()).toBe('sharing');
});

it('records a position every 30 s', async () => {
  const { recordPosition } = await startSampler();

  await advanceTime(90_000);

  expect(recordPosition).toHaveBeenCalledTimes(4);
});

it('records nothing in the background', async () => {
  const { recordPosition } = await startSampler();

  await setAppState('background');
  await advanceTime(3 * PING_INTERVAL_MS);

  expect(recordPosition).toHaveBeenCalledTimes(1);
});

it('records a position on returning to the foreground', async () => {
  const { recordPosition } = await startSampler();

  await setAppState('background');
  await setAppState('active');

  expect(recordPosition).toHaveBeenCalledTimes(2);
});

it('reports a denied permission and reads no position', async () => {
  const { location } = await startSampler({ isGranted: false });

  expect(getStatus()).toBe('denied');
  expect(location.getCurrentPosition).not.toHaveBeenCalled();
});

it('prompts for a denied permission only once', async () => {
  const { location } = await startSampler({ isGranted: false });

  await setAppState('active');
  await advanceTime(PING_INTERVAL_MS);

  expect(location.requestPermission).toHaveBeenCalledTimes(1);
});

it('clears the denial on return from the settings, before a position arrives', async () => {
  const { location } = await startSampler({ isGranted: false, positionDelayMs: 10_000 });

  await setAppState('background');
  location.hasPermission.mockResolvedValue(true);
  await setAppState('active');

  expect(getStatus()).toBe('locating');
});

it('reports an unavailable position until the next one arrives', async () => {
  const { location } = await startSampler();
  location.getCurrentPosition.mockRejectedValueOnce(new Error('Location services are off.'));

  await advanceTime(PING_INTERVAL_MS);
  expect(getStatus()).toBe('unavailable');

  await advanceTime(PING_INTERVAL_MS);
  expect(getStatus()).toBe('sharing');
});

it('discards a position that arrives after it was stopped', async () => {
  const { recordPosition } = await startSampler({ positionDelayMs: 10_000 });

  stopSampler();
  await advanceTime(2 * PING_INTERVAL_MS);

  expect(recordPosition).not.toHaveBeenCalled();
  expect(getStatus()).toBeNull();
});
