import type { ComponentType, RefObject } from 'react';
import type { View } from 'react-native';
import type { CalendarDate } from '../domain/dates';
import type { ImageSize } from '../domain/photo';
import type { FileStorage, StoredFile } from './fileStorage';
import type { SqliteConnection } from './sqliteConnection';

/** Each method resolves with the URIs of temporary copies: an empty array after cancellation. */
export interface PhotoPicker {
  /** Prompts if the OS still allows a prompt. Resolves with whether access is granted. */
  requestCameraAccess(): Promise<boolean>;
  takePhoto(): Promise<string[]>;
  /** The result can exceed `selectionLimit` on pickers that ignore it. */
  choosePhotos(selectionLimit: number): Promise<string[]>;
  /** Returns, once, the result of a picker behind which Android killed the process. */
  getPendingPhotos(): Promise<string[]>;
}

export interface EncodedImage extends ImageSize {
  /** A temporary file that the caller moves or deletes. */
  uri: string;
}

export interface JpegOptions {
  /** A larger image is scaled down to this long edge, in pixels. A smaller one keeps its size. */
  maxLongEdge: number;
  quality: number;
}

export interface PickedDocument {
  uri: string;
  /** For display only. */
  name: string;
  sizeBytes: number | null;
  /** False if `uri` is the user's original, which must never be moved or deleted. */
  isTemporaryCopy: boolean;
}

/** The share methods resolve alike after success and after cancellation. */
export interface Sharing {
  shareFile(file: StoredFile, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Copies `file` into a directory that the user picks. Resolves with false after cancellation. */
  saveToDirectory(file: StoredFile, mimeType: string): Promise<boolean>;
}

export interface DatePickerProps {
  value: CalendarDate;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onSelect: (date: CalendarDate) => void;
  onDismiss: () => void;
}

interface DatePicker {
  /** An `inline` picker is a calendar view for a sheet. A `dialog` picker opens when it mounts. */
  presentation: 'inline' | 'dialog';
  Component: ComponentType<DatePickerProps>;
}

/** Everything that needs a device. Each entry point passes its implementation to `App`. */
export interface PlatformServices {
  appVersion: string;
  files: FileStorage;
  photoPicker: PhotoPicker;
  sharing: Sharing;
  datePicker: DatePicker;
  openSqliteConnection(): Promise<SqliteConnection>;
  encodeJpeg(sourceUri: string, options: JpegOptions): Promise<EncodedImage>;
  /** Resolves with the URI of a temporary PNG of exactly `pixelSize`. */
  captureView(viewRef: RefObject<View | null>, pixelSize: ImageSize): Promise<string>;
  /** Resolves with null after cancellation. */
  pickDocument(): Promise<PickedDocument | null>;
  copyText(text: string): Promise<void>;
  playLightHaptic(): void;
  setKeepAwake(isEnabled: boolean): Promise<void>;
  openSystemSettings(): Promise<void>;
  hideSplashScreen(): void;
  getRegionCurrencySymbol(): string | null;
  getCurrentTime(): Date;
  generateId(): string;
}
