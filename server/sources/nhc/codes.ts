import * as z from 'zod';
import { classifyByWind, strengthOf, type Classification, type Strength } from '@/core/storms/strength';

/** The storm list, the GIS files and ATCF each use some of these. */
const CLASSIFICATIONS: Record<string, Classification> = {
  HU: 'hurricane',
  MH: 'hurricane',
  TY: 'hurricane',
  TS: 'tropical-storm',
  TD: 'tropical-depression',
  STS: 'subtropical-storm',
  SS: 'subtropical-storm',
  STD: 'subtropical-depression',
  SD: 'subtropical-depression',
  PC: 'potential',
  PTC: 'post-tropical',
  EX: 'post-tropical',
  DB: 'disturbance',
  LO: 'disturbance',
  WV: 'disturbance',
};

export const isKnownCode = (code: string): boolean => code in CLASSIFICATIONS;

/** An empty or unknown code is judged by the wind. */
export const strengthFromCode = (code: string, windKt: number | null): Strength =>
  strengthOf(CLASSIFICATIONS[code] ?? (windKt === null ? 'disturbance' : classifyByWind(windKt)), windKt);

/** A number, or one written as text. Empty, 9999 and anything else out of range is unknown. */
export const measurement = (low: number, high: number) =>
  z
    .union([z.number(), z.string().trim().min(1).transform(Number)])
    .pipe(z.number().min(low).max(high))
    .nullable()
    .catch(null);

export const windKtSchema = measurement(1, 250);

/** "030a" reads "30A". */
export const advisoryNumberSchema = z.string().transform((text) => text.replace(/^0+/, '').toUpperCase());
