import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import type { FormPhotos } from '../../hooks/useFormPhotos';

export function FormPhotoStatus({ formPhotos }: { formPhotos: FormPhotos }): ReactNode {
  const { progress, isCameraDenied, openSystemSettings } = formPhotos;
  return (
    <>
      {progress && (
        <ProgressBar
          label={`Adding photo ${progress.photoIndex + 1} of ${progress.photoCount}`}
          fraction={progress.photoIndex / progress.photoCount}
        />
      )}
      {isCameraDenied && (
        <Notice
          icon="videocam-off-outline"
          title="Camera access is off"
          message="You can still choose a photo."
          action={{ label: 'Open settings', onPress: openSystemSettings }}
        />
      )}
    </>
  );
}
