import { randomUUID } from 'node:crypto';
import { HOUR_MS, toIso } from '@/core/time';

export const START = Date.parse('2026-06-01T20:00Z');

export const square = ({ lat, lon }, half = 0.1) => ({
  type: 'Polygon',
  coordinates: [
    [
      [-1, -1],
      [1, -1],
      [1, 1],
      [-1, 1],
      [-1, -1],
    ].map(([x, y]) => [lon + x * half, lat + y * half]),
  ],
});

export const zoneLink = (zone: string) => `https://api.weather.gov/zones/${zone}`;

/** A feature of /alerts/active. `code` is a VTEC line from its action to its number. */
export function nwsAlert({
  code,
  geometry = null,
  zones = ['county/COC031'],
  at = START,
  ends = at + HOUR_MS,
  replaces = [],
  tags,
  ...rest
}) {
  return {
    geometry,
    properties: {
      id: `urn:oid:${randomUUID()}`,
      status: 'Actual',
      messageType: replaces.length > 0 ? 'Update' : 'Alert',
      event: 'Severe Thunderstorm Warning',
      severity: 'Severe',
      headline: 'A headline',
      description: 'HAZARD...Large hail and strong wind.',
      instruction: 'Go indoors at once. Stay there.',
      areaDesc: 'Denver, CO',
      senderName: 'NWS Boulder CO',
      sent: toIso(at),
      onset: toIso(at),
      expires: toIso(at + HOUR_MS),
      ends: ends && toIso(ends),
      affectedZones: zones.map(zoneLink),
      references: replaces.map(({ properties }) => ({ identifier: properties.id })),
      parameters: { ...(code && { VTEC: [`/O.${code}.000000T0000Z-000000T0000Z/`] }), ...tags },
      ...rest,
    },
  };
}

/** The NWS's API for a feed mirror. Change its fields between polls. */
export function nwsFeed() {
  const feed = {
    features: [],
    /** Replaces the list's reply. */
    reply: undefined,
    /** A geometry, or a promise of one, for each zone. */
    outlines: {},
    /** The properties of /points for each "lat,lon". */
    points: {},
    async replay({ url }) {
      if (url.host !== 'api.weather.gov') return undefined;
      const [, kind, name] = /^\/(\w+)\/(.*)$/.exec(url.pathname);
      if (kind === 'alerts') return feed.reply ?? { body: { features: feed.features } };
      if (kind === 'points') return feed.points[name] && { body: { properties: feed.points[name] } };
      return feed.outlines[name] && { body: { geometry: await feed.outlines[name] } };
    },
  };
  return feed;
}
