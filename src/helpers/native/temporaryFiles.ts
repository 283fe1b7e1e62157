import { mkdir, readdir, TemporaryDirectoryPath, unlink } from '@dr.pogodin/react-native-fs';
import { generateUuid } from './generateUuid';

// The path ends with a slash on iOS only.
const TEMPORARY_DIRECTORY = TemporaryDirectoryPath.replace(/\/$/, '');

/**
 * The picker, the camera and nitro-image use these prefixes on Android and a UUID on iOS.
 * Android keeps HTTP caches and database locks in the same directory, and those must stay.
 */
const TEMPORARY_FILE_NAME =
  /^(rn_image_picker_lib_temp_|VisionCamera_|nitro_image_|[\da-f]{8}-[\da-f]{4}-)/i;

async function deleteByName(fileName: string): Promise<void> {
  if (!TEMPORARY_FILE_NAME.test(fileName)) return;
  // A file that cannot be deleted now is tried again at the next launch.
  await unlink(`${TEMPORARY_DIRECTORY}/${fileName}`).catch(() => undefined);
}

/** Uses only the file name of `uri`, so it cannot reach a saved photo or a gallery original. */
export function deleteTemporaryFile(uri: string): Promise<void> {
  return deleteByName(uri.slice(uri.lastIndexOf('/') + 1));
}

export async function clearTemporaryFiles(): Promise<void> {
  const fileNames = await readdir(TEMPORARY_DIRECTORY);
  await Promise.all(fileNames.map(deleteByName));
}

/** Resolves to the path of a new directory that `clearTemporaryFiles` deletes. */
export async function createTemporaryDirectory(): Promise<string> {
  const directoryPath = `${TEMPORARY_DIRECTORY}/${generateUuid()}`;
  await mkdir(directoryPath);
  return directoryPath;
}
