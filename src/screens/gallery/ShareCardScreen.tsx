import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { StackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { Notice } from '../../components/Notice';
import { useTheme } from '../../context/ThemeContext';
import { describeShareCard, SHARE_CARD_PIXEL_SIZE } from '../../domain/shareCard';
import { useCardSharing, useShareCardContent } from '../../hooks/useShareCard';
import type { RootScreenProps } from '../../navigation/types';
import { COMPACT_MAX_FONT_SCALE, shadows, spacing } from '../../theme/metrics';
import { SHARE_CARD_LAYOUT_SIZE, ShareCard } from './ShareCard';
import { useLayoutSize } from './useLayoutSize';

const CAPTION_HEIGHT = 36;

/**
 * Scales the card with a transform on its parent, which a capture ignores. The captured view is
 * thus the visible one, and is never off screen or clipped.
 */
function CardPreview({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const [availableSize, handleLayout] = useLayoutSize();
  const { width, height } = SHARE_CARD_LAYOUT_SIZE;
  const availableHeight = Math.max(availableSize.height - CAPTION_HEIGHT, 0);
  const scale = Math.min(availableSize.width / width, availableHeight / height);
  const frameStyle = { width: width * scale, height: height * scale, outlineColor: colors.outline };

  return (
    <View style={styles.preview} onLayout={handleLayout}>
      <View accessible role="img" aria-label={label} style={[styles.frame, frameStyle]}>
        <View style={{ width, height, transform: [{ scale }] }}>{children}</View>
      </View>
      <AppText
        variant="caption"
        color="onSurfaceSubtle"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {SHARE_CARD_PIXEL_SIZE.width} × {SHARE_CARD_PIXEL_SIZE.height} picture
      </AppText>
    </View>
  );
}

export function ShareCardScreen({ route }: RootScreenProps<'ShareCard'>): ReactNode {
  const { kitId } = route.params;
  const content = useShareCardContent(kitId);
  const cardRef = useRef<View>(null);
  const { shareCard, isCapturing, errorMessage } = useCardSharing(cardRef);
  // A capture does not wait for images.
  const [isCoverLoading, setIsCoverLoading] = useState(Boolean(content?.kit.cover));

  if (!content) {
    throw new Error(`No kit has kitId ${kitId}`);
  }
  return (
    <Screen
      header={<StackHeader isModal title="Share card" />}
      footer={
        <Button
          label={errorMessage ? 'Retry' : 'Share'}
          icon={errorMessage ? 'refresh' : 'share-outline'}
          isBusy={isCoverLoading || isCapturing}
          onPress={shareCard}
        />
      }
    >
      <View style={styles.content}>
        <CardPreview label={describeShareCard(content)}>
          <ShareCard
            ref={cardRef}
            content={content}
            onCoverLoadEnd={() => setIsCoverLoading(false)}
          />
        </CardPreview>
        {errorMessage !== null && <Notice tone="error" icon="alert-circle" title={errorMessage} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.sm, padding: spacing.lg },
  preview: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    outlineWidth: 1,
    outlineStyle: 'solid',
    boxShadow: shadows.floating,
  },
});
