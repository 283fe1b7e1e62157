import * as idb from 'idb-keyval';
import type { Rect } from '../../../src/types/geometry';
import type { PhotoDirectory, PhotoFiles } from '../../../src/types/photo';
import type { Sample } from '../previewControls';
import { fetchBlob } from './canvas';

/** Fails to load as an image, like the path of a deleted file. */
const MISSING_FILE_URI = 'data:,';

/** The rectangle of `sample`, in its pixels, that an image shows. It can exceed the sample. */
export type SampleRegion = { sample: Sample; rect: Rect };

/** Stored photos are blobs in IndexedDB. Every URI is an object URL. */
export class IndexedDbPhotoFiles implements PhotoFiles {
  /** Applies to `copyFile`. */
  shouldFailWrites = false;
  /** Keyed by URI. The region is null for an image derived from a stored photo. */
  readonly temporaryFiles = new Map<string, SampleRegion | null>();

  private readonly store = idb.createStore('photo-files', 'files');
  private blobsByPath = new Map<string, Blob>();
  private readonly urisByPath = new Map<string, string>();

  /** `getUri` is synchronous, so this reads every blob handle first. It reads no content. */
  async loadFiles(): Promise<void> {
    this.blobsByPath = new Map(await idb.entries<string, Blob>(this.store));
  }

  getUri(directory: PhotoDirectory, fileName: string): string {
    const path = `${directory}/${fileName}`;
    const blob = this.blobsByPath.get(path);
    if (!blob) return MISSING_FILE_URI;
    const uri = this.urisByPath.get(path) ?? URL.createObjectURL(blob);
    this.urisByPath.set(path, uri);
    return uri;
  }

  async copyFile(sourceUri: string, directory: PhotoDirectory, fileName: string): Promise<void> {
    if (this.shouldFailWrites) throw new Error('IndexedDbPhotoFiles.shouldFailWrites is true');
    await this.writeFiles(await fetchBlob(sourceUri), directory, [fileName]);
  }

  async listFileNames(directory: PhotoDirectory): Promise<string[]> {
    const prefix = `${directory}/`;
    return [...this.blobsByPath.keys()]
      .filter((path) => path.startsWith(prefix))
      .map((path) => path.slice(prefix.length));
  }

  async deleteFile(directory: PhotoDirectory, fileName: string): Promise<void> {
    const path = `${directory}/${fileName}`;
    await idb.del(path, this.store);
    this.blobsByPath.delete(path);
    this.revokeUri(path);
  }

  async deleteTemporaryFile(uri: string): Promise<void> {
    if (this.temporaryFiles.delete(uri)) URL.revokeObjectURL(uri);
  }

  async clearTemporaryFiles(): Promise<void> {
    await Promise.all([...this.temporaryFiles.keys()].map((uri) => this.deleteTemporaryFile(uri)));
  }

  createTemporaryFile(blob: Blob, region: SampleRegion | null): string {
    const uri = URL.createObjectURL(blob);
    this.temporaryFiles.set(uri, region);
    return uri;
  }

  async writeFiles(blob: Blob, directory: PhotoDirectory, fileNames: string[]): Promise<void> {
    const entries = fileNames.map((name): [string, Blob] => [`${directory}/${name}`, blob]);
    await idb.setMany(entries, this.store);
    for (const [path] of entries) {
      this.blobsByPath.set(path, blob);
      this.revokeUri(path);
    }
  }

  async clearFiles(): Promise<void> {
    await idb.clear(this.store);
    this.blobsByPath.clear();
  }

  private revokeUri(path: string): void {
    const uri = this.urisByPath.get(path);
    if (uri) URL.revokeObjectURL(uri);
    this.urisByPath.delete(path);
  }
}
