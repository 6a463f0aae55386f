import { isWanted, type Switches } from '@/core/alerts/preferences';
import { quietUntil } from '@/core/alerts/quiet-hours';
import type { PushMessage } from '@/core/push/message';
import { hasPremium, type RegisteredPlace } from '@/core/push/registration';
import type { Device } from './directory';
import { minutesEastIn } from './phone-zone';

/**
 * Something that applies to a device now. Give it on every pass for as long as it applies: each place hears
 * it once, and what quiet hours hold goes out on the first pass after they end.
 * It follows a place's switch for its `kind` and for its `severity`, when it names them.
 * Only `severity: 'extreme'` passes through quiet hours.
 */
export interface Notice extends Switches {
  device: Device;
  /** Those of the device's places that it concerns. */
  places: RegisteredPlace[];
  /** Names the news, such as `fire:abc:near`. */
  key: string;
  /** A whole number. A higher one than before is news again. */
  rank?: number;
  /** The device hears it once, whichever places it concerns, and even when it has none. */
  oncePerDevice?: boolean;
  premium?: boolean;
  /** It is not sent after this. */
  expiresAt: number;
  /** Until when the key counts as told: a week past `expiresAt` by default. Each pass may push it later. */
  rememberUntil?: number;
  /** When we learned of it, for the delay metric. Now by default. */
  raisedAt?: number;
  /** Called only when there is news, with the places that it is news for. */
  compose(places: RegisteredPlace[]): PushMessage;
}

export interface Audience {
  /** The places to tell now; null when there is nobody to tell. */
  places: RegisteredPlace[] | null;
  /** When the first quiet hours that hold it end. */
  heldUntil: number | null;
}

/** Applies the premium gate, the switches and quiet hours. */
export function audienceOf(notice: Notice, nowMs: number): Audience {
  const { device } = notice;
  const audience: Audience = { places: null, heldUntil: null };
  if (notice.expiresAt <= nowMs || (notice.premium && !hasPremium(device, nowMs))) return audience;
  if (notice.oncePerDevice && notice.places.length === 0) return { places: [], heldUntil: null };

  const minutesEastAt = (timeMs: number) => minutesEastIn(device.timeZone, timeMs);
  for (const place of notice.places) {
    if (!isWanted(place.prefs, notice)) continue;
    const until = notice.severity === 'extreme' ? null : quietUntil(place.prefs, nowMs, minutesEastAt);
    if (until === null) (audience.places ??= []).push(place);
    else audience.heldUntil = Math.min(until, audience.heldUntil ?? until);
  }
  return audience;
}
