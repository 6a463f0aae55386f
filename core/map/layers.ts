import * as z from 'zod';
import type { ScaleId } from '@/core/scales/scales';
import { HOUR_MS } from '@/core/time';

export const MAP_PAST_MS = 2 * HOUR_MS;
export const MAP_FUTURE_MS = 24 * HOUR_MS;

/** The deepest zoom that has tiles. The map enlarges them beyond it. */
export const MAX_TILE_ZOOM = 14;

/**
 * What a layer's vector tiles hold. The key is also the source layer's name.
 * - `arrows`: points with `towardDeg` (where the wind blows to, from true north) and `speedKph`.
 * - `isobars`: lines with `pressureMb`.
 */
export const VECTOR_KINDS = { arrows: { maxZoom: MAX_TILE_ZOOM }, isobars: { maxZoom: 6 } };
export type VectorKind = keyof typeof VECTOR_KINDS;

interface FieldDefinition {
  title: string;
  premium: boolean;
  /** Precipitation has one for each kind. */
  scales: readonly [ScaleId, ...ScaleId[]];
  vectors?: VectorKind;
}

const LAYERS = {
  precipitation: { title: 'Precipitation', premium: false, scales: ['rain', 'snow', 'mixed'] },
  wind: { title: 'Wind', premium: true, scales: ['wind'], vectors: 'arrows' },
  temperature: { title: 'Temperature', premium: true, scales: ['temperature'] },
  airQuality: { title: 'Air quality', premium: true, scales: ['aqi'] },
  smoke: { title: 'Smoke', premium: true, scales: ['smoke'] },
  humidity: { title: 'Humidity', premium: true, scales: ['humidity'] },
  pressure: { title: 'Pressure', premium: true, scales: ['pressure'], vectors: 'isobars' },
  clouds: { title: 'Clouds', premium: true, scales: ['clouds'] },
} satisfies Record<string, FieldDefinition>;

export type FieldId = keyof typeof LAYERS;

/** The weather fields that the map shows one at a time, in the picker's order. */
export const MAP_FIELDS: Record<FieldId, FieldDefinition> = LAYERS;
export const FIELD_LAYER_IDS = Object.keys(LAYERS) as FieldId[];
export const fieldLayerIdSchema = z.enum(FIELD_LAYER_IDS);
