import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

/** Parts on a sprue. The drawing fills its parent and keeps its aspect ratio. */
export function SprueDrawing({ color }: { color: string }): ReactNode {
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 120 90">
      <G fill="none" stroke={color}>
        <Rect x={2} y={2} width={116} height={86} rx={11} strokeWidth={4} />
        <Path
          d="M60 2v86M2 45h116M31 2v14M2 24h58M31 45v12M2 66h58M89 2v43M60 67h58M78 74v14M100 74v14"
          strokeWidth={2}
        />
      </G>
      <G fill={color}>
        <Circle cx={31} cy={24} r={11} />
        <Path d="M76 10h26l2 13-15 15-15-15z" />
        <Rect x={15} y={57} width={32} height={18} rx={5} />
        <Rect x={71} y={59} width={13} height={16} rx={3} />
        <Rect x={94} y={59} width={13} height={16} rx={3} />
      </G>
    </Svg>
  );
}
