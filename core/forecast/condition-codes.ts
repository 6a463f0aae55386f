import { strengthOf, type PrecipitationKind } from '@/core/precipitation/minutes';
import { conditionOf, CONDITIONS, type Condition, type ConditionId } from './conditions';
import type { Readings } from './metrics';

const RAIN = { light: 'lightRain', moderate: 'rain', heavy: 'heavyRain' } as const;
const SNOW = { light: 'lightSnow', moderate: 'snow', heavy: 'heavySnow' } as const;
/** Snow looks as heavy as rain that holds this many times its water. */
const SNOW_HEAVINESS = 2.5;

const FOG_BELOW_KM = 1;
const SMOKE_FROM_UG_M3 = 35;

/** By the NWS's words for eighths of sky. */
export function skyCode(cloud: number | null): number | null {
  if (cloud === null) return null;
  if (cloud < 37.5) return CONDITIONS[cloud < 12.5 ? 'clear' : 'mostlyClear'].code;
  if (cloud < 62.5) return CONDITIONS.partlyCloudy.code;
  return CONDITIONS[cloud < 87.5 ? 'mostlyCloudy' : 'overcast'].code;
}

/** `reported` is what a source said in words; it adds what a rate cannot tell. */
export function wetCode(kind: PrecipitationKind, mmHr: number, reported: Condition | null): number {
  const isSaid = (id: ConditionId) => reported?.id === id;
  if (kind === 'snow') return CONDITIONS[SNOW[strengthOf(mmHr * SNOW_HEAVINESS)]].code;
  if (isSaid('freezingRain')) return CONDITIONS.freezingRain.code;
  if (kind === 'mixed') return CONDITIONS.wintryMix.code;
  if (isSaid('thunderstorm')) return CONDITIONS.thunderstorm.code;
  return CONDITIONS[isSaid('drizzle') && mmHr < 1 ? 'drizzle' : RAIN[strengthOf(mmHr)]].code;
}

export function dryCode({ cloud, visKm, humidity, smokeUgM3 }: Readings, reported: Condition | null) {
  if ((smokeUgM3 ?? 0) >= SMOKE_FROM_UG_M3) return CONDITIONS.smoke.code;
  if (visKm !== null && visKm < FOG_BELOW_KM && (humidity ?? 100) >= 90) return CONDITIONS.fog.code;
  return reported && !reported.falls && (visKm ?? 0) < 8 ? reported.code : skyCode(cloud);
}

function isWet({ precipMm, popPct }: Readings, reported: Condition | null): boolean {
  if (precipMm === null) return popPct === null ? Boolean(reported?.falls) : popPct >= 40;
  if (popPct === null) return precipMm >= (reported?.falls ? 0.05 : 0.1);
  return popPct >= 55 || (popPct >= 30 && precipMm >= 0.1) || precipMm >= 1;
}

/** An hour's condition follows its blended numbers, so that glyph and figures agree. */
export function conditionCode(readings: Readings, reportedCode: number | null): number | null {
  const reported = conditionOf(reportedCode);
  if (!isWet(readings, reported)) return dryCode(readings, reported);
  if (readings.precipMm === null && reported?.falls) return reported.code;
  const kind = reported?.falls ?? ((readings.tempC ?? 1) <= 0 ? 'snow' : 'rain');
  return wetCode(kind, readings.precipMm ?? 0, reported);
}
