import type { Rect, Size } from './geometry';

/** An image file on the device. `width` and `height` are those of the upright image. */
export type LocalPhoto = Size & { uri: string };

export type PhotoPickResult =
  | { status: 'picked'; photos: [LocalPhoto, ...LocalPhoto[]] }
  | { status: 'cancelled' }
  | { status: 'failed'; reason: 'unreadable' | 'permission_denied' | 'camera_unavailable' };

/** The system pickers. Each returned photo is a temporary file that the caller deletes. */
export interface PhotoPicker {
  pickFromGallery(maxCount: number): Promise<PhotoPickResult>;
  /** Opens the system camera. The caller requests the camera permission first. */
  takePhoto(): Promise<PhotoPickResult>;
}

export type JpegOptions = {
  /** In whole pixels of the upright source. */
  crop: Rect;
  outputSize: Size;
  /** From 0 to 1. */
  quality: number;
};

export interface ImageEditor {
  /**
   * Crops `source` at full resolution, scales it, and writes a temporary upright JPEG without
   * metadata. Rejects when `source` cannot be decoded or the output cannot be written.
   */
  renderJpeg(source: LocalPhoto, options: JpegOptions): Promise<LocalPhoto & { byteCount: number }>;
}

export type PhotoDirectory = 'scans' | 'checklist';

/** Records store file names only, because the documents path changes between app updates. */
export interface PhotoFiles {
  getUri(directory: PhotoDirectory, fileName: string): string;
  copyFile(sourceUri: string, directory: PhotoDirectory, fileName: string): Promise<void>;
  listFileNames(directory: PhotoDirectory): Promise<string[]>;
  /** Resolves when the file does not exist. */
  deleteFile(directory: PhotoDirectory, fileName: string): Promise<void>;
  /** Never rejects: `clearTemporaryFiles` removes at launch whatever this leaves behind. */
  deleteTemporaryFile(uri: string): Promise<void>;
  clearTemporaryFiles(): Promise<void>;
}
