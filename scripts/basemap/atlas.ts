import type { GeometryCollection, GeometryObject, Topology } from 'topojson-specification';
import { readPackagedJson } from './packages';

/** `gu` is the country of a state or province. */
export type AtlasShape = GeometryObject & { properties: { name?: string; gu?: string } };

/** One collection of shapes from a packaged TopoJSON file. */
export function readAtlas(path: string, object: string) {
  const atlas = readPackagedJson<Topology>(path);
  return { atlas, shapes: atlas.objects[object] as GeometryCollection<AtlasShape['properties']> };
}
