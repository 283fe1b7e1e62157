import { z } from 'zod';
import { InMemoryKeyValueStore } from '../../../dev/fakes/InMemoryKeyValueStore';
import { createStoredValue } from './storedValue';

function createCorruptValue() {
  const storage = new InMemoryKeyValueStore({ zip: '{' });
  return { storage, zip: createStoredValue(storage, 'zip', z.string()) };
}

test('an unreadable value reads as null', async () => {
  expect(await createCorruptValue().zip.read()).toBeNull();
});

test('an unreadable value is kept when a new value replaces it', async () => {
  const { storage, zip } = createCorruptValue();
  await zip.read();

  await zip.write('70112');

  expect(storage.items.get('unreadable:zip')).toBe('{');
});

test('remove also deletes the kept unreadable value', async () => {
  const { storage, zip } = createCorruptValue();
  await zip.read();

  await zip.remove();

  expect(storage.items.size).toBe(0);
});
