import { basename } from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { capitalize } from '@/core/format/words';
import { DAY_MS, SECOND_MS } from '@/core/time';
import { classify } from '@/server/alerts/classify';
import { liesIn } from '@/server/alerts/countries';
import { listingOf, skipRepeats } from '@/server/alerts/listing';
import type { AlertSource, Bulletin, Listing } from '@/server/alerts/source';
import type { FeedRequest, Fetcher } from '@/server/feeds/fetcher';
import { tidyPolygons } from '@/server/geometry/polygons';
import { readCap, readCapRing, type CapInfo } from './cap';

const NAME = 'Deutscher Wetterdienst';

const CURRENT_WARNINGS: FeedRequest = {
  agency: { id: 'dwd', requestsPerMinute: 30, burst: 5 },
  url: 'https://opendata.dwd.de/weather/alerts/cap/COMMUNEUNION_DWD_STAT/Z_CAP_C_EDZW_LATEST_PVW_STATUS_PREMIUMDWD_COMMUNEUNION_MUL.zip',
  purpose: 'alerts',
  freshForMs: 0,
};

/** A warning "until further notice" has no expiry, and ends by leaving the list. */
const OPEN_ENDED_MS = 7 * DAY_MS;
const MOST_AREAS_NAMED = 40;

function polygonsOf({ area }: CapInfo) {
  return tidyPolygons(
    area.flatMap(({ polygon, geocode }) => {
      const holes = geocode
        .filter(({ valueName }) => valueName === 'EXCLUDE_POLYGON')
        .map(({ value }) => value);
      return polygon.map((outer) => [outer, ...holes].map(readCapRing));
    }),
  );
}

function areaNameOf({ area }: CapInfo): string {
  const names = area
    .filter(({ geocode }) => geocode.some(({ valueName }) => valueName === 'WARNCELLID'))
    .map(({ areaDesc }) => areaDesc);
  const rest = names.splice(MOST_AREAS_NAMED);
  return names.join('; ') + (rest.length > 0 ? `; and ${rest.length} more` : '');
}

/** The cells of lakes start with 2, and those of coastal waters with 5. They come with no outline. */
function isForWaters({ area }: CapInfo): boolean {
  const cells = area.flatMap(({ geocode }) => geocode).filter(({ valueName }) => valueName === 'WARNCELLID');
  return cells.length > 0 && cells.every(({ value }) => /^[25]/.test(value));
}

function bulletinOf(file: Uint8Array): Bulletin | null {
  const cap = readCap(strFromU8(file));
  const info = cap.info.find(({ language }) => language.startsWith('en')) ?? cap.info[0];
  const codeNamed = (name: string) => info.eventCode.find(({ valueName }) => valueName === name)?.value;
  if (cap.status !== 'Actual' || codeNamed('GROUP') === 'TEST') return null;

  const ends = cap.msgType === 'Cancel' || info.responseType.includes('AllClear');
  const polygons = polygonsOf(info);
  if (!ends && polygons.length === 0) {
    if (isForWaters(info)) return null;
    throw new Error('a warning has no area');
  }
  const outlineCredit = codeNamed('LICENSE');
  return {
    // Advance notice of severe weather is the agency's counterpart of a watch.
    ...classify(capitalize(info.event), info.severity, info.urgency === 'Future' ? 'watch' : 'warning'),
    id: cap.identifier,
    eventKey: null,
    references: cap.references,
    role: ends ? 'ends' : cap.msgType === 'Update' ? 'continues' : 'opens',
    mayBeReissue: false,
    threat: null,
    headline: info.headline || info.event,
    description: info.description,
    instruction: info.instruction || null,
    areaName: areaNameOf(info) + (outlineCredit ? ` (outline ${outlineCredit})` : ''),
    sender: NAME,
    sentAt: cap.sent,
    onsetAt: info.onset ?? cap.sent,
    endsAt: info.expires ?? cap.sent + OPEN_ENDED_MS,
    polygons,
    zones: [],
  };
}

/** Each file is named after its message. */
export function readDwdAlerts(zip: Buffer, earlier?: Listing): Listing {
  const files = unzipSync(zip, { filter: ({ name }) => name.endsWith('.xml') });
  return listingOf(
    Object.entries(files),
    ([name, file], known) => known.get(basename(name, '.xml')) ?? bulletinOf(file),
    earlier,
  );
}

export function dwdAlerts(fetcher: Fetcher): AlertSource {
  const read = skipRepeats(readDwdAlerts);
  return {
    id: 'dwd',
    agency: NAME,
    pollEveryMs: 45 * SECOND_MS,
    covers: liesIn('DE'),
    list: () => fetcher.get(CURRENT_WARNINGS, read),
  };
}
