import type { ReactNode } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { brandColors } from '../theme/colors';

export function LogoMark({ size }: { size: number }): ReactNode {
  const { accent, navigationBar } = brandColors;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={accent} />
      <G fill="none" stroke={navigationBar} strokeLinecap="round" strokeLinejoin="round">
        <Rect x={19} y={19} width={62} height={62} rx={11} strokeWidth={7} />
        <Path d="M50 19v62M19 48h62" strokeWidth={3.5} />
        <Path d="M38 34h24l3 15-15 18-15-18z" fill={navigationBar} strokeWidth={3} />
      </G>
    </Svg>
  );
}
