import type { Timestamp } from './dates';

export const PHOTO_OWNER_TYPES = ['kit', 'stage'] as const;
type PhotoOwnerType = (typeof PHOTO_OWNER_TYPES)[number];

export interface ImageSize {
  width: number;
  height: number;
}

/** A JPEG in the photo directory. It has no row until the form that holds it is saved. */
export interface PhotoFile extends ImageSize {
  /** Relative to the photo directory, because iOS moves the app's container on update. */
  fileUri: string;
}

export interface PhotoOwner {
  ownerType: PhotoOwnerType;
  ownerId: string;
}

export interface Photo extends PhotoFile, PhotoOwner {
  id: string;
  sortIndex: number;
  createdAt: Timestamp;
}

/** A backup from another program can give an unknown size as 0, which counts as a square. */
export function getAspectRatio({ width, height }: ImageSize): number {
  return width > 0 && height > 0 ? width / height : 1;
}
