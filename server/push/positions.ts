import type { Pool } from 'pg';
import type { Coordinates } from '@/core/geo';
import type { Strip } from '@/server/geometry/strips';

export const FIRST_ID = '00000000-0000-0000-0000-000000000000';

const POSITIONS_A_PAGE = 5000;
const LAYOUT = { lat: 0, lon: 8, deviceId: 16, size: 32 };

export interface RegisteredPosition extends Coordinates {
  readonly deviceId: string;
}

/** A registered place. Most are passed over, so its device's id is decoded only when asked for. */
class Position implements RegisteredPosition {
  readonly lat: number;
  readonly lon: number;

  constructor(
    private readonly page: Buffer,
    private readonly offset: number,
  ) {
    this.lat = page.readDoubleBE(offset + LAYOUT.lat);
    this.lon = page.readDoubleBE(offset + LAYOUT.lon);
  }

  get deviceId(): string {
    return this.page.toString('hex', this.offset + LAYOUT.deviceId, this.offset + LAYOUT.size);
  }
}

/**
 * The places in a strip, or in the whole world, that have the `kind` bit if one is given. A page comes as one value,
 * since the driver's work on a row costs more than testing it. Pages follow by key: a cursor's snapshot
 * would keep the outbox's sent rows from being cleared.
 */
export async function* positionsIn(pool: Pool, strip: Strip | null, kind = 0): AsyncGenerator<Position[]> {
  const last = [strip?.band ?? 90, strip?.east ?? 180];
  let after = [strip?.band ?? -90, strip?.west ?? -180, FIRST_ID, -90];
  for (;;) {
    // The planner takes a test with `=` to match few rows, and would sort all that are left for each page.
    const { rows } = await pool.query<{ page: Buffer | null }>(
      `select string_agg(float8send(lat) || float8send(lon) || uuid_send(device_id), ''
                         order by band, lon, device_id, lat) as page
       from (select band, lon, device_id, lat from device_places
             where (band, lon, device_id, lat) > ($1, $2, $3, $4) and ($7 = 0 or kinds & $7 <> 0)
               and ${strip ? 'band = $5 and lon >= $2' : 'band <= $5'} and lon <= $6
             order by band, lon, device_id, lat limit ${POSITIONS_A_PAGE}) places`,
      [...after, ...last, kind],
    );
    const page = rows[0]?.page;
    if (!page) return;
    const positions = Array.from(
      { length: page.length / LAYOUT.size },
      (_, row) => new Position(page, row * LAYOUT.size),
    );
    yield positions;
    const end = positions[POSITIONS_A_PAGE - 1];
    if (!end) return;
    after = [Math.floor(end.lat), end.lon, end.deviceId, end.lat];
  }
}
