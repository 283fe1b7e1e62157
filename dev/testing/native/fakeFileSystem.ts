/** Replaces @dr.pogodin/react-native-fs in tests, with the strictness of its iOS implementation. */
export const DocumentDirectoryPath = '/app/Documents';
export const TemporaryDirectoryPath = '/app/tmp/';

/** File contents by path, one character per byte. */
export const files = new Map<string, string>();
const directories = new Set<string>();

export function resetFileSystem(contents: Record<string, string> = {}): void {
  files.clear();
  directories.clear();
  directories.add('/app/tmp');
  for (const [path, content] of Object.entries(contents)) {
    directories.add(getParentPath(path));
    files.set(path, content);
  }
}

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export async function read(path: string): Promise<string> {
  const content = files.get(path);
  if (content === undefined) throw new Error(`ENOENT: ${path}`);
  return content;
}

export async function stat(path: string): Promise<{ size: number }> {
  return { size: (await read(path)).length };
}

export async function exists(path: string): Promise<boolean> {
  return files.has(path) || directories.has(path);
}

export async function mkdir(path: string): Promise<void> {
  directories.add(path);
}

export async function readdir(path: string): Promise<string[]> {
  if (!directories.has(path)) throw new Error(`ENOENT: ${path}`);
  return [...files.keys(), ...directories]
    .filter((entryPath) => getParentPath(entryPath) === path)
    .map((entryPath) => entryPath.slice(path.length + 1));
}

export async function copyFile(sourcePath: string, targetPath: string): Promise<void> {
  if (!directories.has(getParentPath(targetPath))) throw new Error(`ENOENT: ${targetPath}`);
  if (files.has(targetPath)) throw new Error(`EEXIST: ${targetPath}`);
  files.set(targetPath, await read(sourcePath));
}

export async function unlink(path: string): Promise<void> {
  if (!(await exists(path))) throw new Error(`ENOENT: ${path}`);
  directories.delete(path);
  const prefix = path.endsWith('/') ? path : `${path}/`;
  for (const filePath of files.keys()) {
    if (filePath === path || filePath.startsWith(prefix)) files.delete(filePath);
  }
}
