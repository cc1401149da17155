import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { Icon } from '../../components/Icon';
import { PhotoImage } from '../../components/PhotoImage';
import type { PhotoFile } from '../../domain/photo';
import type { FormPhotos } from '../../hooks/useFormPhotos';
import { brandColors } from '../../theme/colors';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/metrics';

interface RemovablePhotoProps {
  /** Undefined shows the placeholder. */
  photo: PhotoFile | undefined;
  removeLabel: string;
  formPhotos: FormPhotos;
}

/** A photo tile that fills its parent. */
export function RemovablePhoto({ photo, removeLabel, formPhotos }: RemovablePhotoProps): ReactNode {
  return (
    <>
      <PhotoImage fileUri={photo?.fileUri ?? null} style={styles.photo} />
      {photo && (
        <AppPressable
          aria-label={removeLabel}
          onPress={() => formPhotos.removePhoto(photo)}
          style={styles.touchTarget}
        >
          <View style={styles.removeIcon}>
            <Icon name="close" size={14} color="onNavigationBar" />
          </View>
        </AppPressable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, borderRadius: radius.control },
  touchTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: spacing.xs,
  },
  removeIcon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderRadius: radius.full,
    backgroundColor: brandColors.navigationBar,
  },
});
