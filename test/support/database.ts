import { randomBytes } from 'node:crypto';
import { dropDatabase, ensureDatabase } from '@/dev/database';

export async function createThrowawayDatabase(template?: string) {
  const name = `petrel_test_${randomBytes(6).toString('hex')}`;
  return { name, url: await ensureDatabase(name, template), drop: () => dropDatabase(name) };
}

/** A copy of the run's template, which holds the place index and the sample grids. */
export const createSeededDatabase = () => createThrowawayDatabase(process.env.TEMPLATE_DATABASE);
