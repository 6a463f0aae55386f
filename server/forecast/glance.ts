import { glanceRequestSchema, glancesSchema } from '@/core/forecast/glance';
import type { Alerts } from '@/server/alerts/alerts';
import { Problem } from '@/server/http/problem';
import type { Platform } from '@/server/platform/platform';
import type { Forecasts } from './forecast';

interface Needs {
  forecasts: Pick<Forecasts, 'glanceAt'>;
  alerts: Pick<Alerts, 'worstAt'>;
}

/** The phone then shows the weather that it has kept, and still learns of alerts. */
function nullIfBusy(error: unknown): null {
  if (error instanceof Problem) return null;
  throw error;
}

export function serveGlance({ api }: Platform, { forecasts, alerts }: Needs): void {
  const schema = {
    summary: 'Many places at a glance, without asking any agency',
    body: glanceRequestSchema,
    response: { 200: glancesSchema },
  };
  api.post('/v1/glance', { schema }, async ({ body }) => {
    const [glances, warnings] = await Promise.all([
      Promise.all(body.places.map((place) => forecasts.glanceAt(place).catch(nullIfBusy))),
      alerts.worstAt(body.places),
    ]);
    const places = glances.map((weather, index) => ({
      weather,
      worstAlert: warnings[index]?.worst ?? null,
      alertsAvailable: warnings[index]?.available ?? false,
    }));
    return { places };
  });
}
