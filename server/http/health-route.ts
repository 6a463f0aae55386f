import * as z from 'zod';
import { toIso } from '@/core/time';
import type { Platform } from '@/server/platform/platform';

const healthSchema = z.object({
  dataSet: z.string(),
  feeds: z.array(
    z.object({
      feed: z.string(),
      lastSuccessAt: z.iso.datetime().nullable(),
      lastErrorAt: z.iso.datetime().nullable(),
      lastError: z.string().nullable(),
    }),
  ),
});

const isoOrNull = (time: number | null) => (time === null ? null : toIso(time));

export function serveHealth({ api, dataSet, feedHealth }: Platform): void {
  const schema = { summary: 'Readiness, and how each feed last fared', response: { 200: healthSchema } };
  api.get('/health', { schema }, async () => ({
    dataSet,
    feeds: (await feedHealth.list()).map((status) => ({
      ...status,
      lastSuccessAt: isoOrNull(status.lastSuccessAt),
      lastErrorAt: isoOrNull(status.lastErrorAt),
    })),
  }));
}
