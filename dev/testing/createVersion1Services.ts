import { createFakeServices, type FakeServices } from './createFakeServices';
import version1Records from './fixtures/storage-v1.json';

/**
 * A phone that holds one of each record of schema version 1, and the photo files that they name.
 * The fixture never changes: later schema versions must keep reading it.
 */
export function createVersion1Services(): FakeServices {
  const services = createFakeServices();
  for (const [key, record] of Object.entries(version1Records)) {
    const text = JSON.stringify(record);
    services.storage.items.set(key, text);
    const directory = key.startsWith('scan:') ? 'scans' : 'checklist';
    for (const [fileName] of text.matchAll(/[\w-]+\.jpg/g)) {
      services.photoFiles.fileNames[directory].add(fileName);
    }
  }
  services.api.entitlementRoute.failWith('network_error');
  return services;
}
