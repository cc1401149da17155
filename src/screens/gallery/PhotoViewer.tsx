import { type ReactNode, useRef, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { GalleryRefType } from 'react-native-zoom-toolkit';
import { AppText } from '../../components/AppText';
import { HeaderButton, StackHeader } from '../../components/layout/Header';
import { Snackbar } from '../../components/layout/Snackbar';
import { useGoBack } from '../../components/useGoBack';
import { useTheme } from '../../context/ThemeContext';
import { formatPhotoTitle } from '../../domain/gallery';
import type { KitWithCover } from '../../domain/kit';
import { useViewerPhotos } from '../../hooks/useGallery';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../theme/metrics';
import { NoPhotos } from './NoPhotos';
import { PhotoCaption } from './PhotoCaption';
import { PhotoPager } from './PhotoPager';
import { ThumbnailStrip } from './ThumbnailStrip';
import { usePhotoMenu } from './usePhotoMenu';

const PAGING_ACTIONS = [
  { name: 'increment', label: 'Next photo' },
  { name: 'decrement', label: 'Previous photo' },
];

interface PhotoViewerProps {
  kit: KitWithCover;
  initialPhotoId?: string;
  onOpenKit: () => void;
}

export function PhotoViewer({ kit, initialPhotoId, onOpenKit }: PhotoViewerProps): ReactNode {
  const goBack = useGoBack();
  const { colors } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  const photos = useViewerPhotos(kit, initialPhotoId);
  const initialIndex = Math.max(
    photos.findIndex(({ id }) => id === initialPhotoId),
    0,
  );
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const pagerRef = useRef<GalleryRefType>(null);
  const openMenu = usePhotoMenu(kit, onOpenKit);

  function selectPhoto(index: number): void {
    setSelectedIndex(index);
    pagerRef.current?.setIndex(index);
  }

  function handlePagingAction({ nativeEvent }: AccessibilityActionEvent): void {
    const index = selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1);
    if (photos[index]) {
      selectPhoto(index);
    }
  }

  const photo = photos[selectedIndex];
  if (!photo) {
    return <NoPhotos kitName={kit.name} onOpenKit={onOpenKit} />;
  }
  const positionText = `${selectedIndex + 1} of ${photos.length}`;
  return (
    <View style={[styles.fill, { paddingBottom, backgroundColor: colors.background }]}>
      <StackHeader isModal isTransparent title={kit.name}>
        <AppText
          isTabular
          variant="small"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.position}
        >
          {positionText}
        </AppText>
        <HeaderButton
          icon="ellipsis-horizontal"
          label="Photo options"
          onPress={() => openMenu(photo)}
        />
      </StackHeader>
      <View style={styles.fill}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label="Photo"
          aria-valuetext={`${positionText}, ${formatPhotoTitle(photo)}`}
          accessibilityActions={PAGING_ACTIONS}
          onAccessibilityAction={handlePagingAction}
          style={styles.fill}
        >
          <PhotoPager
            ref={pagerRef}
            photos={photos}
            initialIndex={initialIndex}
            onIndexChange={setSelectedIndex}
            onDismiss={goBack}
          />
        </View>
        <View style={styles.snackbar}>
          <Snackbar />
        </View>
      </View>
      <PhotoCaption photo={photo} />
      {photos.length > 1 && (
        <ThumbnailStrip photos={photos} selectedIndex={selectedIndex} onSelect={selectPhoto} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  position: { paddingHorizontal: spacing.sm },
  snackbar: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.sm,
    left: spacing.lg,
    pointerEvents: 'box-none',
  },
});
