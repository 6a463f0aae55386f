interface ConditionRow {
  /** A snapshot's `condCode`. Phones cache it, so a code never changes its meaning. */
  code: number;
  name: string;
  dayName?: string;
  falls?: 'rain' | 'snow' | 'mixed';
}

export const CONDITIONS = {
  clear: { code: 0, name: 'Clear', dayName: 'Sunny' },
  mostlyClear: { code: 1, name: 'Mostly clear', dayName: 'Mostly sunny' },
  partlyCloudy: { code: 2, name: 'Partly cloudy' },
  mostlyCloudy: { code: 3, name: 'Mostly cloudy' },
  overcast: { code: 4, name: 'Overcast' },
  haze: { code: 10, name: 'Haze' },
  smoke: { code: 11, name: 'Smoke' },
  fog: { code: 12, name: 'Fog' },
  drizzle: { code: 20, name: 'Drizzle', falls: 'rain' },
  lightRain: { code: 21, name: 'Light rain', falls: 'rain' },
  rain: { code: 22, name: 'Rain', falls: 'rain' },
  heavyRain: { code: 23, name: 'Heavy rain', falls: 'rain' },
  freezingRain: { code: 30, name: 'Freezing rain', falls: 'mixed' },
  wintryMix: { code: 31, name: 'Wintry mix', falls: 'mixed' },
  lightSnow: { code: 40, name: 'Light snow', falls: 'snow' },
  snow: { code: 41, name: 'Snow', falls: 'snow' },
  heavySnow: { code: 42, name: 'Heavy snow', falls: 'snow' },
  thunderstorm: { code: 50, name: 'Thunderstorms', falls: 'rain' },
} as const satisfies Record<string, ConditionRow>;

export type ConditionId = keyof typeof CONDITIONS;
export type Condition = ConditionRow & { id: ConditionId };

const byCode = new Map<number | null, Condition>(
  (Object.keys(CONDITIONS) as ConditionId[]).map((id) => [CONDITIONS[id].code, { id, ...CONDITIONS[id] }]),
);

/** Null when the sky is unknown, or the code is newer than this app. */
export const conditionOf = (condCode: number | null): Condition | null => byCode.get(condCode) ?? null;

export function conditionName(condCode: number | null, isDay = true): string | null {
  const condition = conditionOf(condCode);
  return condition && ((isDay && condition.dayName) || condition.name);
}
