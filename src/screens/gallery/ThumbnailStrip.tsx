import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { PhotoImage } from '../../components/PhotoImage';
import { formatPhotoTitle, type ViewerPhoto } from '../../domain/gallery';
import { brandColors } from '../../theme/colors';
import { radius, spacing } from '../../theme/metrics';

const THUMBNAIL_SIZE = 60;

interface ThumbnailStripProps {
  photos: ViewerPhoto[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function ThumbnailStrip({
  photos,
  selectedIndex,
  onSelect,
}: ThumbnailStripProps): ReactNode {
  const listRef = useRef<FlashListRef<ViewerPhoto>>(null);
  const [isMeasured, setIsMeasured] = useState(false);

  useEffect(() => {
    if (isMeasured) {
      void listRef.current?.scrollToIndex({
        index: selectedIndex,
        viewPosition: 0.5,
        animated: true,
      });
    }
  }, [isMeasured, selectedIndex]);

  return (
    <View role="radiogroup" style={styles.strip}>
      <FlashList
        ref={listRef}
        horizontal
        data={photos}
        keyExtractor={(photo) => photo.id}
        onLoad={() => setIsMeasured(true)}
        maintainVisibleContentPosition={{ disabled: true }}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        renderItem={({ item: photo, index }) => (
          <AppPressable
            role="radio"
            aria-label={`Photo ${index + 1}, ${formatPhotoTitle(photo)}`}
            aria-checked={index === selectedIndex}
            onPress={() => onSelect(index)}
            style={[styles.thumbnail, index === selectedIndex && styles.selectedThumbnail]}
          >
            {/* Without early resizing, iOS decodes and caches each thumbnail at full size. */}
            <PhotoImage fileUri={photo.fileUri} enforceEarlyResizing style={styles.image} />
          </AppPressable>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: THUMBNAIL_SIZE },
  content: { paddingHorizontal: spacing.md },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  selectedThumbnail: { borderColor: brandColors.accent },
  image: { flex: 1, borderRadius: radius.small },
});
