import * as z from 'zod';

/** A number in an address. Unlike coercion, it refuses an empty value instead of reading 0. */
export const numberBetween = (low: number, high: number) =>
  z
    .string('is required, once')
    .trim()
    .regex(/^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i, 'must be a number')
    .transform(Number)
    .pipe(z.number().min(low, `must be at least ${low}`).max(high, `must be at most ${high}`));

export const integerBetween = (low: number, high: number) =>
  numberBetween(low, high).pipe(z.int('must be a whole number'));

export const instantQuery = z.iso
  .datetime('must be a UTC time such as 2027-01-31T12:00:00Z')
  .transform(Date.parse);

export const pointQuery = z.object({ lat: numberBetween(-90, 90), lon: numberBetween(-180, 180) });
