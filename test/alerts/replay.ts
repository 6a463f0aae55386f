import { gunzipSync } from 'node:zlib';
import { DEFAULT_ALERT_PREFS } from '@/core/alerts/preferences';
import { SEVERITIES } from '@/core/alerts/severity';
import { readRecording } from '@/test/support/recordings';
import { square } from './nws-samples';

const EVERYTHING = { ...DEFAULT_ALERT_PREFS, severities: SEVERITIES };

export function recorded(name) {
  const bytes = readRecording(`nws/${name}`);
  return JSON.parse(name.endsWith('.gz') ? gunzipSync(bytes) : bytes);
}

const sentAt = ({ properties }) => Date.parse(properties.sent);
const zonesOf = ({ properties }) => properties.affectedZones.map((link) => link.split('/zones/')[1]);

/** What the feed would have listed just after each message: cancellations show only by their effect. */
function momentsOf(features) {
  return [...new Set(features.map(sentAt))]
    .sort((a, b) => a - b)
    .map((at) => {
      const sent = features.filter((feature) => sentAt(feature) <= at);
      const replaced = sent.flatMap(
        ({ properties }) => properties.references?.map(({ identifier }) => identifier) ?? [],
      );
      const isListed = ({ properties: { id, messageType, ends, expires } }) =>
        messageType !== 'Cancel' && !replaced.includes(id) && Date.parse(ends ?? expires) > at;
      return { at, features: sent.filter(isListed) };
    });
}

/** No outline was recorded for Montana, so each zone gets a square of its own with a place in it. */
export function montana() {
  const { features } = recorded('alerts-montana-history-page1.json.gz');
  const zones = [...new Set(features.flatMap(zonesOf))];
  const places = zones.map((name, index) => ({
    id: `place-${index}`,
    name,
    lat: 41,
    lon: -120 + index / 2,
    prefs: EVERYTHING,
  }));
  const news = new Map();
  for (const feature of features.filter(({ geometry }) => !geometry)) {
    const { event, parameters } = feature.properties;
    const [, action, ...code] = parameters.VTEC?.[0].split('.') ?? [];
    if (['CAN', 'UPG', 'EXP'].includes(action)) continue;
    for (const zone of zonesOf(feature)) news.set(`${zone} ${code.slice(0, 4)}`, `${zone}: ${event}`);
  }
  return {
    places,
    moments: momentsOf(features),
    outlines: Object.fromEntries(places.map((place) => [place.name, square(place)])),
    /** "place: event" once for each event and place. */
    news: [...news.values()].sort(),
  };
}

/** York stays inside the tornado warning, Grover is cut from it, and Charlotte is never in it. */
export const CAROLINA_PLACES = [
  { id: 'york', name: 'York', lat: 35.12, lon: -81.31 },
  { id: 'grover', name: 'Grover', lat: 35.17, lon: -81.44 },
  { id: 'charlotte', name: 'Charlotte', lat: 35.23, lon: -80.84 },
];

export const tornadoMoments = () => momentsOf(recorded('alerts-tornado-warning-chain-trimmed.json').features);

export const newsIn = ({ title, body }) => `${body.split(',')[0]}: ${title}`;
