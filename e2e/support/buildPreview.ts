import path from 'node:path';
import { build } from 'vite';

export const VITE_CONFIG_PATH = path.join(__dirname, '../../dev/preview/vite.config.mts');

export default async function buildPreview(): Promise<void> {
  await build({ configFile: VITE_CONFIG_PATH, logLevel: 'error' });
}
