import type { FieldId } from '@/core/map/layers';
import type { MapVariable } from '@/server/grids/variables';

/** The stored variable that colours each layer. */
export const LAYER_VARIABLES: Record<FieldId, MapVariable> = {
  precipitation: 'precipMmHr',
  wind: 'windKph',
  temperature: 'tempC',
  airQuality: 'aqi',
  smoke: 'smokeUgM3',
  humidity: 'humidity',
  pressure: 'pressureMb',
  clouds: 'cloud',
};
