import { createStore } from 'zustand';
import type { KeyValueStorage } from '@/services/storage';

export type AppStorage = Awaited<ReturnType<typeof openStorage>>;

export const storagePrefix = (dataSet: string): string => `petrel/${dataSet}/`;

/** Damaged or missing text gives undefined. */
export function parseJson(text: string | undefined): unknown {
  try {
    return text === undefined ? undefined : JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Reads a data set's storage once, so that the first screen can be drawn from it with no waiting. */
export async function openStorage(device: KeyValueStorage, dataSet: string) {
  const prefix = storagePrefix(dataSet);
  const texts = new Map(
    (await device.readAll(prefix)).map(([key, text]) => [key.slice(prefix.length), text]),
  );
  /** Keys whose latest change the device refused. They live on in memory. */
  const unsaved = createStore<string[]>(() => []);
  let saving = Promise.resolve();

  async function saveNow(key: string) {
    const text = texts.get(key);
    const others = () => unsaved.getState().filter((other) => other !== key);
    try {
      await (text === undefined ? device.remove(prefix + key) : device.write(prefix + key, text));
      if (unsaved.getState().includes(key)) unsaved.setState(others(), true);
    } catch {
      unsaved.setState([...others(), key], true);
    }
  }
  const save = (key: string) => void (saving = saving.then(() => saveNow(key)));

  return {
    unsaved,
    entries: () => [...texts],
    read: (key: string) => texts.get(key),
    write(key: string, text: string) {
      texts.set(key, text);
      save(key);
    },
    remove(key: string) {
      if (texts.delete(key)) save(key);
    },
    retryUnsaved: () => unsaved.getState().forEach(save),
    /** Resolves when every change so far has been tried. A background task awaits it before it ends. */
    settled: () => saving,
  };
}
