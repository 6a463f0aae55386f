import { smokeDensitySchema } from '@/core/fires/smoke';
import { floorTo, HOUR_MS } from '@/core/time';
import { Sky } from '@/dev/atmosphere/sky';
import { traceField } from '@/dev/sample/storms/trace';
import type { StandInKit } from '@/dev/server/kit';
import type { SmokeSource } from '@/server/fires/source';

const SEEN_FROM_UG_M3 = { light: 2, medium: 15, heavy: 50 };

/** The outlines that an analyst would have drawn round the sample atmosphere's smoke an hour or two ago. */
export function sampleSmokeSource(
  { atmosphere, clock, outages }: StandInKit,
  isQuiet: () => boolean,
): SmokeSource {
  const reachable = outages.breakable('observed-smoke');
  return {
    async read() {
      await reachable();
      if (isQuiet()) return { records: [], skipped: 0 };
      const toMs = floorTo(clock.now(), HOUR_MS) - HOUR_MS;
      const sky = new Sky(atmosphere.scenario(), toMs);
      const outlineAt = traceField([-125, 28, -92, 51], ({ lat, lon }) => sky.smoke(lat, lon));
      const records = smokeDensitySchema.options.map((density) => ({
        density,
        fromMs: toMs - 3 * HOUR_MS,
        toMs,
        outline: outlineAt(SEEN_FROM_UG_M3[density]),
      }));
      return { records, skipped: 0 };
    },
  };
}
