import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { MapProps } from '@/services/types';

import { FakeStreets } from './FakeStreets';

/** Tests read the marker from the `data-lat`, `data-lng` and `fill` attributes of `map-marker`. */
export function FakeMap({
  position,
  markerColor,
  accessibilityLabel,
  onLoadError,
}: MapProps): ReactElement | null {
  const [failsToLoad] = useState(window.trajetoPreview?.mapFailsToLoad);
  const reportLoadError = useEffectEvent(onLoadError);
  useEffect(() => {
    if (failsToLoad) reportLoadError();
  }, [failsToLoad]);

  if (failsToLoad) return null;
  return (
    <View role="img" aria-label={accessibilityLabel} style={styles.map}>
      <Svg
        viewBox="-200 -200 400 400"
        preserveAspectRatio="xMidYMid slice"
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
      >
        <FakeStreets position={position} />
        <Circle r={24} fill={markerColor} opacity={0.2} />
        <circle
          data-testid="map-marker"
          data-lat={position.lat}
          data-lng={position.lng}
          r={10}
          fill={markerColor}
          stroke="white"
          strokeWidth={3}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, overflow: 'hidden' } });
