import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { bundleServer } from '@/scripts/bundle-server';
import { runExpo } from '@/scripts/export-app';
import { projectPath } from '@/server/platform/paths';

const standInsAmong = (files) => files.filter((file) => /^\/?(dev|test|bench)\//.test(file));

test('the production server bundle holds nothing from dev/', async () => {
  const files = Object.keys((await bundleServer(['server/main.ts'], 'server/.cache/checked')).inputs);
  expect(files).toContain('server/sources/official.ts');
  expect(standInsAmong(files)).toEqual([]);
});

test('the production app bundle holds nothing from dev/', async () => {
  test.slow();
  const output = projectPath('.cache/checked-app');
  await runExpo(projectPath(''), ['export', '--platform', 'web', '--source-maps', '--output-dir', output]);
  const files = readdirSync(output, { recursive: true })
    .filter((file) => file.endsWith('.js.map'))
    .flatMap((file) => JSON.parse(readFileSync(join(output, file), 'utf8')).sources);
  expect(files).toContain('/services/api.ts');
  expect(standInsAmong(files)).toEqual([]);
});
