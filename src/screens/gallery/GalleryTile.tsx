import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { PhotoImage } from '../../components/PhotoImage';
import { formatGalleryCaption } from '../../domain/gallery';
import type { KitWithCover } from '../../domain/kit';
import { radius, spacing } from '../../theme/metrics';

interface GalleryTileProps {
  kit: KitWithCover;
  isFullWidth: boolean;
}

export function GalleryTile({ kit, isFullWidth }: GalleryTileProps): ReactNode {
  const navigation = useNavigation();
  const caption = formatGalleryCaption(kit);
  return (
    <AppPressable
      aria-label={`View photos of ${kit.name}`}
      accessibilityHint={caption}
      onPress={() => navigation.navigate('PhotoViewer', { kitId: kit.id })}
      style={styles.tile}
    >
      <PhotoImage
        fileUri={kit.cover?.fileUri ?? null}
        style={[styles.cover, isFullWidth && styles.fullWidthCover]}
      />
      <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
        {kit.name}
      </AppText>
      {caption !== '' && (
        <AppText variant="caption" color="onSurfaceSubtle">
          {caption}
        </AppText>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  cover: { aspectRatio: 0.87, borderRadius: radius.card },
  fullWidthCover: { aspectRatio: 1.12 },
  // Yoga would subtract a margin on the cover from the size that aspectRatio gives it.
  name: { marginTop: spacing.sm },
});
