import type { Size } from '../../src/types/geometry';
import type { LocalPhoto, PhotoDirectory, PhotoFiles } from '../../src/types/photo';

/** Tracks which files exist. The files have no content. */
export class InMemoryPhotoFiles implements PhotoFiles {
  /** Changes between app updates on iOS. */
  documentsRoot = 'file:///documents';
  /** Applies to `copyFile`. */
  shouldFailWrites = false;
  /** Applies to `deleteFile`. */
  shouldFailDeletes = false;
  readonly fileNames: Record<PhotoDirectory, Set<string>> = {
    scans: new Set(),
    checklist: new Set(),
  };
  /** An entry that remains after a flow ends is a leaked file. */
  readonly temporaryUris = new Set<string>();

  private temporaryFileCount = 0;

  getUri(directory: PhotoDirectory, fileName: string): string {
    return `${this.documentsRoot}/${directory}/${fileName}`;
  }

  async copyFile(sourceUri: string, directory: PhotoDirectory, fileName: string): Promise<void> {
    if (this.shouldFailWrites) throw new Error('InMemoryPhotoFiles.shouldFailWrites is true');
    this.assertFileExists(sourceUri);
    this.fileNames[directory].add(fileName);
  }

  async listFileNames(directory: PhotoDirectory): Promise<string[]> {
    return [...this.fileNames[directory]];
  }

  async deleteFile(directory: PhotoDirectory, fileName: string): Promise<void> {
    if (this.shouldFailDeletes) throw new Error('InMemoryPhotoFiles.shouldFailDeletes is true');
    this.fileNames[directory].delete(fileName);
  }

  async deleteTemporaryFile(uri: string): Promise<void> {
    this.temporaryUris.delete(uri);
  }

  async clearTemporaryFiles(): Promise<void> {
    this.temporaryUris.clear();
  }

  createTemporaryPhoto({ width, height }: Size = { width: 1200, height: 1200 }): LocalPhoto {
    this.temporaryFileCount += 1;
    const uri = `file:///tmp/photo-${this.temporaryFileCount}.jpg`;
    this.temporaryUris.add(uri);
    return { uri, width, height };
  }

  assertFileExists(uri: string): void {
    const isInDirectory = (directory: PhotoDirectory): boolean =>
      this.fileNames[directory].has(uri.replace(this.getUri(directory, ''), ''));
    if (!this.temporaryUris.has(uri) && !isInDirectory('scans') && !isInDirectory('checklist')) {
      throw new Error(`file ${uri} does not exist`);
    }
  }
}
