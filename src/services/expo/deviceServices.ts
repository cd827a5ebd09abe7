import { NativeDatePicker } from '../NativeDatePicker';
import type { DeviceServices } from '../types';
import { ExpoMap } from './ExpoMap';
import { expoFileStorage } from './fileStorage';
import { expoImagePicker } from './imagePicker';
import { expoLocation } from './location';
import { expoPrint } from './print';
import { expoSecureStorage } from './secureStorage';
import { expoSharing } from './sharing';

export const expoDeviceServices: DeviceServices = {
  secureStorage: expoSecureStorage,
  print: expoPrint,
  fileStorage: expoFileStorage,
  sharing: expoSharing,
  location: expoLocation,
  imagePicker: expoImagePicker,
  Map: ExpoMap,
  DatePicker: NativeDatePicker,
};
