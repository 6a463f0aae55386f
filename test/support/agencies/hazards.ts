import { zipSync } from 'fflate';
import { DAY_MS, floorTo, HOUR_MS, toIso, type Clock } from '@/core/time';
import { incidentFeature, listedStorm, northOf, perimeterFeature, squareAbove } from '@/test/hazards/samples';
import { HOME } from '@/test/support/devices';
import type { Replay } from '@/test/support/feed-mirror';

export function smoke(nowMs: number, rings = [squareAbove(northOf(HOME, 200), 1)]) {
  const year = new Date(nowMs).getUTCFullYear();
  const day = `${year}${String(Math.floor((nowMs - Date.UTC(year, 0, 0)) / DAY_MS)).padStart(3, '0')}`;
  const time = `${day} ${toIso(nowMs).slice(11, 13)}00UTC`;
  const plumes = rings.map(
    (ring) => `<Placemark><description>Start Time: ${time} End Time: ${time} Density: Light</description>
      <Polygon><outerBoundaryIs><LinearRing><coordinates>${ring.join(' ')}</coordinates>
      </LinearRing></outerBoundaryIs></Polygon></Placemark>`,
  );
  return `<kml>${plumes.join('')}</kml>`;
}

function tideTurns({ searchParams }: URL) {
  const fromMs = Date.parse(searchParams.get('begin_date')!.replace(/(....)(..)/, '$1-$2-'));
  return Array.from({ length: Number(searchParams.get('range')) / 6 }, (_, turn) => ({
    t: toIso(fromMs + turn * 6 * HOUR_MS).replace(/T(.{5}).*/, ' $1'),
    ...(turn % 2 ? { v: '2.9', type: 'H' } : { v: '0.1', type: 'L' }),
  }));
}

const TIDE_STATION = { id: 'TEC9999', name: 'PETREL COVE', state: 'ME', lat: 43.5, lng: -70.38, type: 'S' };

/** Well north of home, on a lattice. */
const fireSites = (count: number) =>
  Array.from({ length: count }, (_, index) => ({
    id: `fire-${index}`,
    lat: 43 + (index % 40) / 8,
    lon: -120 + Math.floor(index / 40) / 8,
  }));

interface Hazards {
  /** The features of the NWS's list. */
  alerts: unknown[];
  fires: number;
}

/** The given alerts and fires, one hurricane, one plume and regular tides. Canada and Germany are calm. */
export function hazardFeeds(clock: Clock, hazards: Hazards): Replay {
  const bodies: Record<string, (nowMs: number, url: URL) => unknown> = {
    'api.weather.gov/alerts': (nowMs) => ({ features: hazards.alerts, updated: toIso(nowMs) }),
    'api.weather.gov/zones': () => ({ geometry: { type: 'Polygon', coordinates: [squareAbove(HOME)] } }),
    'api.weather.gc.ca': (nowMs) => ({ features: [], timeStamp: toIso(nowMs) }),
    'opendata.dwd.de': () => zipSync({}),
    'CurrentStorms.json': (nowMs) => ({
      activeStorms: [
        listedStorm({ lastUpdate: toIso(floorTo(nowMs, HOUR_MS)), publicAdvisory: { advNum: '001' } }),
      ],
    }),
    Incident_Locations: () => ({
      features: fireSites(hazards.fires).map((at) => incidentFeature(at.id, at)),
    }),
    Interagency_Perimeters: () => ({
      features: fireSites(hazards.fires).map((at) => perimeterFeature(at.id, squareAbove(at))),
    }),
    hms_smoke: (nowMs) => smoke(nowMs),
    'webapi/stations.json': () => ({ stations: [TIDE_STATION] }),
    'interval=hilo': (_, url) => ({ predictions: tideTurns(url) }),
  };
  return ({ url }) => {
    const [, bodyOf] = Object.entries(bodies).find(([part]) => url.href.includes(part)) ?? [];
    return bodyOf && { body: bodyOf(clock.now(), url) };
  };
}
