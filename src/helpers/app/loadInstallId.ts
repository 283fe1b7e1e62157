import { z } from 'zod';
import type { AppServices } from '../../types/services';
import { createStoredValue } from '../storage/storedValue';

const installSchema = z.object({ id: z.uuid(), createdAt: z.iso.datetime() });

/** Returns the anonymous install ID, and creates it at the first launch. */
export async function loadInstallId({
  storage,
  clock,
  generateUuid,
}: AppServices): Promise<string> {
  const storedInstall = createStoredValue(storage, 'install', installSchema);
  const existingInstall = await storedInstall.read();
  if (existingInstall) return existingInstall.id;

  const id = generateUuid();
  await storedInstall.write({ id, createdAt: clock.now().toISOString() });
  return id;
}
