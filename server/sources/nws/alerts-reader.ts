import * as z from 'zod';
import { isTimeSensitive } from '@/core/alerts/severity';
import { classify } from '@/server/alerts/classify';
import { agencyTime, listingOf } from '@/server/alerts/listing';
import type { Bulletin, Listing, Threat } from '@/server/alerts/source';
import { readJson } from '@/server/feeds/fetcher';
import { polygonsOfGeometry } from '@/server/geometry/polygons';
import { zonesInLinks } from './zones';

const text = z.string().nullable().catch(null);
const time = agencyTime.nullable().catch(null);
const texts = z.array(z.string()).catch([]);

/** A warning with a damaged detail is still a warning, so only what it cannot do without is required. */
const featureSchema = z.object({
  geometry: polygonsOfGeometry.catch([]),
  properties: z.object({
    id: z.string().min(1),
    event: z.string().min(1),
    status: z.string(),
    sent: agencyTime,
    onset: time,
    ends: time,
    expires: time,
    messageType: text,
    severity: text,
    urgency: text,
    headline: text,
    description: text,
    instruction: text,
    areaDesc: text,
    senderName: text,
    affectedZones: texts,
    geocode: z.object({ UGC: texts, SAME: texts }).catch({ UGC: [], SAME: [] }),
    references: z.array(z.object({ identifier: z.string() })).catch([]),
    parameters: z.record(z.string(), texts).catch({}),
  }),
});
type Properties = z.output<typeof featureSchema>['properties'];

/** /class.action.office.phenomenon.significance.number.times/ */
const VTEC = /^\/([A-Z])\.([A-Z]{3})\.(\w{4}\.[A-Z]{2}\.[A-Z]\.\d{4})\./;
const ENDING_ACTIONS = ['CAN', 'UPG', 'EXP'];

/** Worst first. */
const THREATS: [parameter: string, value: string, threat: Threat][] = [
  ['tornadoDamageThreat', 'CATASTROPHIC', { rank: 3, label: 'Tornado emergency' }],
  ['flashFloodDamageThreat', 'CATASTROPHIC', { rank: 3, label: 'Flash flood emergency' }],
  ['thunderstormDamageThreat', 'DESTRUCTIVE', { rank: 3, label: 'Destructive storm' }],
  ['tornadoDamageThreat', 'CONSIDERABLE', { rank: 2, label: 'Particularly dangerous situation' }],
  ['flashFloodDamageThreat', 'CONSIDERABLE', { rank: 2, label: 'Considerable damage threat' }],
  ['thunderstormDamageThreat', 'CONSIDERABLE', { rank: 2, label: 'Considerable damage threat' }],
  ['snowSquallImpact', 'SIGNIFICANT', { rank: 2, label: 'Significant impact' }],
  ['tornadoDetection', 'OBSERVED', { rank: 1, label: 'Tornado observed' }],
];

/** An upgrade can carry two codes, of which the one that goes on is the news. */
function vtecOf({ parameters }: Properties) {
  const codes = (parameters.VTEC ?? []).flatMap((line) => {
    const [, productClass, action = '', eventKey] = VTEC.exec(line) ?? [];
    return eventKey
      ? { isTest: productClass === 'T', action, ends: ENDING_ACTIONS.includes(action), eventKey }
      : [];
  });
  return codes.find(({ ends }) => !ends) ?? codes[0];
}

function zonesOf(
  { affectedZones, geocode }: Properties,
  isFireWeather: boolean,
  hasPolygon: boolean,
): string[] {
  const typeOf = (code: string) => (code[2] === 'C' ? 'county' : isFireWeather ? 'fire' : 'forecast');
  const links =
    affectedZones.length > 0 ? affectedZones : geocode.UGC.map((code) => `/zones/${typeOf(code)}/${code}`);
  const zones = zonesInLinks(links);
  // Beside a polygon, zones only tell which counties a partial cancellation is for, and any code will do.
  return zones.length === 0 && hasPolygon ? geocode.SAME : zones;
}

/** Alaska's offices renew a marine hazard under a new number, and go on listing the old one. */
const isAlaskanWater = (zone: string) => zone.includes('/PKZ');

function bulletinOf(feature: unknown): Bulletin | null {
  const { geometry, properties: given } = featureSchema.parse(feature);
  const vtec = vtecOf(given);
  if (given.status !== 'Actual' || vtec?.isTest) return null;

  const polygons = geometry.length > 0 ? geometry : null;
  const zones = zonesOf(given, vtec?.eventKey.includes('.FW.') ?? false, polygons !== null);
  const ends = vtec?.ends || given.messageType === 'Cancel' || given.urgency === 'Past';
  const opens = vtec ? vtec.action === 'NEW' : given.messageType !== 'Update';
  const endsAt = given.ends ?? given.expires;
  if (endsAt === null) throw new Error('an alert has no end');
  if (!ends && !polygons && zones.length === 0) throw new Error('an alert has no area');

  const rating = classify(given.event, given.severity);
  return {
    ...rating,
    id: given.id,
    eventKey: vtec?.eventKey ?? null,
    references: given.references.map(({ identifier }) => identifier),
    role: ends ? 'ends' : opens ? 'opens' : 'continues',
    // A second evacuation order for a county may well be a new emergency.
    mayBeReissue:
      !polygons && (vtec ? opens && zones.every(isAlaskanWater) : !isTimeSensitive(rating.severity)),
    threat: THREATS.find(([parameter, value]) => given.parameters[parameter]?.includes(value))?.[2] ?? null,
    headline: given.headline || given.event,
    description: given.description ?? '',
    instruction: given.instruction || null,
    areaName: given.areaDesc ?? '',
    sender: given.senderName || 'National Weather Service',
    sentAt: given.sent,
    onsetAt: given.onset ?? given.sent,
    endsAt,
    polygons,
    zones,
  };
}

const readCollection = readJson(z.object({ features: z.array(z.unknown()), updated: time }));

const identitySchema = z.object({ properties: z.object({ id: z.string() }) });

export function readNwsAlerts(body: Buffer, earlier?: Listing): Listing {
  const { features, updated } = readCollection(body);
  const listing = listingOf(
    features,
    (feature, known) => known.get(identitySchema.parse(feature).properties.id) ?? bulletinOf(feature),
    earlier,
  );
  const newest = (at: number) => Math.max(at, ...listing.bulletins.map(({ sentAt }) => sentAt));
  return { ...listing, issuedAt: updated === null ? null : newest(updated) };
}
