import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { MapProps } from '../types';
import { ExpoMap } from './ExpoMap';

const mockAnimateCamera = jest.fn();
const mockHasGoogleMapsKey = { ios: true, android: true };

jest.mock('expo-constants', () => ({
  get expoConfig() {
    return { extra: { hasGoogleMapsKey: mockHasGoogleMapsKey } };
  },
}));

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function MapView({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => ({ animateCamera: mockAnimateCamera }));
    return <View testID="map" {...props} />;
  }
  return { __esModule: true, default: MapView, Marker: View, PROVIDER_GOOGLE: 'google' };
});

const onLoadError = jest.fn();

function createMap(props: Partial<MapProps> = {}) {
  return (
    <ExpoMap
      position={{ lat: -23.56, lng: -46.65 }}
      markerColor="blue"
      accessibilityLabel="Driver position"
      onLoadError={onLoadError}
      {...props}
    />
  );
}

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

describe('with a Google Maps key', () => {
  beforeEach(() => {
    Object.assign(mockHasGoogleMapsKey, { ios: true, android: true });
  });

  it('uses the Google provider', () => {
    render(createMap());

    expect(screen.getByTestId('map')).toHaveProp('provider', 'google');
  });

  it('draws the marker in markerColor', () => {
    render(createMap({ markerColor: 'gray' }));

    expect(screen.getByTestId('map-marker')).toHaveStyle({ backgroundColor: 'gray' });
  });

  it('moves the camera to a new position', () => {
    render(createMap());
    fireEvent(screen.getByTestId('map'), 'mapLoaded');

    screen.rerender(createMap({ position: { lat: -23.6, lng: -46.7 } }));

    expect(mockAnimateCamera).toHaveBeenLastCalledWith({
      center: { latitude: -23.6, longitude: -46.7 },
    });
  });

  it('reports a load error when no tile loads within 15 s', () => {
    render(createMap());
    fireEvent(screen.getByTestId('map'), 'mapReady');

    advanceTime(15_000);

    expect(onLoadError).toHaveBeenCalledTimes(1);
  });

  it('reports no error once the tiles have loaded', () => {
    render(createMap());
    fireEvent(screen.getByTestId('map'), 'mapLoaded');

    advanceTime(15_000);

    expect(onLoadError).not.toHaveBeenCalled();
  });
});

describe('without a Google Maps key', () => {
  beforeEach(() => {
    Object.assign(mockHasGoogleMapsKey, { ios: false, android: false });
  });

  if (Platform.OS === 'android') {
    it('does not create the native map', () => {
      render(createMap());

      expect(screen.queryByTestId('map')).toBeNull();
    });

    it('reports a load error at once', () => {
      render(createMap());

      advanceTime(0);

      expect(onLoadError).toHaveBeenCalledTimes(1);
    });
  } else {
    it('uses Apple Maps', () => {
      render(createMap());

      expect(screen.getByTestId('map')).not.toHaveProp('provider', 'google');
    });

    it('reports no error once the map is ready', () => {
      render(createMap());
      fireEvent(screen.getByTestId('map'), 'mapReady');

      advanceTime(15_000);

      expect(onLoadError).not.toHaveBeenCalled();
    });
  }
});
