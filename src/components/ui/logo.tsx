import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** Two peaks that rise from an open account book; the same shapes as `assets/logo.svg`. */
export function Logo({ size, color = 'onAccent' }: { size: number; color?: ColorName }): ReactNode {
  const fill = useTheme().colors[color];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Path d="M68 24 88 56Q68 53 50 61L46 56Z" fill={fill} opacity={0.6} />
      <Path d="M38 10 66 56Q56 57 48 62 30 53 8 56Z" fill={fill} />
      <Path d="M8 63Q30 60 48 69 66 60 88 63V69Q66 66 48 75 30 66 8 69Z" fill={fill} />
      <Path d="M8 75Q30 72 48 81 66 72 88 75V81Q66 78 48 87 30 78 8 81Z" fill={fill} opacity={0.6} />
    </Svg>
  );
}
