import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const wholeServerTests = 'test/**/*.system.test.ts';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    execArgv: ['--import', './scripts/typescript.js'],
    setupFiles: 'test/support/seed-properties.ts',
    // Many tests wait on PostgreSQL, whose default 100 connections allow about four servers' worth at once.
    maxWorkers: Math.min(availableParallelism() + 1, 4),
    testTimeout: 120_000,
    hookTimeout: 300_000,
    projects: [
      { extends: true, test: { name: 'unit', include: ['test/**/*.test.ts'], exclude: [wholeServerTests] } },
      {
        extends: true,
        test: { name: 'system', include: [wholeServerTests], globalSetup: 'test/support/seeded-template.ts' },
      },
    ],
  },
});
