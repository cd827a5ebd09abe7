import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { getInitials } from '@/utils/text';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface TileProps {
  tone?: Tone;
  size?: number;
}

function Tile({
  tone,
  size,
  children,
}: Required<TileProps> & { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[`${tone}Tint`],
      }}
    >
      {children}
    </View>
  );
}

export function IconTile({
  icon,
  tone = 'accent',
  size = 40,
}: TileProps & { icon: IconName }): ReactElement {
  return (
    <Tile tone={tone} size={size}>
      <Icon name={icon} size={size > 48 ? 26 : 20} color={tone} />
    </Tile>
  );
}

export function Avatar({
  name,
  tone = 'accent',
  size = 40,
}: TileProps & { name: string }): ReactElement {
  return (
    <Tile tone={tone} size={size}>
      <AppText
        variant={size > 48 ? 'heading' : 'detailStrong'}
        color={tone}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </AppText>
    </Tile>
  );
}
