import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { PhotoImage } from '../../components/PhotoImage';
import { SprueDrawing } from '../../components/SprueDrawing';
import { useTheme } from '../../context/ThemeContext';
import type { PhotoFile } from '../../domain/photo';

const CELL_COUNT = 18;
const GRID_PATH = Array.from({ length: CELL_COUNT }, (_, index) => {
  const offset = index + 0.5;
  return `M${offset} 0v${CELL_COUNT}M0 ${offset}h${CELL_COUNT}`;
}).join('');

/** A grid that covers its parent. */
function CuttingMatDrawing(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${CELL_COUNT} ${CELL_COUNT}`}
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Rect width={CELL_COUNT} height={CELL_COUNT} fill={colors.navigationSurface} />
      <Path d={GRID_PATH} fill="none" stroke={colors.outlineStrong} strokeWidth={0.035} />
    </Svg>
  );
}

interface ShareCardCoverProps {
  cover: PhotoFile | null;
  onLoadEnd: () => void;
}

export function ShareCardCover({ cover, onLoadEnd }: ShareCardCoverProps): ReactNode {
  const { colors } = useTheme();
  // Filling the landscape frame with a portrait photo would crop the model's head and feet.
  const isPortrait = cover !== null && cover.height > cover.width;
  return (
    <View style={styles.frame}>
      <CuttingMatDrawing />
      <PhotoImage
        fileUri={cover?.fileUri ?? null}
        contentFit={isPortrait ? 'contain' : 'cover'}
        placeholder={
          <View style={styles.sprue}>
            <SprueDrawing color={colors.accent} />
          </View>
        }
        onLoadEnd={onLoadEnd}
        style={styles.photo}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  photo: { flex: 1, backgroundColor: 'transparent' },
  sprue: { width: '56%', aspectRatio: 4 / 3, transform: [{ rotate: '-8deg' }] },
});
