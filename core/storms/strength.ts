import * as z from 'zod';
import { roundTo } from '@/core/numbers';
import { KPH_PER_KNOT } from '@/core/units/factors';

/** Where Saffir-Simpson categories 1 to 5 begin. The scale is defined in knots, so no other unit decides it. */
export const CATEGORY_FLOORS_KT = [64, 83, 96, 113, 137] as const;
export const TROPICAL_STORM_FLOOR_KT = 34;

const CLASSIFICATION_NAMES = {
  hurricane: 'Hurricane',
  'tropical-storm': 'Tropical storm',
  'tropical-depression': 'Tropical depression',
  'subtropical-storm': 'Subtropical storm',
  'subtropical-depression': 'Subtropical depression',
  potential: 'Potential tropical cyclone',
  'post-tropical': 'Post-tropical cyclone',
  disturbance: 'Disturbance',
} as const;
export type Classification = keyof typeof CLASSIFICATION_NAMES;

export const strengthSchema = z.object({
  classification: z.enum(Object.keys(CLASSIFICATION_NAMES) as Classification[]),
  /** Null unless it is a hurricane. */
  category: z.int().min(1).max(5).nullable(),
  windKph: z.number().nullable(),
});
export type Strength = z.infer<typeof strengthSchema>;
export type Rank = Pick<Strength, 'classification' | 'category'>;

/** What a tropical system with this wind is called. */
export function classifyByWind(windKt: number): Classification {
  if (windKt >= CATEGORY_FLOORS_KT[0]) return 'hurricane';
  return windKt >= TROPICAL_STORM_FLOOR_KT ? 'tropical-storm' : 'tropical-depression';
}

export function strengthOf(classification: Classification, windKt: number | null): Strength {
  if (windKt === null) return { classification, category: null, windKph: null };
  const floorsReached = CATEGORY_FLOORS_KT.filter((floor) => windKt >= floor).length;
  return {
    classification: classification === 'hurricane' ? classifyByWind(windKt) : classification,
    category: classification === 'hurricane' && floorsReached > 0 ? floorsReached : null,
    windKph: roundTo(windKt * KPH_PER_KNOT, 1),
  };
}

/** "Category 3 hurricane", "Tropical storm". */
export const describeRank = ({ classification, category }: Rank): string =>
  category === null ? CLASSIFICATION_NAMES[classification] : `Category ${category} hurricane`;

/** "Hurricane Erin", "Tropical Storm Pena". */
export function stormTitle({ classification, name }: { classification: Classification; name: string }) {
  const kind = CLASSIFICATION_NAMES[classification].replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
  return `${kind} ${name}`;
}
