import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { PhotoDirectory, PhotoFiles } from '../../types/photo';
import { convertPathToUri, convertUriToPath } from './fileUri';
import { clearTemporaryFiles, deleteTemporaryFile } from './temporaryFiles';

function getDirectoryPath(directory: PhotoDirectory): string {
  return `${DocumentDirectoryPath}/${directory}`;
}

function getFilePath(directory: PhotoDirectory, fileName: string): string {
  return `${getDirectoryPath(directory)}/${fileName}`;
}

async function deleteFile(directory: PhotoDirectory, fileName: string): Promise<void> {
  const filePath = getFilePath(directory, fileName);
  if (await exists(filePath)) await unlink(filePath);
}

export const nativePhotoFiles: PhotoFiles = {
  getUri: (directory, fileName) => convertPathToUri(getFilePath(directory, fileName)),

  async copyFile(sourceUri, directory, fileName) {
    await mkdir(getDirectoryPath(directory));
    // iOS does not overwrite, so the file of a failed save would also fail its retry.
    await deleteFile(directory, fileName);
    await copyFile(convertUriToPath(sourceUri), getFilePath(directory, fileName));
  },

  async listFileNames(directory) {
    const directoryPath = getDirectoryPath(directory);
    return (await exists(directoryPath)) ? readdir(directoryPath) : [];
  },

  deleteFile,
  deleteTemporaryFile,
  clearTemporaryFiles,
};
