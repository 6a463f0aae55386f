import type { Feature, FeatureCollection, Geometry } from 'geojson';
import type { Coordinates } from '@/core/geo';
import type { LonLat } from '@/core/shapes';

export const toLonLat = ({ lon, lat }: Coordinates): LonLat => [lon, lat];

export const feature = (geometry: Geometry, properties: object): Feature => ({
  type: 'Feature',
  geometry,
  properties,
});

export const pointFeature = (at: Coordinates, properties: object): Feature =>
  feature({ type: 'Point', coordinates: toLonLat(at) }, properties);

export const collection = (features: Feature[]): FeatureCollection => ({
  type: 'FeatureCollection',
  features,
});
