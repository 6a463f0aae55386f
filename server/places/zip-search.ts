import { eq } from 'drizzle-orm';
import type { FoundPlace } from '@/core/search';
import type { Database } from '@/server/db/connection';
import { timeZoneAt } from '@/server/time/zones';
import { describeArea } from './areas';
import { wordsOf } from './spelling';
import { zipCodes } from './tables';

const LAST_ZIP_CODE = /^(.*)\b(\d{5})(?:[-\s]?\d{4})?\b(\D*)$/;
const AMERICAN_WORDS = wordsOf('zip code us usa united states st ave rd dr ct ln pl blvd');

interface TypedZip {
  code: string;
  /** The word before it, and all after. */
  neighbours: string[];
}

export function readTypedZip(text: string): TypedZip | null {
  const [, before = '', code, after = ''] = LAST_ZIP_CODE.exec(text.normalize('NFKC')) ?? [];
  return code ? { code, neighbours: [...wordsOf(before).slice(-1), ...wordsOf(after)] } : null;
}

/** House numbers and other countries' postcodes have five digits too, so its neighbours must bear it out. */
export async function placesWithZip(db: Database, { code, neighbours }: TypedZip): Promise<FoundPlace[]> {
  const found = await db.select().from(zipCodes).where(eq(zipCodes.code, code));
  return found.flatMap(({ name, area, lat, lon }) => {
    const { region, country } = describeArea(area);
    const fitting = [...wordsOf(`${name} ${area} ${region} ${country}`), ...AMERICAN_WORDS];
    if (!neighbours.every((word) => fitting.includes(word))) return [];
    return { name, region, country, lat, lon, timeZone: timeZoneAt({ lat, lon }) };
  });
}
