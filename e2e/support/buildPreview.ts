import path from 'node:path';
import { build } from 'vite';

export const PREVIEW_BUILD_DIRECTORY = path.join(__dirname, '../../build/preview');

export default async function buildPreview(): Promise<void> {
  await build({
    configFile: path.join(__dirname, '../../dev/preview/vite.config.mts'),
    build: { outDir: PREVIEW_BUILD_DIRECTORY },
    logLevel: 'error',
  });
}
