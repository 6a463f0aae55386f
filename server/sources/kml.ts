import { kml } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import * as z from 'zod';

/** Throws on anything but a whole KML file, so that an error page never reads as "nothing there". */
export function parseKml(body: Uint8Array): Document {
  const text = new TextDecoder().decode(body);
  if (!/<\/kml>\s*$/.test(text)) throw new SyntaxError('Not a whole KML file');
  // The agencies' files have small faults of their own, which the parser steps over.
  return new DOMParser({ errorHandler: () => undefined }).parseFromString(text, 'text/xml');
}

export const placemarksOf = (document: Document) => kml(document).features;

/** A placemark's description, whether plain or HTML. */
export const descriptionSchema = z.union([
  z.string(),
  z.object({ value: z.string() }).transform(({ value }) => value),
]);
