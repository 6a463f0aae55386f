import { formatTime } from '@/core/format/time';
import type { Coordinates } from '@/core/geo';
import { timingSentence } from '@/core/precipitation/sentences';
import type { PrecipitationTiming } from '@/core/precipitation/timing';
import { placePath } from '@/core/links';
import type { AlertMessage } from '@/core/push/message';
import { namePlaces, type RegisteredPlace } from '@/core/push/registration';
import { floorTo, MINUTE_MS } from '@/core/time';
import { NOWCAST_UPDATED, type Nowcast } from '@/server/nowcast/nowcast';
import type { Platform } from '@/server/platform/platform';
import type { Device } from '@/server/push/directory';
import type { Notice } from '@/server/push/notice';
import { minutesEastIn } from '@/server/push/phone-zone';
import type { RegisteredPosition } from '@/server/push/positions';
import { createPromptJob } from '@/server/push/prompt-job';
import type { Push } from '@/server/push/push';

export const PRECIPITATION_JOB = 'alerts-precipitation';

/** Further ahead, radar too often sees a shower that then passes by. */
const NOTICE_MS = 20 * MINUTE_MS;
/** A shower is over once the place has been dry, with none due, for about this long. */
const BETWEEN_SHOWERS_MS = 60 * MINUTE_MS;
/** The record of a shower is rewritten only this often while it lasts. */
const RENEWAL_STEP_MS = 15 * MINUTE_MS;
const SWEEP_MS = 5 * MINUTE_MS;

function messageOf(
  timing: PrecipitationTiming,
  device: Device,
  places: RegisteredPlace[],
  nowMs: number,
): AlertMessage {
  const time = (timeMs: number) => formatTime(timeMs, minutesEastIn(device.timeZone, timeMs), device.units);
  const until = timing.stopsAt === null ? '' : ` until about ${time(timing.stopsAt)}`;
  return {
    type: 'alert',
    title: timingSentence(timing, nowMs),
    body: `${namePlaces(places)}, from ${time(timing.startsAt ?? nowMs)}${until}, by radar.`,
    severity: 'minor',
    path: placePath(places[0]!.id),
  };
}

/** Notifies once a shower, shortly before it starts. */
export function watchPrecipitation(platform: Platform, nowcast: Pick<Nowcast, 'scan'>, push: Push): void {
  const { clock, locks, signals, settings } = platform;

  async function checkEveryPlace(stopping: AbortSignal) {
    const scan = await nowcast.scan();
    const now = clock.now();
    const startAt = (point: Coordinates) => scan.timingAt(point).startsAt ?? Infinity;
    const isWetSoon = (point: Coordinates) => startAt(point) <= now + NOTICE_MS;
    const shower = {
      key: 'precipitation',
      rememberUntil: floorTo(now, RENEWAL_STEP_MS) + BETWEEN_SHOWERS_MS,
    };

    const isStarting = (point: Coordinates) => isWetSoon(point) && scan.timingAt(point).outlook === 'starts';

    async function keepStarting(positions: RegisteredPosition[]) {
      const wet = positions.filter(isWetSoon);
      // A lull in rain that is already falling is not a new shower.
      await push.markToldAt(
        wet.filter((position) => !isStarting(position)),
        shower,
      );
      return wet.filter(isStarting);
    }

    function noticesOf(device: Device): Notice[] {
      const due = device.places.filter(isStarting).sort((a, b) => startAt(a) - startAt(b));
      if (due.length === 0) return [];
      return [
        {
          ...shower,
          device,
          places: due,
          kind: 'precipitation',
          premium: true,
          expiresAt: startAt(due.at(-1)!) + MINUTE_MS,
          compose: (places) => messageOf(scan.timingAt(places[0]!), device, places, now),
        },
      ];
    }

    for await (const devices of push.devicesWanting('precipitation', keepStarting)) {
      if (stopping.aborted) return;
      await push.notify(devices.flatMap(noticesOf));
    }
  }

  const job = createPromptJob(platform, PRECIPITATION_JOB, SWEEP_MS, (stopping) =>
    locks.ifFree(PRECIPITATION_JOB, () => checkEveryPlace(stopping)),
  );
  if (settings.ROLE !== 'api') signals.on(NOWCAST_UPDATED, () => void job.run());
}
