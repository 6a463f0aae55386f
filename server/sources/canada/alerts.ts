import { hash } from 'node:crypto';
import * as z from 'zod';
import { levelSchema, type Severity } from '@/core/alerts/severity';
import { capitalize } from '@/core/format/words';
import { SECOND_MS } from '@/core/time';
import { classify } from '@/server/alerts/classify';
import { liesIn } from '@/server/alerts/countries';
import { agencyTime, listingOf } from '@/server/alerts/listing';
import type { AlertSource, Bulletin, Listing } from '@/server/alerts/source';
import { readOrFail } from '@/server/feeds/feed-error';
import { readJson, type Agency, type Fetcher } from '@/server/feeds/fetcher';
import { polygonsOfGeometry } from '@/server/geometry/polygons';

const NAME = 'Environment and Climate Change Canada';
/** Its policy allows 86,400 requests a day. */
const GEOMET: Agency = { id: 'geomet', requestsPerMinute: 50, burst: 10 };
const ORIGIN = 'https://api.weather.gc.ca';
const FIRST_PAGE = `${ORIGIN}/collections/weather-alerts/items?f=json&limit=1000`;
const MOST_PAGES = 10;

const SEVERITY_OF_COLOUR: Record<string, Severity> = { yellow: 'moderate', orange: 'severe', red: 'extreme' };

const areaSchema = polygonsOfGeometry.refine((polygons) => polygons.length > 0, 'holds no polygon');

const featureSchema = z.object({
  /** `{alert}_{area}` */
  id: z.string().min(1),
  geometry: z.unknown(),
  properties: z.object({
    alert_type: levelSchema.optional().catch(undefined),
    alert_name_en: z.string().min(1),
    alert_text_en: z.string().catch(''),
    risk_colour_en: z.string().toLowerCase().catch(''),
    status_en: z.string().catch(''),
    feature_id: z.string().catch(''),
    feature_name_en: z.string().catch(''),
    publication_datetime: agencyTime,
    expiration_datetime: agencyTime,
    validity_datetime: agencyTime.nullable().catch(null),
    event_end_datetime: agencyTime.catch(0),
  }),
});

const readPage = readJson(
  z.object({
    features: z.array(z.unknown()),
    links: z.array(z.object({ rel: z.string(), href: z.string() })).default([]),
    timeStamp: agencyTime.nullable().catch(null),
  }),
);

function bulletinOf(feature: unknown, known: Map<string, Bulletin>): Bulletin {
  const { id: featureId, geometry, properties: given } = featureSchema.parse(feature);
  const [alertId = featureId] = featureId.split('_');
  // A storm's own outline is no named area, and its feature gets a new id at each reload.
  const areaId = given.feature_id || hash('sha1', JSON.stringify(geometry));
  const event = capitalize(given.alert_name_en);
  const sentAt = given.publication_datetime;
  // An alert that is renewed after its hazard was due to end is still in force.
  const endsAt = given.event_end_datetime > sentAt ? given.event_end_datetime : given.expiration_datetime;
  const role = given.status_en === 'ended' ? 'ends' : given.status_en === 'issued' ? 'opens' : 'continues';
  const id = [alertId, areaId, sentAt, endsAt, role, given.risk_colour_en].join(' ');
  return (
    known.get(id) ?? {
      ...classify(event, SEVERITY_OF_COLOUR[given.risk_colour_en], given.alert_type),
      id,
      eventKey: alertId,
      references: [],
      role,
      // The agency does not promise that an alert keeps its id through an update.
      mayBeReissue: role !== 'opens',
      threat: null,
      headline: given.feature_name_en ? `${event} for ${given.feature_name_en}` : event,
      description: given.alert_text_en,
      instruction: null,
      areaName: given.feature_name_en,
      sender: NAME,
      sentAt,
      onsetAt: given.validity_datetime ?? sentAt,
      endsAt,
      polygons: areaSchema.parse(geometry),
      zones: given.feature_id ? [given.feature_id] : [],
    }
  );
}

async function listAllPages(fetcher: Fetcher, earlier?: Listing): Promise<Listing> {
  const features: unknown[] = [];
  let url = FIRST_PAGE;
  for (let pages = 0; pages < MOST_PAGES; pages++) {
    const page = await readOrFail(
      await fetcher.download({ agency: GEOMET, url, purpose: 'alerts' }),
      readPage,
    );
    features.push(...page.features);
    const next = page.links.find(({ rel }) => rel === 'next');
    if (!next || page.features.length === 0)
      return { ...listingOf(features, bulletinOf, earlier), issuedAt: page.timeStamp };
    const { pathname, search } = new URL(next.href, url);
    url = `${ORIGIN}/${pathname.slice(1)}${search}`;
  }
  throw new Error(`The list of alerts did not end within ${MOST_PAGES} pages`);
}

export function canadaAlerts(fetcher: Fetcher): AlertSource {
  let last: Listing | undefined;
  return {
    id: 'canada',
    agency: NAME,
    pollEveryMs: 45 * SECOND_MS,
    covers: liesIn('CA'),
    list: async () => (last = await listAllPages(fetcher, last)),
  };
}
