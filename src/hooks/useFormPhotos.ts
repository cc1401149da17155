import { useEffect, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { type FieldBinding, useField } from '../components/forms/useField';
import { useDependencies } from '../context/DependenciesContext';
import type { PhotoFile } from '../domain/photo';
import { formatCount } from '../domain/textFormat';
import { deleteUnreferencedPhotoFiles } from '../operations/photoOperations';
import { storePickedPhotos } from '../operations/storePickedPhotos';
import { DISK_FULL_MESSAGE } from '../operations/writeErrors';
import { showError } from '../stores/snackbarStore';
import type { FormDraft } from './useFormDraft';
import { type PhotoPickerControls, usePhotoPicker } from './usePhotoPicker';

interface FormPhotosOptions<Values extends FieldValues> extends FieldBinding<Values, PhotoFile[]> {
  /** With a limit of 1, a new photo replaces the current one. */
  maxCount: number;
  draft: FormDraft;
  isRestored: boolean;
}

interface PhotoProgress {
  photoIndex: number;
  photoCount: number;
}

export interface FormPhotos extends PhotoPickerControls {
  photos: PhotoFile[];
  /** Set while picked photos are resized and stored. */
  progress: PhotoProgress | null;
  removePhoto: (photo: PhotoFile) => void;
}

/** Adds and removes the photos of a form. An unsaved photo's file is deleted when it is removed. */
export function useFormPhotos<Values extends FieldValues>({
  control,
  name,
  maxCount,
  draft,
  isRestored,
}: FormPhotosOptions<Values>): FormPhotos {
  const { value: photos, setValue } = useField<Values, PhotoFile[]>({ control, name });
  const context = useDependencies();
  const [progress, setProgress] = useState<PhotoProgress | null>(null);
  const isMountedRef = useRef(true);
  const isSinglePhoto = maxCount === 1;
  const getSelectionLimit = (): number => (isSinglePhoto ? 1 : maxCount - draft.getPhotos().length);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function updatePhotos(nextPhotos: PhotoFile[], removedPhotos: PhotoFile[]): void {
    setValue(nextPhotos);
    draft.persist();
    deleteUnreferencedPhotoFiles(context, removedPhotos);
  }

  function handlePhotoStored(photo: PhotoFile): void {
    if (!isMountedRef.current) {
      // The form was discarded while the photo was being stored.
      deleteUnreferencedPhotoFiles(context, [photo]);
    } else if (isSinglePhoto) {
      updatePhotos([photo], draft.getPhotos());
    } else {
      updatePhotos([...draft.getPhotos(), photo], []);
    }
  }

  function removePhoto(removedPhoto: PhotoFile): void {
    const remainingPhotos = photos.filter((photo) => photo !== removedPhoto);
    updatePhotos(remainingPhotos, [removedPhoto]);
  }

  async function addPhotos(sourceUris: string[]): Promise<void> {
    const selectionLimit = getSelectionLimit();
    const { isDiskFull, unreadableCount } = await storePickedPhotos(context.services, {
      sourceUris,
      maxCount: selectionLimit,
      onProgress: (photoIndex, photoCount) => setProgress({ photoIndex, photoCount }),
      onPhotoStored: handlePhotoStored,
    }).finally(() => setProgress(null));

    if (isDiskFull) {
      showError(DISK_FULL_MESSAGE);
    } else if (unreadableCount > 0) {
      showError(`${formatCount(unreadableCount, 'photo')} could not be read`);
    } else if (sourceUris.length > selectionLimit) {
      showError(`The limit is ${formatCount(maxCount, 'photo')}, so the rest were left out`);
    }
  }

  const pickerControls = usePhotoPicker({
    getSelectionLimit,
    shouldRecoverPendingPhotos: isRestored,
    onBeforeLeave: draft.persist,
    onPicked: addPhotos,
  });

  return { ...pickerControls, photos, progress, removePhoto };
}
