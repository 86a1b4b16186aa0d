import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, type IconName, RADIUS, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Text } from './text';

export const TILE_SIZE = 42;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'secondary' }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={useTheme().colors[color]} aria-hidden />;
}

interface TileProps {
  tone?: Tone;
  size?: number;
}

export function IconTile({
  name,
  tone = 'accent',
  size = TILE_SIZE,
}: TileProps & { name: IconName }): ReactNode {
  const backgroundColor = useTheme().colors[`${tone}Tint`];
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3, backgroundColor }]}>
      <Icon name={name} size={Math.round(size * 0.48)} color={tone} />
    </View>
  );
}

function getInitials(name: string): string {
  const firstLetters = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  return firstLetters.slice(0, 2).join('').toUpperCase();
}

export function Avatar({ name, tone = 'accent', size = TILE_SIZE }: TileProps & { name: string }): ReactNode {
  const backgroundColor = useTheme().colors[`${tone}Tint`];
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius: RADIUS.pill, backgroundColor }]}
    >
      <Text
        variant="strong"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.8 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
