import { ALERT_KINDS, type AlertKind } from '@/core/alerts/preferences';
import type { Coordinates } from '@/core/geo';
import type { Registration } from '@/core/push/registration';
import type { Database } from '@/server/db/connection';
import type { Area } from '@/server/geometry/area';
import { stripsOf } from '@/server/geometry/strips';
import { FIRST_ID, positionsIn, type RegisteredPosition } from './positions';

export interface Device extends Omit<Registration, 'deviceToken'> {
  id: string;
  /** The agency's zones for each place id, where they are known. */
  zones?: Map<string, string[]>;
}

export const FEATURES = ['trackedItems', 'rules', 'live'] as const;
type Feature = (typeof FEATURES)[number];

/** Reads registrations a batch at a time. Devices that cannot be reached are left out. */
export interface Directory {
  /** Those with tracked items, with rules, or with live precipitation switched on. */
  devicesUsing(feature: Feature): AsyncGenerator<Device[]>;
  /** Those with a place inside one of the areas or known to lie in one of the zones, each once. */
  devicesIn(areas: Area[], zones?: string[]): AsyncGenerator<Device[]>;
  /** Those with a place that has the kind switched on and passes the test, each once. */
  devicesWanting(kind: AlertKind, test: PlacesTest): AsyncGenerator<Device[]>;
  devicesById(ids: string[]): Promise<Device[]>;
  /** Notes the zones of every registered place at this very position, and has their devices reviewed. */
  noteZones(point: Coordinates, zones: string[]): Promise<void>;
}

/** Keeps the positions that matter. Neighbours come together. */
type PlacesTest = (positions: RegisteredPosition[]) => RegisteredPosition[] | Promise<RegisteredPosition[]>;

const BATCH = 500;
const COORDINATE_SLACK = 1e-4;
const ZONES_BY_PLACE = `(select json_agg(json_build_array(place_id, zones)) from device_places
  where device_id = id and zones is not null)`;

export const kindBits = (kinds: readonly AlertKind[]): number =>
  kinds.reduce((bits, kind) => bits | (1 << ALERT_KINDS.indexOf(kind)), 0);

export function createDirectory({ $client: pool }: Database): Directory {
  async function select(clause: string, values: unknown[], withZones = false): Promise<Device[]> {
    const { rows } = await pool.query<[id: string, registration: Device, zones: [string, string[]][] | null]>(
      {
        text: `select id, registration, ${withZones ? ZONES_BY_PLACE : 'null'} from devices
             where token is not null and ${clause}`,
        values,
        rowMode: 'array',
      },
    );
    return rows.map(([id, device, zones]) => {
      device.id = id;
      if (zones) device.zones = new Map(zones);
      return device;
    });
  }
  const devicesById = (ids: string[], withZones = true) =>
    select('id = any($1::uuid[])', [`{${ids.join()}}`], withZones);

  async function* devicesOf(positions: { deviceId: string }[], seen: Set<string>, withZones = false) {
    const ids = positions.map(({ deviceId }) => deviceId).filter((id) => !seen.has(id) && seen.add(id));
    for (let from = 0; from < ids.length; from += BATCH)
      yield await devicesById(ids.slice(from, from + BATCH), withZones);
  }

  return {
    devicesById,

    async *devicesUsing(feature) {
      for (let after = FIRST_ID; ;) {
        const batch = await select(`$1 = any(uses) and id > $2 order by id limit ${BATCH}`, [feature, after]);
        if (batch.length > 0) yield batch;
        const end = batch[BATCH - 1];
        if (!end) return;
        after = end.id;
      }
    },

    async *devicesIn(areas, zones = []) {
      const seen = new Set<string>();
      if (zones.length > 0) {
        const { rows } = await pool.query<{ deviceId: string }>(
          `select encode(uuid_send(device_id), 'hex') as "deviceId" from device_places where zones && $1`,
          [zones],
        );
        yield* devicesOf(rows, seen, true);
      }
      for (const strip of stripsOf(areas.flatMap((area) => area.boxes))) {
        for await (const page of positionsIn(pool, strip)) {
          const inside = page.filter((position) => areas.some((area) => area.contains(position)));
          yield* devicesOf(inside, seen);
        }
      }
    },

    async *devicesWanting(kind, test) {
      const seen = new Set<string>();
      for await (const page of positionsIn(pool, null, kindBits([kind]))) {
        yield* devicesOf(await test(page), seen);
      }
    },

    async noteZones({ lat, lon }, zones) {
      await pool.query(
        `with noted as (
           update device_places set zones = $1
           where band = $2 and lon between $3 and $4 and abs(lat - $5) <= ${COORDINATE_SLACK}
             and zones is distinct from $1 returning device_id)
         insert into push_reviews (due_at, device_id) select distinct timestamptz 'epoch', device_id from noted
         on conflict do nothing`,
        [zones, Math.floor(lat), lon - COORDINATE_SLACK, lon + COORDINATE_SLACK, lat],
      );
    },
  };
}
