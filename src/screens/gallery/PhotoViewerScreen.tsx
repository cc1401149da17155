import type { ReactNode } from 'react';
import { ThemeProvider } from '../../context/ThemeContext';
import { useKit } from '../../hooks/useKits';
import type { RootScreenProps } from '../../navigation/types';
import { PhotoViewer } from './PhotoViewer';

export function PhotoViewerScreen({
  navigation,
  route,
}: RootScreenProps<'PhotoViewer'>): ReactNode {
  const { kitId, photoId } = route.params;
  const kit = useKit(kitId);

  function handleOpenKit(): void {
    // popTo removes the viewer from the stack, so its kit and photos cannot be deleted under it.
    navigation.popTo('KitDetail', { kitId });
  }

  if (!kit) {
    throw new Error(`No kit has kitId ${kitId}`);
  }
  return (
    <ThemeProvider themeMode="dark">
      <PhotoViewer kit={kit} initialPhotoId={photoId} onOpenKit={handleOpenKit} />
    </ThemeProvider>
  );
}
