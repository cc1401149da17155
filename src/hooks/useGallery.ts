import { useMemo, useState } from 'react';
import { listCompletedKits, listKitStagePhotos } from '../database/galleryRepository';
import {
  createGalleryRows,
  type GalleryRow,
  selectViewerPhotos,
  type ViewerPhoto,
} from '../domain/gallery';
import type { KitWithCover } from '../domain/kit';
import { type PagedRows, useDatabaseQuery, usePagedQuery } from './useDatabaseQuery';

export function useGalleryRows(): PagedRows<GalleryRow> {
  const { rows: kits, loadNextPage } = usePagedQuery(['completedKits'], listCompletedKits);
  const rows = useMemo(() => createGalleryRows(kits), [kits]);
  return { rows, loadNextPage };
}

export function useViewerPhotos(kit: KitWithCover, initialPhotoId?: string): ViewerPhoto[] {
  // Evaluated once, because "Use as cover" changes coverPhotoId while the viewer is open.
  const [isCoverRequested] = useState(initialPhotoId === kit.coverPhotoId);
  const stagePhotos = useDatabaseQuery(['kitStagePhotos', kit.id], (database) =>
    listKitStagePhotos(database, kit.id),
  );
  return useMemo(
    () => selectViewerPhotos(kit, stagePhotos, isCoverRequested),
    [kit, stagePhotos, isCoverRequested],
  );
}
