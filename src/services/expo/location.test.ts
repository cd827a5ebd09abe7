import * as Location from 'expo-location';

import { expoLocation } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const location = jest.mocked(Location);
const POSITION = { coords: { latitude: -23.56, longitude: -46.65 } } as Location.LocationObject;

function createPermission(granted: boolean, canAskAgain = true) {
  return { granted, canAskAgain } as Location.LocationPermissionResponse;
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  location.hasServicesEnabledAsync.mockResolvedValue(true);
});

afterEach(() => jest.useRealTimers());

describe('hasPermission', () => {
  it.each([true, false])('returns granted = %s without prompting', async (granted) => {
    location.getForegroundPermissionsAsync.mockResolvedValue(createPermission(granted));

    expect(await expoLocation.hasPermission()).toBe(granted);
    expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('requestPermission', () => {
  it.each([true, false])('returns the answer granted = %s to the prompt', async (granted) => {
    location.getForegroundPermissionsAsync.mockResolvedValue(createPermission(false));
    location.requestForegroundPermissionsAsync.mockResolvedValue(createPermission(granted));

    expect(await expoLocation.requestPermission()).toBe(granted);
  });

  it.each([
    { state: 'granted', permission: createPermission(true) },
    { state: 'permanently denied', permission: createPermission(false, false) },
  ])('does not prompt when the permission is $state', async ({ permission }) => {
    location.getForegroundPermissionsAsync.mockResolvedValue(permission);

    expect(await expoLocation.requestPermission()).toBe(permission.granted);
    expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('getCurrentPosition', () => {
  it('returns the coordinates', async () => {
    location.getCurrentPositionAsync.mockResolvedValue(POSITION);

    expect(await expoLocation.getCurrentPosition()).toEqual({ lat: -23.56, lng: -46.65 });
  });

  it('clears its timeout once a position arrives', async () => {
    location.getCurrentPositionAsync.mockResolvedValue(POSITION);

    await expoLocation.getCurrentPosition();

    expect(jest.getTimerCount()).toBe(0);
  });

  it('rejects when location services are off', async () => {
    location.hasServicesEnabledAsync.mockResolvedValue(false);

    await expect(expoLocation.getCurrentPosition()).rejects.toThrow('Location services are off.');
  });

  it('rejects when the permission was revoked', async () => {
    location.getCurrentPositionAsync.mockRejectedValue(new Error('Not authorized'));

    await expect(expoLocation.getCurrentPosition()).rejects.toThrow('Not authorized');
  });

  it('rejects when no position arrives within 20 s', async () => {
    location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

    await Promise.all([
      expect(expoLocation.getCurrentPosition()).rejects.toThrow('20000 ms'),
      jest.advanceTimersByTimeAsync(20_000),
    ]);
  });
});
