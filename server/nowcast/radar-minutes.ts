// SEED
import { unknownNextHour } from '@/core/precipitation/minutes';
import { timingOfReadings } from '@/core/precipitation/timing';
import type { MinuteSource } from './nowcast';

export const radarMinutes: MinuteSource = async ({ clock }) => ({
  nextHourAt: async () => unknownNextHour(clock.now()),
  scan: async () => ({ timingAt: () => timingOfReadings([], clock.now()) }),
});
