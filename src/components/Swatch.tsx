import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../context/ThemeContext';
import type { PaintFinish } from '../domain/paint';
import { Icon } from './Icon';

type GradientStop = [offset: number, color: string, opacity: number];

interface FinishEffect {
  highlightOpacity?: number;
  sheen?: GradientStop[];
  isTranslucent?: boolean;
}

// These colors depict light on paint, so they are the same in both themes.
const FINISH_EFFECTS: Record<PaintFinish, FinishEffect> = {
  gloss: { highlightOpacity: 0.6 },
  semi_gloss: { highlightOpacity: 0.24 },
  matte: {},
  clear: { highlightOpacity: 0.6, isTranslucent: true },
  metallic: {
    sheen: [
      [0, '#000000', 0.2],
      [0.3, '#FFFFFF', 0],
      [0.48, '#FFFFFF', 0.65],
      [0.66, '#FFFFFF', 0],
      [1, '#000000', 0.28],
    ],
  },
  pearl: {
    sheen: [
      [0, '#FFC9F0', 0.1],
      [0.3, '#FFC9F0', 0.45],
      [0.5, '#FFFFFF', 0.55],
      [0.7, '#B5F1FF', 0.45],
      [1, '#B5F1FF', 0.1],
    ],
  },
};

const CHECKER_PATH = 'M0 0h10v40H0zM20 0h10v40H20zM0 10h40v10H0zM0 30h40v10H0z';

interface SwatchProps {
  /** Null shows a grey placeholder, for a deleted paint or an unknown color. */
  hexColor: string | null;
  finish?: PaintFinish;
  size?: number;
  isRound?: boolean;
}

export function Swatch({
  hexColor,
  finish = 'matte',
  size = 44,
  isRound = false,
}: SwatchProps): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const { highlightOpacity, sheen, isTranslucent } = FINISH_EFFECTS[finish];
  const shape = {
    width: size,
    height: size,
    borderRadius: isRound ? size / 2 : Math.min(size * 0.28, 14),
  };

  if (hexColor === null) {
    return (
      <View style={[styles.swatch, shape, { backgroundColor: colors.outline }]}>
        <Icon name="help" size={Math.round(size / 2)} />
      </View>
    );
  }
  return (
    <View aria-hidden style={[styles.swatch, shape]}>
      <Svg width={size} height={size} viewBox="0 0 40 40">
        {isTranslucent && <Rect width={40} height={40} fill="#FFFFFF" />}
        {isTranslucent && <Path d={CHECKER_PATH} fillRule="evenodd" fill="#8792A3" />}
        <Rect width={40} height={40} fill={hexColor} opacity={isTranslucent ? 0.76 : 1} />
        {sheen && (
          <>
            <Defs>
              <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
                {sheen.map(([offset, color, opacity]) => (
                  <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
                ))}
              </LinearGradient>
            </Defs>
            <Rect width={40} height={40} fill={`url(#${gradientId})`} />
          </>
        )}
        {highlightOpacity !== undefined && (
          <Ellipse cx={14} cy={10} rx={8} ry={4} fill="#FFFFFF" opacity={highlightOpacity} />
        )}
      </Svg>
      <View style={[styles.outline, shape, { borderColor: colors.swatchOutline }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  outline: { position: 'absolute', borderWidth: 1 },
});
