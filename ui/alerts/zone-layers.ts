import { severityColors } from '@/theme/alerts';
import type { MapLayer } from '@/ui/map/engine/engine';

type Fill = NonNullable<Extract<MapLayer, { type: 'fill' }>['paint']>['fill-color'];

const bySeverity: Fill = [
  'match',
  ['get', 'severity'],
  'extreme',
  severityColors.extreme.fill,
  'severe',
  severityColors.severe.fill,
  'moderate',
  severityColors.moderate.fill,
  severityColors.minor.fill,
];

/** Faint enough for radar to show through. A watch has a dashed edge, and a warning a bold one. */
export const ZONE_LAYERS: MapLayer[] = [
  {
    id: 'alert-fill',
    type: 'fill',
    paint: { 'fill-color': bySeverity, 'fill-opacity': ['match', ['get', 'level'], 'warning', 0.24, 0.14] },
  },
  {
    id: 'alert-edge',
    type: 'line',
    filter: ['!=', ['get', 'level'], 'watch'],
    layout: { 'line-join': 'round' },
    paint: { 'line-color': bySeverity, 'line-width': ['match', ['get', 'level'], 'warning', 2, 1.2] },
  },
  {
    id: 'alert-watch-edge',
    type: 'line',
    filter: ['==', ['get', 'level'], 'watch'],
    paint: { 'line-color': bySeverity, 'line-width': 1.5, 'line-dasharray': [3, 2] },
  },
];
