import * as z from 'zod';
import { MINUTE_MS } from '@/core/time';
import { FeedError, readOrFail } from '@/server/feeds/feed-error';
import { readJson, type Agency, type Fetcher } from '@/server/feeds/fetcher';
import type { FireSource } from '@/server/fires/source';
import { readEach } from '@/server/sources/records';
import { INCIDENT_FIELDS, incidentFeatureSchema, PERIMETER_FIELDS, perimeterFeatureSchema } from './features';

const NIFC: Agency = { id: 'nifc', requestsPerMinute: 60, burst: 30 };
const SERVICES = 'https://services3.arcgis.com/T4QMspbfLg3qTGWY/arcgis/rest/services';
const MOST_PAGES = 25;

const moreFollow = z.object({ exceededTransferLimit: z.boolean().optional() });
const readPage = readJson(
  z.union([
    z.object({ error: z.object({ code: z.number(), message: z.string().catch('') }) }),
    moreFollow.extend({ features: z.array(z.unknown()), properties: moreFollow.nullish() }),
  ]),
);

export function createNifcSource(fetcher: Fetcher): FireSource {
  /** All pages or none: a part of the list would read as fires that are gone. */
  async function everyFeature(layer: string, options: Record<string, string>): Promise<unknown[]> {
    const features: unknown[] = [];
    for (let pages = 0; pages < MOST_PAGES; pages++) {
      const query = new URLSearchParams({
        where: '1=1',
        outSR: '4326',
        f: 'geojson',
        geometryPrecision: '5',
        orderByFields: 'OBJECTID',
        resultOffset: String(features.length),
        ...options,
      });
      const url = `${SERVICES}/${layer}/FeatureServer/0/query?${query}`;
      const page = await readOrFail(
        await fetcher.download({ agency: NIFC, url, purpose: 'schedule' }),
        readPage,
      );
      if ('error' in page) {
        const { code: status, message } = page.error;
        throw new FeedError({ kind: 'status', status, message: `NIFC refused: ${status} ${message}` });
      }
      features.push(...page.features);
      if (!(page.properties?.exceededTransferLimit ?? page.exceededTransferLimit)) return features;
      if (page.features.length === 0) break;
    }
    throw new FeedError({ kind: 'invalid', message: "NIFC's list has no last page" });
  }

  return {
    credit: 'National Interagency Fire Center',
    // A record can slip between two pages while the list changes.
    goneAfterMs: 12 * MINUTE_MS,
    async incidents() {
      const options = { outFields: INCIDENT_FIELDS.join() };
      return readEach(incidentFeatureSchema, await everyFeature('WFIGS_Incident_Locations_Current', options));
    },
    async perimeters() {
      const options = { outFields: PERIMETER_FIELDS.join(), maxAllowableOffset: '0.0005' };
      const features = await everyFeature('WFIGS_Interagency_Perimeters_Current', options);
      return readEach(perimeterFeatureSchema, features);
    },
  };
}
