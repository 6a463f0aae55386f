import * as z from 'zod';
import { SCALES, type ScaleId } from '@/core/scales/scales';
import { fieldLayerIdSchema } from './layers';

const tileTemplate = z.string().describe('A path on this server, with {z}, {x} and {y}');

export const frameBasisSchema = z.enum(['observed', 'forecast']);

const mapFrameSchema = z.object({
  id: z.string().describe('Changes whenever the picture does'),
  time: z.iso.datetime(),
  basis: frameBasisSchema,
  source: z.string().describe('The finest product in the picture'),
  tiles: tileTemplate.describe('PNG, 256 pixels wide'),
  denseTiles: tileTemplate.describe('The same area, 512 pixels wide'),
  vectorTiles: tileTemplate.nullable().describe('Wind arrows or isobars, as Mapbox vector tiles'),
});
export type MapFrame = z.infer<typeof mapFrameSchema>;

const legendRampSchema = z.object({
  scale: z.enum(Object.keys(SCALES) as ScaleId[]),
  stepped: z.boolean(),
  stops: z.array(z.object({ value: z.number(), color: z.string(), label: z.string().optional() })),
});
export type LegendRamp = z.infer<typeof legendRampSchema>;

const layerManifestSchema = z.object({
  id: fieldLayerIdSchema,
  frames: z.array(mapFrameSchema).describe('In order of time; empty until data has arrived'),
  legend: z.object({
    ramps: z.array(legendRampSchema),
    hatched: z.object({ color: z.string(), label: z.string() }).describe('What diagonal lines mean'),
  }),
  credits: z.array(z.string()),
});
export type LayerManifest = z.infer<typeof layerManifestSchema>;

export const mapManifestSchema = z.object({
  dataSet: z.string(),
  generatedAt: z.iso.datetime(),
  layers: z.array(layerManifestSchema),
});
export type MapManifest = z.infer<typeof mapManifestSchema>;
