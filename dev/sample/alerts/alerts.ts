import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { severitySchema } from '@/core/alerts/severity';
import { latitudeSchema, longitudeSchema } from '@/core/geo';
import { MINUTE_MS, SECOND_MS } from '@/core/time';
import type { StandInKit } from '@/dev/server/kit';
import { AIR_QUALITY_JOB } from '@/server/alerts/air-quality';
import { liesIn } from '@/server/alerts/countries';
import type { AlertSource, Bulletin } from '@/server/alerts/source';
import { Problem } from '@/server/http/problem';
import { NWS_COUNTRIES } from '@/server/sources/nws/alerts';
import { polygonAround, sampleBulletin } from './bulletins';
import { sampleZones, standingBulletins } from './standing';
import { WORDING } from './wording';

/** A stand-in for the agencies' feeds. What it lists goes through the real poller, matcher and outbox. */
export function sampleAlertSources({ clock, controls, outages }: StandInKit): AlertSource[] {
  const failIfBroken = outages.breakable('alerts');
  let issued: Bulletin[] = [];

  controls.add({
    name: 'alerts/issue',
    label: 'Issue an alert (Denver by default)',
    input: z.object({
      severity: severitySchema.default('severe'),
      lat: latitudeSchema.default(39.7392),
      lon: longitudeSchema.default(-104.9847),
      radiusKm: z.number().min(1).max(2000).default(25),
      minutes: z.number().min(1).max(10_080).default(90),
      event: z.string().min(1).max(100).optional(),
    }),
    async run({ severity, radiusKm, minutes, event, ...centre }, { alerts, places }) {
      const town = await places.nearestTown(centre);
      const particulars = {
        eventKey: randomUUID(),
        areaName: town ? `${town.name} and nearby` : 'A remote area',
        sentAt: clock.now(),
        endsAt: clock.now() + minutes * MINUTE_MS,
        polygons: polygonAround(centre, radiusKm),
      };
      issued.push(sampleBulletin({ ...WORDING[severity], ...(event && { event }) }, particulars));
      await alerts.catchUp();
    },
  });
  controls.add({
    name: 'alerts/revise',
    label: 'Revise the last alert issued',
    input: z.object({ change: z.enum(['update', 'upgrade', 'cancel']).default('update') }),
    run({ change }, { alerts }) {
      const last = issued.findLast(({ role }) => role !== 'ends');
      if (!last) throw new Problem(409, 'Issue an alert first.');
      const revision: Bulletin = {
        ...last,
        id: randomUUID(),
        references: [last.id],
        role: change === 'cancel' ? 'ends' : 'continues',
        threat: change === 'upgrade' ? { rank: 2, label: 'Considerable damage threat' } : last.threat,
        sentAt: clock.now(),
        endsAt: last.endsAt + 15 * MINUTE_MS,
      };
      issued = issued.map((bulletin) => (bulletin === last ? revision : bulletin));
      return alerts.catchUp();
    },
  });
  controls.add({
    name: 'alerts/poll',
    label: 'Poll the alert feed now',
    input: z.object({}),
    run: (_input, { alerts }) => alerts.catchUp(),
  });
  controls.on('start', ({ alerts }) => alerts.catchUp());
  controls.on('weatherMoved', async ({ alerts, platform }) => {
    await platform.jobs.runNow(AIR_QUALITY_JOB);
    await alerts.catchUp();
  });

  const source: AlertSource = {
    id: 'sample',
    agency: 'Sample Weather Office',
    pollEveryMs: 30 * SECOND_MS,
    covers: liesIn(...NWS_COUNTRIES, 'CA', 'DE'),
    zones: sampleZones,
    async list() {
      await failIfBroken();
      issued = issued.filter(({ endsAt }) => endsAt > clock.now());
      return { bulletins: [...standingBulletins(clock.now()), ...issued], issuedAt: null, skipped: 0 };
    },
  };
  return [source];
}
