import { aqiCategory, FIRST_UNHEALTHY_CATEGORY, POLLUTANT_NAMES, type AirQuality } from '@/core/air/aqi';
import type { ForecastSnapshot } from '@/core/forecast/snapshot';
import type { Coordinates } from '@/core/geo';
import { placePath } from '@/core/links';
import type { AlertMessage } from '@/core/push/message';
import { namePlaces, type RegisteredPlace } from '@/core/push/registration';
import { floorTo, HOUR_MS, MINUTE_MS } from '@/core/time';
import { AIR_MONITORS } from '@/server/air/monitors';
import { isDatabaseUnavailable } from '@/server/db/errors';
import type { Forecasts } from '@/server/forecast/forecast';
import type { Platform } from '@/server/platform/platform';
import type { Device } from '@/server/push/directory';
import type { Notice } from '@/server/push/notice';
import type { Push } from '@/server/push/push';

export const AIR_QUALITY_JOB = 'alerts-air-quality';

/** An episode is over only once the index has stayed under this, well clear of 101, for some hours. */
const CLEARED_BELOW_INDEX = 85;
const CLEARED_AFTER_MS = 7 * HOUR_MS;
const SMOKY_FROM_UG_M3 = 20;
/** About 10 km: finer than the monitors stand. */
const CELLS_A_DEGREE = 10;

type Air = AirQuality & { isSmoke: boolean };

const cellOf = ({ lat, lon }: Coordinates) =>
  `${Math.round(lat * CELLS_A_DEGREE)},${Math.round(lon * CELLS_A_DEGREE)}`;

function poorAirIn(snapshot: ForecastSnapshot | null): Air | null {
  if (!snapshot?.aqi || snapshot.aqi.index < CLEARED_BELOW_INDEX) return null;
  const isSmoke =
    snapshot.aqi.pollutant === 'pm25' && (snapshot.hourly[0]?.smokeUgM3 ?? 0) >= SMOKY_FROM_UG_M3;
  return { ...snapshot.aqi, isSmoke };
}

function messageOf(
  { index, usEpa, pollutant, monitor, isSmoke }: Air,
  places: RegisteredPlace[],
): AlertMessage {
  const basis = monitor
    ? `A preliminary reading from ${monitor.agency} and AirNow.`
    : 'Modelled, with no monitor nearby.';
  return {
    type: 'alert',
    title: `${isSmoke ? 'Smoke' : 'Air quality'}: ${aqiCategory(index).name}`,
    body: `${namePlaces(places)}: index ${index}, mainly ${POLLUTANT_NAMES[pollutant]}. ${basis}`,
    severity: usEpa >= 5 ? 'severe' : 'moderate',
    path: placePath(places[0]!.id),
  };
}

/** Notifies as the air crosses into each unhealthy category, once an episode. */
export function watchAirQuality(
  { clock, jobs, log, signals }: Platform,
  forecasts: Pick<Forecasts, 'fromCaches'>,
  push: Push,
): void {
  const forecastAt = (point: Coordinates) =>
    forecasts.fromCaches(point).catch((err: unknown) => {
      if (isDatabaseUnavailable(err)) throw err;
      log.error({ err }, "one place's air was not checked");
      return null;
    });

  signals.on(AIR_MONITORS, () => jobs.wake(AIR_QUALITY_JOB));
  jobs.every(AIR_QUALITY_JOB, 15 * MINUTE_MS, async (stopping) => {
    const now = clock.now();
    const cells = new Map<string, Air | null>();
    const airAt = (point: Coordinates) => cells.get(cellOf(point));

    async function inPoorAir<T extends Coordinates>(points: T[]): Promise<T[]> {
      for (const { lat, lon } of points) {
        stopping.throwIfAborted();
        const cell = cellOf({ lat, lon });
        if (!cells.has(cell)) cells.set(cell, poorAirIn(await forecastAt({ lat, lon })));
      }
      return points.filter(airAt);
    }

    /** One for each category that the device's places are in. */
    function noticesOf(device: Device) {
      const categories = new Set(device.places.flatMap((place) => airAt(place)?.usEpa ?? []));
      return [...categories].map((rank): Notice & { rank: number } => ({
        device,
        rank,
        places: device.places.filter((place) => airAt(place)?.usEpa === rank),
        key: 'air-quality',
        kind: 'air',
        expiresAt: now + 2 * HOUR_MS,
        rememberUntil: floorTo(now, HOUR_MS) + CLEARED_AFTER_MS,
        compose: (places) => messageOf(airAt(places[0]!)!, places),
      }));
    }

    for await (const devices of push.devicesWanting('air', inPoorAir)) {
      await inPoorAir(devices.flatMap(({ places }) => places));
      const notices = devices.flatMap(noticesOf);
      await push.notify(notices.filter(({ rank }) => rank >= FIRST_UNHEALTHY_CATEGORY));
      await push.markTold(notices.filter(({ rank }) => rank < FIRST_UNHEALTHY_CATEGORY));
    }
  });
}
