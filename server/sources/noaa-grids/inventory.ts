import { readOrFail } from '@/server/feeds/feed-error';
import type { FeedRequest, Fetcher } from '@/server/feeds/fetcher';
import { readMessages } from '@/server/grib/messages';

interface InventoryEntry {
  /** All that follows the cycle, such as "TMP:2 m above ground:6 hour fcst". */
  description: string;
  first: number;
  /** Unknown for the file's last message. */
  last?: number;
}

/** Reads an `.idx` file, whose lines are `number:offset:d=cycle:description`. */
export function parseInventory(text: string): InventoryEntry[] {
  const lines = [...text.matchAll(/^[\d.]+:(\d+):d=\d+:(.*?):?\r?$/gm)];
  if (lines.length === 0) throw new Error('the inventory lists no fields');
  return lines.map(([, offset, description = ''], index) => {
    const next = lines[index + 1];
    return { description, first: Number(offset), last: next && Number(next[1]) - 1 };
  });
}

export interface WantedField {
  name: string;
  isOptional?: boolean;
  matches(description: string): boolean;
}

interface ByteRange extends Pick<InventoryEntry, 'first' | 'last'> {
  names: string[];
}

/** The byte ranges that hold the fields, with neighbours merged. */
export function planRanges(inventory: InventoryEntry[], wanted: WantedField[]): ByteRange[] {
  const found = wanted.flatMap(({ name, isOptional, matches }) => {
    const entry = inventory.find(({ description }) => matches(description));
    if (!entry && !isOptional) throw new Error(`the inventory lacks ${name}`);
    return entry ? [{ ...entry, name }] : [];
  });
  const ranges: ByteRange[] = [];
  for (const { name, first, last } of found.sort((a, b) => a.first - b.first)) {
    const before = ranges.at(-1);
    if (before?.last !== first - 1) ranges.push({ first, last, names: [name] });
    else {
      before.last = last;
      before.names.push(name);
    }
  }
  return ranges;
}

/** Downloads only the wanted messages of a model's file. */
export async function fetchFields(fetcher: Fetcher, file: FeedRequest, wanted: WantedField[]) {
  const index = await fetcher.download({ ...file, url: `${file.url}.idx` });
  const ranges = await readOrFail(index, (body) => planRanges(parseInventory(body.toString()), wanted));
  const fields: Record<string, Uint8Array> = {};
  for (const { names, ...range } of ranges) {
    await readOrFail(await fetcher.download(file, range), (body) => {
      const messages = readMessages(body);
      if (messages.length !== names.length) throw new Error('the file does not match its inventory');
      names.forEach((name, at) => (fields[name] = messages[at]!.bytes));
    });
  }
  return fields;
}
