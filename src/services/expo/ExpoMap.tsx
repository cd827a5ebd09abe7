import Constants from 'expo-constants';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import type { MapProps } from '../types';

/** react-native-maps has no error event: with a refused key or no network, the map stays blank. */
const LOAD_TIMEOUT_MS = 15_000;
const INITIAL_SPAN_DEGREES = 0.02;
const HALO_SIZE = 36;
const DOT_SIZE = 18;

export function ExpoMap({
  position,
  markerColor,
  accessibilityLabel,
  onLoadError,
}: MapProps): ReactElement | null {
  const hasGoogleMapsKey = Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true;
  // Without a key, iOS uses Apple Maps, and Android's native view crashes when it is created.
  const isAvailable = hasGoogleMapsKey || Platform.OS === 'ios';
  const { lat: latitude, lng: longitude } = position;
  const mapRef = useRef<MapView>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const reportLoadError = useEffectEvent(onLoadError);

  useEffect(() => {
    if (isLoaded) return undefined;
    const timer = setTimeout(() => reportLoadError(), isAvailable ? LOAD_TIMEOUT_MS : 0);
    return () => clearTimeout(timer);
  }, [isAvailable, isLoaded]);

  useEffect(() => {
    if (isLoaded) mapRef.current?.animateCamera({ center: { latitude, longitude } });
  }, [isLoaded, latitude, longitude]);

  if (!isAvailable) return null;
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      style={styles.map}
    >
      <MapView
        ref={mapRef}
        style={styles.map}
        provider={hasGoogleMapsKey ? PROVIDER_GOOGLE : undefined}
        initialRegion={{
          latitude,
          longitude,
          latitudeDelta: INITIAL_SPAN_DEGREES,
          longitudeDelta: INITIAL_SPAN_DEGREES,
        }}
        // A drag scrolls the screen that contains the map.
        scrollEnabled={false}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        onMapLoaded={() => setIsLoaded(true)}
        // Apple Maps never calls `onMapLoaded`.
        onMapReady={hasGoogleMapsKey ? undefined : () => setIsLoaded(true)}
      >
        {/* Android's `pinColor` cannot be grey. The key makes Android redraw its marker bitmap. */}
        <Marker key={markerColor} coordinate={{ latitude, longitude }} anchor={{ x: 0.5, y: 0.5 }}>
          <View style={styles.marker}>
            <View style={[styles.halo, { backgroundColor: markerColor }]} />
            <View testID="map-marker" style={[styles.dot, { backgroundColor: markerColor }]} />
          </View>
        </Marker>
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  marker: { width: HALO_SIZE, height: HALO_SIZE, alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute', inset: 0, borderRadius: HALO_SIZE / 2, opacity: 0.25 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
});
