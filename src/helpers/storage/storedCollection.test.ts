import { z } from 'zod';
import { InMemoryKeyValueStore } from '../../../dev/fakes/InMemoryKeyValueStore';
import { createStoredCollection } from './storedCollection';

const noteSchema = z.object({ id: z.string(), text: z.string() });

function createNotes(items: Record<string, string> = {}) {
  const storage = new InMemoryKeyValueStore(items);
  return { storage, notes: createStoredCollection(storage, 'note', noteSchema) };
}

test('accents, emoji and line breaks survive a write and a read', async () => {
  const { notes } = createNotes();
  const note = { id: '1', text: 'Café 🐜\nsótano "east"\r\n' };

  await notes.write(note);

  expect((await notes.readAll()).records).toEqual([note]);
});

test.each([
  ['invalid JSON', '{"schemaVersion":1,'],
  ['invalid data', '{"schemaVersion":1,"data":{"id":2}}'],
  ['a later schema version', '{"schemaVersion":2,"data":{"id":"2","text":""}}'],
])('a record with %s is counted and leaves the others readable', async (_, text) => {
  const { notes } = createNotes({ 'note:2': text });
  await notes.write({ id: '1', text: 'readable' });

  expect(await notes.readAll()).toEqual({
    records: [{ id: '1', text: 'readable' }],
    unreadableCount: 1,
  });
});

test('a corrupt record is not overwritten by reads and writes of other records', async () => {
  const { storage, notes } = createNotes({ 'note:2': '{' });

  await notes.readAll();
  await notes.write({ id: '1', text: '' });

  expect(storage.items.get('note:2')).toBe('{');
});

test('removeAll keeps the keys of other collections', async () => {
  const { storage, notes } = createNotes({ 'note:1': '{', 'notebook:1': '{' });

  await notes.removeAll();

  expect([...storage.items.keys()]).toEqual(['notebook:1']);
});
