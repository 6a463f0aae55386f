import { glanceAt, glanceRequestSchema, glancesSchema } from '@/core/forecast/glance';
import type { Alerts } from '@/server/alerts/alerts';
import type { Platform } from '@/server/platform/platform';
import type { Forecasts } from './forecast';

interface Needs {
  forecasts: Pick<Forecasts, 'fromCaches'>;
  alerts: Pick<Alerts, 'worstAt'>;
}

export function serveGlance({ api, clock }: Platform, { forecasts, alerts }: Needs): void {
  const schema = {
    summary: 'Many places at a glance, without asking any agency',
    body: glanceRequestSchema,
    response: { 200: glancesSchema },
  };
  api.post('/v1/glance', { schema }, async ({ body }) => {
    const [snapshots, warnings] = await Promise.all([
      Promise.all(body.places.map((place) => forecasts.fromCaches(place))),
      alerts.worstAt(body.places),
    ]);
    const places = snapshots.map((snapshot, index) => ({
      weather: snapshot && glanceAt(snapshot, clock.now()),
      worstAlert: warnings[index]?.worst ?? null,
      alertsAvailable: warnings[index]?.available ?? false,
    }));
    return { places };
  });
}
