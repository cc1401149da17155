import { useNavigation } from '@react-navigation/native';
import { chooseOption, type Option } from '../../components/sheets/chooseOption';
import { requestConfirmation } from '../../components/sheets/showDialog';
import { useServices } from '../../context/DependenciesContext';
import type { ViewerPhoto } from '../../domain/gallery';
import type { KitWithCover } from '../../domain/kit';
import { useOperation } from '../../hooks/useOperation';
import { copyPhotoToCover } from '../../operations/galleryOperations';
import { locatePhotoFile } from '../../photos/photoFiles';
import { showSuccess } from '../../stores/snackbarStore';

type PhotoAction = 'replaceCover' | 'shareCard' | 'openKit';

const MENU_OPTIONS: Option<PhotoAction>[] = [
  { value: 'replaceCover', label: 'Use as cover', icon: 'image-outline' },
  { value: 'shareCard', label: 'Share card', icon: 'share-outline' },
  { value: 'openKit', label: 'Open kit', icon: 'cube-outline' },
];

function confirmCoverReplacement(): Promise<boolean> {
  return requestConfirmation({
    title: 'Replace the cover?',
    message: 'The current cover will be deleted. Photos in the build log stay.',
    confirmLabel: 'Replace',
  });
}

/** Returns a function that opens the viewer's menu for a photo and performs the chosen action. */
export function usePhotoMenu(
  kit: KitWithCover,
  onOpenKit: () => void,
): (photo: ViewerPhoto) => Promise<void> {
  const navigation = useNavigation();
  const { files } = useServices();
  const runCopyPhotoToCover = useOperation(copyPhotoToCover);

  async function replaceCover(photo: ViewerPhoto): Promise<void> {
    if (kit.cover && !(await confirmCoverReplacement())) {
      return;
    }
    const { isSuccess } = await runCopyPhotoToCover(kit.id, photo);
    if (isSuccess) {
      showSuccess('Cover updated');
    }
  }

  return async (photo) => {
    const availability: Record<PhotoAction, boolean> = {
      replaceCover:
        photo.stage !== null && files.getFileInfo(locatePhotoFile(photo.fileUri)) !== null,
      shareCard: kit.status === 'completed',
      openKit: true,
    };
    const action = await chooseOption({
      title: 'Photo options',
      options: MENU_OPTIONS.filter((option) => availability[option.value]),
    });
    if (action === 'replaceCover') {
      await replaceCover(photo);
    } else if (action === 'shareCard') {
      navigation.navigate('ShareCard', { kitId: kit.id });
    } else if (action === 'openKit') {
      onOpenKit();
    }
  };
}
