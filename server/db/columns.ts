import { customType } from 'drizzle-orm/pg-core';
import { toIso } from '@/core/time';

export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** A `timestamptz` that code reads and writes as milliseconds since 1970. */
export const instant = customType<{ data: number; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  toDriver: toIso,
  fromDriver: (value) => Date.parse(value),
});
