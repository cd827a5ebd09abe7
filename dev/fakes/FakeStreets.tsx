import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { Defs, G, Path, Pattern, Rect, Text } from 'react-native-svg';

import type { Coordinates } from '@/services/types';

const TILE_SIZE = 480;
const POINTS_PER_DEGREE = 60_000;
const STREETS_PATH =
  'M0 60H480M0 120H480M0 180H120M240 180H480M0 300H480M0 360H300M420 360H480M0 420H480' +
  'M80 0V120M80 240V480M120 120V240M160 0V120M160 240V480M240 0V480M300 240V480M330 0V240M420 0V480';
const AVENUES_PATH = 'M0 0H480M0 240H480M0 480H480M0 0V480M480 0V480';
const STREET_LABELS = [
  { name: 'Av. Paulista', x: 50, y: 243 },
  { name: 'Av. Paulista', x: 320, y: 243 },
  { name: 'Al. Santos', x: 170, y: 303 },
  { name: 'Al. Jaú', x: 95, y: 363 },
  { name: 'Al. Itu', x: 335, y: 423 },
  { name: 'R. São Carlos do Pinhal', x: 260, y: 183 },
  { name: 'R. Itapeva', x: 170, y: 63 },
];
const PALETTES = {
  light: {
    land: '#e9edf2',
    park: '#c8e8cf',
    street: '#ffffff',
    avenue: '#fde8b0',
    label: '#64748b',
  },
  dark: {
    land: '#1c2638',
    park: '#17392f',
    street: '#2f3d56',
    avenue: '#4a5876',
    label: '#b6c2d4',
  },
};

/** An endless street grid that scrolls as `position`, which lies at the SVG origin, changes. */
export function FakeStreets({ position }: { position: Coordinates }): ReactElement {
  const palette = PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const offsetX = (-position.lng * POINTS_PER_DEGREE) % TILE_SIZE;
  // Snapping to a street keeps the marker off the blocks.
  const offsetY = (Math.round((position.lat * POINTS_PER_DEGREE) / 60) * 60) % TILE_SIZE;
  return (
    <G transform={`rotate(28) translate(${offsetX} ${offsetY})`}>
      <Defs>
        <Pattern id="streets" width={TILE_SIZE} height={TILE_SIZE} patternUnits="userSpaceOnUse">
          <Rect width={TILE_SIZE} height={TILE_SIZE} fill={palette.land} />
          <Path d="M120 120h120v120H120zM300 300h120v120H300z" fill={palette.park} />
          <Path d={STREETS_PATH} stroke={palette.street} strokeWidth={10} />
          <Path d={AVENUES_PATH} stroke={palette.avenue} strokeWidth={16} />
          {STREET_LABELS.map(({ name, x, y }) => (
            <Text
              key={`${x} ${y}`}
              x={x}
              y={y}
              fill={palette.label}
              fontSize={9}
              fontFamily="sans-serif"
            >
              {name}
            </Text>
          ))}
        </Pattern>
      </Defs>
      <Rect x={-1000} y={-1000} width={2000} height={2000} fill="url(#streets)" />
    </G>
  );
}
