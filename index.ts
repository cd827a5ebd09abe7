import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement, type ReactElement } from 'react';

import { App } from '@/App';
import { resolveApiUrl } from '@/services/expo/apiUrl';
import { expoDeviceServices } from '@/services/expo/deviceServices';

const apiUrl = resolveApiUrl({
  configuredUrl: process.env.EXPO_PUBLIC_API_URL,
  hostUri: Constants.expoConfig?.hostUri,
  isDevelopment: __DEV__,
});

function PhoneApp(): ReactElement {
  return createElement(App, { services: expoDeviceServices, apiUrl });
}

registerRootComponent(PhoneApp);
