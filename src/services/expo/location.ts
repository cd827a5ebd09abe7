import * as Location from 'expo-location';
import { Linking } from 'react-native';

import type { LocationService } from '../types';

/** Below the 30 s between pings, so that two position requests never overlap. */
const POSITION_TIMEOUT_MS = 20_000;

/** `getCurrentPositionAsync` has no timeout, and stays pending while there is no signal. */
function getPositionWithTimeout(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position arrived within ${POSITION_TIMEOUT_MS} ms.`)),
      POSITION_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      // Android would otherwise put a system dialog in front of the driver on every ping.
      mayShowUserSettingsDialog: false,
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const expoLocation: LocationService = {
  async hasPermission() {
    return (await Location.getForegroundPermissionsAsync()).granted;
  },
  async requestPermission() {
    const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
    if (granted || !canAskAgain) return granted;
    return (await Location.requestForegroundPermissionsAsync()).granted;
  },
  async getCurrentPosition() {
    if (!(await Location.hasServicesEnabledAsync())) throw new Error('Location services are off.');
    const { coords } = await getPositionWithTimeout();
    return { lat: coords.latitude, lng: coords.longitude };
  },
  openSettings: () => Linking.openSettings(),
};
