import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../context/DependenciesContext';
import { showError } from '../stores/snackbarStore';
import { useExclusiveAction } from './useExclusiveAction';

interface PhotoPickerOptions {
  getSelectionLimit: () => number;
  /** True in a form restored from a draft, for which Android may hold a picker result. */
  shouldRecoverPendingPhotos: boolean;
  /** Runs before a picker or system settings opens, behind which the OS can kill the app. */
  onBeforeLeave: () => void;
  onPicked: (sourceUris: string[]) => Promise<void>;
}

export interface PhotoPickerControls {
  isCameraDenied: boolean;
  takePhoto: () => void;
  choosePhotos: () => void;
  openSystemSettings: () => void;
}

export function usePhotoPicker({
  getSelectionLimit,
  shouldRecoverPendingPhotos,
  onBeforeLeave,
  onPicked,
}: PhotoPickerOptions): PhotoPickerControls {
  const services = useServices();
  const { photoPicker } = services;
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  const runPicker = useExclusiveAction(
    async (pickPhotos: () => Promise<string[]>, failureText: string) => {
      try {
        onBeforeLeave();
        await onPicked(await pickPhotos());
      } catch {
        showError(failureText);
      }
    },
  );

  async function launchCamera(): Promise<string[]> {
    const isGranted = await photoPicker.requestCameraAccess();
    setIsCameraDenied(!isGranted);
    return isGranted ? photoPicker.takePhoto() : [];
  }

  const recoverPendingPhotos = useEffectEvent(() =>
    runPicker(() => photoPicker.getPendingPhotos(), 'The last photo could not be recovered'),
  );

  useEffect(() => {
    if (shouldRecoverPendingPhotos) {
      void recoverPendingPhotos();
    }
  }, [shouldRecoverPendingPhotos]);

  return {
    isCameraDenied,
    takePhoto: () => runPicker(launchCamera, 'Could not open the camera'),
    choosePhotos: () =>
      runPicker(() => photoPicker.choosePhotos(getSelectionLimit()), 'Could not open your photos'),
    openSystemSettings: () => {
      onBeforeLeave();
      services.openSystemSettings().catch(() => showError('Could not open settings'));
    },
  };
}
