import { wrapDegrees } from '@/core/geo';
import { DASH } from './quantity';

const POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
const WORDS = ['north', 'northeast', 'east', 'southeast', 'south', 'southwest', 'west', 'northwest'];

const nameOf = (names: string[], degrees: number | null | undefined) =>
  degrees == null ? undefined : names[Math.round(wrapDegrees(degrees) / 45) % names.length];

/** "NW" */
export const compassPoint = (degrees: number | null | undefined): string => nameOf(POINTS, degrees) ?? DASH;

/** "northwest" */
export const compassWord = (degrees: number): string => nameOf(WORDS, degrees) ?? 'unknown direction';
