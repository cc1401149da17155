import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
  type VerticalPullOptions,
} from 'react-native-zoom-toolkit';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PhotoImage } from '../../components/PhotoImage';
import type { ViewerPhoto } from '../../domain/gallery';
import { getAspectRatio } from '../../domain/photo';
import { spacing } from '../../theme/metrics';
import { useLayoutSize } from './useLayoutSize';

/** The current photo and its neighbors. Each one takes up to 10 MB when decoded. */
const MOUNTED_PHOTO_COUNT = 3;
/** The limit of a pinch, and the scale after a double tap. */
const MAX_ZOOM_SCALE = 4;
const DISMISS_DISTANCE = 120;

interface PhotoPagerProps {
  ref: Ref<GalleryRefType>;
  photos: ViewerPhoto[];
  initialIndex: number;
  /** The library keeps the first value of both callbacks, so they must not read component state. */
  onIndexChange: (index: number) => void;
  /** Called after a downward drag, once for each frame that the photo is past the threshold. */
  onDismiss: () => void;
}

function MissingPhoto(): ReactNode {
  return (
    <View style={styles.missingPhoto}>
      <Icon name="image-outline" size={48} />
      <AppText color="onSurfaceVariant">This photo is missing</AppText>
    </View>
  );
}

export function PhotoPager({ photos, onDismiss, ...galleryProps }: PhotoPagerProps): ReactNode {
  const [pagerSize, handleLayout] = useLayoutSize();

  function handleVerticalPull({ translateY, released }: VerticalPullOptions): void {
    'worklet';
    if (released && translateY > DISMISS_DISTANCE) {
      scheduleOnRN(onDismiss);
    }
  }

  return (
    <View style={styles.pager} onLayout={handleLayout}>
      <Gallery
        {...galleryProps}
        data={photos}
        keyExtractor={(photo) => photo.id}
        windowSize={MOUNTED_PHOTO_COUNT}
        maxScale={MAX_ZOOM_SCALE}
        gap={spacing.lg}
        onVerticalPull={handleVerticalPull}
        renderItem={(photo) => (
          <PhotoImage
            fileUri={photo.fileUri}
            // By default the bitmap is reduced to the size of the view, which blurs a zoomed photo.
            allowDownscaling={false}
            placeholder={<MissingPhoto />}
            // The library limits panning to the size of this view.
            style={fitContainer(getAspectRatio(photo), pagerSize)}
            contentFit="contain"
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  missingPhoto: { alignItems: 'center', gap: spacing.sm },
});
