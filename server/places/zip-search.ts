import { eq } from 'drizzle-orm';
import type { FoundPlace } from '@/core/search';
import type { Database } from '@/server/db/connection';
import { timeZoneAt } from '@/server/time/zones';
import { describeArea } from './areas';
import { wordsOf } from './spelling';
import { zipCodes } from './tables';

const LAST_ZIP_CODE = /^(.*)\b(\d{5})(?:[-\s]?\d{4})?\b(\D*)$/;
const AMERICAN_WORDS = wordsOf('zip code us usa states st ave rd dr ct ln pl blvd');

export interface TypedZip {
  code: string;
  otherWords: string[];
}

export function readTypedZip(text: string): TypedZip | null {
  const [, before, code, after] = LAST_ZIP_CODE.exec(text.normalize('NFKC')) ?? [];
  return code ? { code, otherWords: wordsOf(`${before} ${after}`) } : null;
}

/** Other countries have five digits too, so the word beside it must bear the code out. */
export async function placesWithZip(db: Database, { code, otherWords }: TypedZip): Promise<FoundPlace[]> {
  const found = await db.select().from(zipCodes).where(eq(zipCodes.code, code));
  return found.flatMap(({ name, area, lat, lon }) => {
    const { region, country } = describeArea(area);
    const fitting = [...wordsOf(`${name} ${area} ${region}`), ...AMERICAN_WORDS];
    if (otherWords.length > 0 && !fitting.includes(otherWords.at(-1)!)) return [];
    return { name, region, country, lat, lon, timeZone: timeZoneAt({ lat, lon }) };
  });
}
