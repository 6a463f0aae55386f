import { placeOrFirst } from '@/core/places/place-list';
import { ALLOWANCES } from '@/core/premium/features';
import { hasPremium, type RegisteredPlace } from '@/core/push/registration';
import type { Rule } from '@/core/rules/rule';
import { forecastCell } from '@/server/forecast/cell';
import type { Device, Directory } from '@/server/push/directory';

/** A rule that notifies, at its place. */
export interface Watch {
  device: Device;
  rule: Rule;
  place: RegisteredPlace;
  cell: string;
}

const DEVICES_A_BATCH = 1000;

export function watchesOf(device: Device, nowMs: number): Watch[] {
  const allowed = device.rules.slice(0, ALLOWANCES.rules[hasPremium(device, nowMs) ? 'premium' : 'free']);
  return allowed.flatMap((rule) => {
    const place = placeOrFirst(device.places, rule.placeId);
    return place && rule.noticeHours > 0 ? { device, rule, place, cell: forecastCell(place).key } : [];
  });
}

/** Every watch, in batches of whole forecast cells, so that each cell's forecast is made once. */
export async function* watchesByCell(directory: Directory, nowMs: number): AsyncGenerator<Watch[]> {
  const devicesIn = new Map<string, string[]>();
  for await (const devices of directory.devicesUsing('rules')) {
    for (const { cell, device } of devices.flatMap((each) => watchesOf(each, nowMs))) {
      if (!devicesIn.get(cell)?.push(device.id)) devicesIn.set(cell, [device.id]);
    }
  }

  // Neighbours come together, since they share stored grids.
  const cells = [...devicesIn.keys()].sort();
  while (cells.length > 0) {
    const batch = { cells: new Set<string>(), ids: new Set<string>() };
    while (cells.length > 0 && batch.ids.size < DEVICES_A_BATCH) {
      const cell = cells.pop()!;
      batch.cells.add(cell);
      for (const id of devicesIn.get(cell) ?? []) batch.ids.add(id);
    }
    const devices = await directory.devicesById([...batch.ids]);
    yield devices.flatMap((device) => watchesOf(device, nowMs)).filter(({ cell }) => batch.cells.has(cell));
  }
}
