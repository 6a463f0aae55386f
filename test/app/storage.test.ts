import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as z from 'zod';
import { salvage } from '@/core/salvage';
import { DAY_MS } from '@/core/time';
import { CACHE_BUDGET_BYTES, cachedQuery, keptAnswer, trimCache } from '@/state/cached-query';
import { finishOnboarding, setAppearance, settingsStore } from '@/state/settings';
import { definePersistedStore } from '@/state/store';
import { createTestPhone } from '@/test/support/phone';

const notesSchema = z.object({ title: z.string(), sizes: z.array(z.number()) });
const NO_NOTES = { title: 'none', sizes: [] };
const notes = { key: 'notes', version: 1, schema: notesSchema, initial: () => NO_NOTES };

test('a change is there at the next launch, but not for another data set', async () => {
  const phone = createTestPhone();
  const app = await phone.launch();
  setAppearance(app, 'dark');

  expect(settingsStore(await phone.relaunch(app)).getState().appearance).toBe('dark');
  expect(settingsStore(await phone.launch({ dataSet: 'other' })).getState().appearance).toBe('system');
});

test('a store whose text is damaged starts afresh, and the others are untouched', async () => {
  const phone = createTestPhone();
  const first = await phone.launch();
  finishOnboarding(first);
  phone.disk.set('petrel/test/notes', '{"version":1,"sta');

  const app = await phone.relaunch(first);
  expect(definePersistedStore(notes)(app).getState()).toEqual(NO_NOTES);
  expect(settingsStore(app).getState().onboarded).toBe(true);
});

test('damage costs only the field or the item that it touches', () => {
  expect(salvage(notesSchema, { title: 7, sizes: [1, 'two', 3] }, NO_NOTES)).toEqual({
    title: 'none',
    sizes: [1, 3],
  });
});

test('whatever is stored, what is read is valid and keeps the sound field', () => {
  fc.assert(
    fc.property(fc.jsonValue(), (junk) => {
      expect(notesSchema.safeParse(salvage(notesSchema, junk, NO_NOTES)).success).toBe(true);
      expect(salvage(notesSchema, { title: 'mine', sizes: junk }, NO_NOTES).title).toBe('mine');
    }),
  );
});

test('what an earlier version stored is migrated', async () => {
  const phone = createTestPhone();
  phone.disk.set('petrel/test/notes', JSON.stringify({ version: 1, state: { name: 'old', sizes: [4] } }));
  const store = definePersistedStore({
    ...notes,
    version: 2,
    migrate: (old) => ({ ...old, title: old.name }),
  });

  expect(store(await phone.launch()).getState()).toEqual({ title: 'old', sizes: [4] });
});

test('a refused save is reported, kept in memory, and saved on a retry', async () => {
  const phone = createTestPhone();
  const app = await phone.launch();
  phone.isDiskFull = true;
  setAppearance(app, 'dark');
  await app.storage.settled();
  expect(app.storage.unsaved.getState()).toEqual(['settings']);

  phone.isDiskFull = false;
  app.storage.retryUnsaved();
  expect(settingsStore(await phone.relaunch(app)).getState().appearance).toBe('dark');
  expect(app.storage.unsaved.getState()).toEqual([]);
});

test('stored replies stay within their budget, and the oldest go first', async () => {
  const phone = createTestPhone();
  const reply = 'x'.repeat(CACHE_BUDGET_BYTES * 0.4);
  phone.disk.set('petrel/test/cache/newer', `${Date.now() - 1000}\n"${reply}"`);
  phone.disk.set('petrel/test/cache/older', `${Date.now() - 2000}\n"${reply}"`);
  const queryOf = (app, name) =>
    cachedQuery(app, { key: [name], schema: z.string(), staleMs: 0, fetch: async () => reply });
  const first = await phone.launch();
  finishOnboarding(first);
  await first.queries.fetchQuery(queryOf(first, 'newest'));

  const app = await phone.relaunch(first);
  expect(['older', 'newer', 'newest'].filter((name) => keptAnswer(app, queryOf(app, name)))).toEqual([
    'newer',
    'newest',
  ]);
  expect(settingsStore(app).getState().onboarded).toBe(true);
});

test('a stored reply is cleared after a week, however small', async () => {
  const phone = createTestPhone();
  for (const days of [6, 8]) phone.disk.set(`petrel/test/cache/${days}`, `${Date.now() - days * DAY_MS}\n1`);
  const app = await phone.launch();
  trimCache(app, CACHE_BUDGET_BYTES);
  await app.storage.settled();

  expect([...phone.disk.keys()]).toEqual(['petrel/test/cache/6']);
});
