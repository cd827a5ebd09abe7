import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/App';
import type { DeviceServices } from '@/services/types';

import { FakeDatePicker } from './fakes/FakeDatePicker';
import { createFakeFileStorage } from './fakes/fakeFileStorage';
import { createFakeImagePicker } from './fakes/fakeImagePicker';
import { createFakeLocation } from './fakes/fakeLocation';
import { FakeMap } from './fakes/FakeMap';
import { createFakePrint } from './fakes/fakePrint';
import { createFakeSecureStorage } from './fakes/fakeSecureStorage';
import { createFakeSharing } from './fakes/fakeSharing';
import { initializePreviewState } from './previewState';

const MAX_PHONE_WIDTH = 600;

const state = initializePreviewState();
const services: DeviceServices = {
  secureStorage: createFakeSecureStorage(),
  print: createFakePrint(state),
  fileStorage: createFakeFileStorage(state),
  sharing: createFakeSharing(state),
  location: createFakeLocation(state),
  imagePicker: createFakeImagePicker(),
  Map: FakeMap,
  DatePicker: FakeDatePicker,
};

function Preview(): ReactElement {
  return <App services={services} apiUrl={state.apiUrl} />;
}

/** An iframe, unlike a narrow element, also gives modals and `useWindowDimensions` a phone's size. */
function PhoneFrame(): ReactElement {
  return <iframe className="phone-frame" title="Trajeto" src={window.location.href} />;
}

registerRootComponent(window.innerWidth > MAX_PHONE_WIDTH ? PhoneFrame : Preview);
