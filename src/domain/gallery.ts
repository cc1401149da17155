import { format } from 'date-fns/format';
import type { Kit, KitWithCover } from './kit';
import type { PhotoFile } from './photo';
import { type Stage, STAGE_TYPE_LABELS } from './stage';
import { joinDetails } from './textFormat';

export interface GalleryRow {
  /** The year's title on the first row of that year, and null on the others. */
  heading: string | null;
  columnCount: 1 | 2;
  kits: [KitWithCover, ...KitWithCover[]];
}

export interface ViewerPhoto extends PhotoFile {
  id: string;
  /** Null for the cover. */
  stage: Pick<Stage, 'type' | 'date' | 'note'> | null;
}

function formatCompletedYear({ completedAt }: Kit): string {
  return completedAt ? format(completedAt, 'yyyy') : 'Earlier';
}

/** Groups `sortedKits` by local year, two to a row. The first kit has a full-width row. */
export function createGalleryRows(sortedKits: KitWithCover[]): GalleryRow[] {
  const rows: GalleryRow[] = [];
  let previousYear: string | null = null;
  for (const kit of sortedKits) {
    const year = formatCompletedYear(kit);
    const heading = year === previousYear ? null : year;
    const lastRow = rows.at(-1);
    if (heading === null && lastRow && lastRow.kits.length < lastRow.columnCount) {
      lastRow.kits.push(kit);
    } else {
      rows.push({ heading, columnCount: lastRow ? 2 : 1, kits: [kit] });
    }
    previousYear = year;
  }
  return rows;
}

/** Returns text such as "PG · 1/60 · 4 Jan". */
export function formatGalleryCaption({ grade, scale, completedAt }: Kit): string {
  return joinDetails([grade, scale, completedAt && format(completedAt, 'd MMM')]);
}

export function formatPhotoTitle({ stage }: ViewerPhoto): string {
  return stage ? STAGE_TYPE_LABELS[stage.type] : 'Cover';
}

/** The cover comes first if `isCoverRequested`, and alone if the kit has no stage photos. */
export function selectViewerPhotos(
  { coverPhotoId, cover }: KitWithCover,
  stagePhotos: ViewerPhoto[],
  isCoverRequested: boolean,
): ViewerPhoto[] {
  if (coverPhotoId && cover && (isCoverRequested || stagePhotos.length === 0)) {
    return [{ ...cover, id: coverPhotoId, stage: null }, ...stagePhotos];
  }
  return stagePhotos;
}
