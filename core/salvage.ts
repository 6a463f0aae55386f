import * as z from 'zod';

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

function soundParts(schema: z.core.$ZodType, value: unknown, fallback: unknown): unknown {
  if (z.safeParse(schema, value).success) return value;
  if (schema instanceof z.ZodArray && Array.isArray(value))
    return value.filter((item) => z.safeParse(schema.element, item).success);
  if (schema instanceof z.ZodRecord && isRecord(value))
    return Object.fromEntries(
      Object.entries(value).filter(([, item]) => z.safeParse(schema.valueType, item).success),
    );
  if (schema instanceof z.ZodObject && isRecord(value) && isRecord(fallback))
    return Object.fromEntries(
      Object.entries(schema.shape).map(([key, field]) => [key, soundParts(field, value[key], fallback[key])]),
    );
  return fallback;
}

/** Keeps what is sound in stored data: a bad field takes its fallback, and a bad item leaves its list. */
export function salvage<T>(schema: z.ZodType<T>, value: unknown, fallback: T): T {
  const result = schema.safeParse(soundParts(schema, value, fallback));
  return result.success ? result.data : fallback;
}
