import { KM_PER_DEGREE, toRadians, type Coordinates } from '@/core/geo';
import { clamp } from '@/core/numbers';
import type { LonLat } from '@/core/shapes';
import { classify } from '@/server/alerts/classify';
import type { Bulletin } from '@/server/alerts/source';
import type { Polygon } from '@/server/geometry/polygons';
import type { Wording } from './wording';

/** A storm warning's fan, in radii east and north of its centre. */
const CORNERS: LonLat[] = [
  [-1.1, -0.7],
  [-1.2, 0.5],
  [0.3, 1.1],
  [1.4, 0.9],
  [1.3, -0.6],
  [0.2, -1],
  [-1.1, -0.7],
];

export function polygonAround({ lat, lon }: Coordinates, radiusKm: number): Polygon[] {
  const degrees = radiusKm / KM_PER_DEGREE;
  const stretch = 1 / Math.max(0.2, Math.cos(toRadians(lat)));
  return [
    [CORNERS.map(([east, north]) => [lon + east * degrees * stretch, clamp(lat + north * degrees, -90, 90)])],
  ];
}

type Particulars = Pick<Bulletin, 'eventKey' | 'areaName' | 'sentAt' | 'endsAt'> & Partial<Bulletin>;

export const sampleBulletin = (
  { event, severity, what, impacts, instruction }: Wording,
  particulars: Particulars,
): Bulletin => ({
  ...classify(event, severity),
  id: `${particulars.eventKey} ${particulars.sentAt}`,
  references: [],
  role: 'opens',
  mayBeReissue: false,
  threat: null,
  headline: `${event} for ${particulars.areaName}`,
  description: `* WHAT...${what}\n\n* IMPACTS...${impacts}\n\nThis is a sample, not a real alert.`,
  instruction,
  sender: 'Sample Weather Office',
  onsetAt: particulars.sentAt,
  polygons: null,
  zones: [],
  ...particulars,
});
