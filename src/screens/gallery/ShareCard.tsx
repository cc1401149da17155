import type { ComponentProps, ReactNode, Ref } from 'react';
import { PixelRatio, StyleSheet, type TextStyle, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { LogoMark } from '../../components/LogoMark';
import { Swatch } from '../../components/Swatch';
import { ThemeProvider } from '../../context/ThemeContext';
import {
  formatBuildSummary,
  getNameFontSize,
  SHARE_CARD_PIXEL_SIZE,
  type ShareCardContent,
} from '../../domain/shareCard';
import { joinDetails } from '../../domain/textFormat';
import { brandColors } from '../../theme/colors';
import { ShareCardCover } from './ShareCardCover';

/**
 * Text and images are rasterized at layout size. The card is therefore laid out with one physical
 * pixel for each pixel of the PNG, and all of its dimensions are given in those pixels.
 */
function toPoints(pixels: number): number {
  return pixels / PixelRatio.get();
}

function createTextStyle(fontSizePixels: number, letterSpacingPixels = 0): TextStyle {
  return {
    fontSize: toPoints(fontSizePixels),
    lineHeight: toPoints(fontSizePixels * 1.25),
    letterSpacing: toPoints(letterSpacingPixels),
  };
}

export const SHARE_CARD_LAYOUT_SIZE = {
  width: toPoints(SHARE_CARD_PIXEL_SIZE.width),
  height: toPoints(SHARE_CARD_PIXEL_SIZE.height),
};

function CardText(props: ComponentProps<typeof AppText>): ReactNode {
  return (
    <AppText variant="caption" color="navigationInactive" allowFontScaling={false} {...props} />
  );
}

interface ShareCardProps {
  ref: Ref<View>;
  content: ShareCardContent;
  onCoverLoadEnd: () => void;
}

/** Ignores the theme and the system text size. */
export function ShareCard({ ref, content, onCoverLoadEnd }: ShareCardProps): ReactNode {
  const { kit, stageCount, paints } = content;
  const details = joinDetails([kit.scale, kit.series]);
  const nameStyle = createTextStyle(getNameFontSize(kit.name), -1);
  return (
    <ThemeProvider themeMode="dark">
      {/* A view that the renderer has flattened cannot be captured. */}
      <View ref={ref} collapsable={false} style={styles.card}>
        <ShareCardCover cover={kit.cover} onLoadEnd={onCoverLoadEnd} />
        <View style={styles.panel}>
          <View style={styles.row}>
            {kit.grade !== '' && (
              <View style={styles.gradeBadge}>
                <CardText
                  variant="display"
                  color="navigationBar"
                  numberOfLines={1}
                  style={styles.grade}
                >
                  {kit.grade}
                </CardText>
              </View>
            )}
            {details !== '' && (
              <CardText color="onSurfaceVariant" numberOfLines={2} style={styles.details}>
                {details}
              </CardText>
            )}
          </View>
          <CardText variant="headline" color="onNavigationBar" style={nameStyle}>
            {kit.name}
          </CardText>
          <View style={styles.footer}>
            <View style={styles.build}>
              <CardText style={styles.summary}>{formatBuildSummary(kit, stageCount)}</CardText>
              {paints.length > 0 && (
                <View style={styles.row}>
                  {paints.map(({ id, swatchHex, finish }) => (
                    <Swatch
                      key={id}
                      isRound
                      hexColor={swatchHex}
                      finish={finish}
                      size={toPoints(72)}
                    />
                  ))}
                </View>
              )}
            </View>
            <View style={styles.row}>
              <LogoMark size={toPoints(45)} />
              <CardText variant="overline" style={styles.appName}>
                Spruebook
              </CardText>
            </View>
          </View>
        </View>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: { ...SHARE_CARD_LAYOUT_SIZE, backgroundColor: brandColors.navigationBar },
  cover: { flex: 1 },
  panel: {
    gap: toPoints(18),
    paddingHorizontal: toPoints(54),
    paddingTop: toPoints(42),
    paddingBottom: toPoints(54),
    borderTopWidth: toPoints(9),
    borderTopColor: brandColors.accent,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: toPoints(18) },
  gradeBadge: {
    maxWidth: '50%',
    paddingHorizontal: toPoints(22),
    paddingVertical: toPoints(10),
    borderRadius: toPoints(16),
    backgroundColor: brandColors.accent,
  },
  grade: createTextStyle(34, 1),
  details: { ...createTextStyle(36), flex: 1 },
  summary: createTextStyle(36),
  footer: { flexDirection: 'row', alignItems: 'flex-end', gap: toPoints(18) },
  build: { flex: 1, gap: toPoints(24) },
  appName: createTextStyle(32, 2),
});
