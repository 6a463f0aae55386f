import * as z from 'zod';
import { longitudeSchema } from '@/core/geo';
import { toIso } from '@/core/time';
import type { StandInKit } from '@/dev/server/kit';
import { SMOKE_FEED } from '@/server/fires/smoke';
import type { FireSources } from '@/server/fires/source';
import { FIRE_FEED } from '@/server/fires/view';
import type { Server } from '@/server/server';
import { asItWas, movedTo, newIncident, perimeterOf, usualIncidents, type SampleFire } from './burning';
import { sampleSmokeSource } from './smoke';

const DAYS_OF_HISTORY = 6;
const latitude = z.number().min(-80).max(80);

export function sampleFireSources(kit: StandInKit): FireSources {
  const { atmosphere, clock, controls, outages } = kit;
  const reachable = outages.breakable('fires');
  const burning = new Map(usualIncidents(atmosphere.fires, clock.now()).map((fire) => [fire.id, fire]));
  const fire = z.enum([...burning.keys()]).default('elk-hollow');
  let [isQuiet, daysAgo] = [false, 0];

  const poll = ({ platform }: Server) => platform.jobs.runNow(FIRE_FEED);
  const pollSmoke = ({ platform }: Server) => platform.jobs.runNow(SMOKE_FEED);
  function report(incident: SampleFire, server: Server) {
    burning.set(incident.id, { ...incident, updatedAt: toIso(clock.now()) });
    return poll(server);
  }

  controls.on('start', async (server) => {
    // A new database is told the past days' reports, so that it has growth to show.
    if ((await server.fires.active()).length === 0)
      for (daysAgo = DAYS_OF_HISTORY; daysAgo > 0; daysAgo--) await poll(server);
    await Promise.all([poll(server), pollSmoke(server)]);
  });
  controls.on('weatherMoved', (server) => Promise.all([poll(server), pollSmoke(server)]));
  controls.add({
    name: 'fires/move-perimeter',
    label: "Move a fire's perimeter to a distance from a place",
    input: z.object({
      fire,
      lat: latitude.default(39.74),
      lon: longitudeSchema.default(-104.98),
      km: z.number().min(0).max(1000).default(20),
    }),
    run: ({ fire: id, km, ...place }, server) => report(movedTo(burning.get(id)!, place, km), server),
  });
  controls.add({
    name: 'fires/report',
    label: "Change a fire's size and containment",
    input: z.object({
      fire,
      acres: z.number().min(0).max(1_000_000).default(10_000),
      containedPct: z.number().min(0).max(100).default(25),
    }),
    run: ({ fire: id, ...figures }, server) => report({ ...burning.get(id)!, ...figures }, server),
  });
  controls.add({
    name: 'fires/ignite',
    label: 'Start a new wildfire',
    input: z.object({
      name: z.string().trim().min(1).max(120).default('Green Mountain'),
      lat: latitude.default(39.7),
      lon: longitudeSchema.default(-105.18),
      acres: z.number().min(0).max(1_000_000).default(40),
    }),
    run: (found, server) => report(newIncident({ id: `new-${clock.now()}`, ...found }, clock.now()), server),
  });
  controls.add({
    name: 'fires/quiet-season',
    label: 'Take every fire off the list, or put them back',
    input: z.object({ quiet: z.boolean().default(true) }),
    async run({ quiet }, server) {
      isQuiet = quiet;
      await Promise.all([poll(server), pollSmoke(server)]);
    },
  });

  async function incidents() {
    await reachable();
    return { records: isQuiet ? [] : [...burning.values()].map((one) => asItWas(one, daysAgo)), skipped: 0 };
  }
  async function perimeters() {
    const reports = (await incidents()).records.map((incident) => ({
      incident,
      perimeter: perimeterOf(incident),
    }));
    return { records: reports.filter(({ perimeter }) => perimeter), skipped: 0 };
  }
  return {
    fires: { credit: 'Sample incident reports', goneAfterMs: 0, incidents, perimeters },
    smoke: sampleSmokeSource(kit, () => isQuiet),
  };
}
