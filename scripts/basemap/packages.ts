import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

export const readPackaged = (path: string): Buffer =>
  readFileSync(createRequire(import.meta.url).resolve(path));

/** Unlike an import, this leaves nothing in memory once the caller is done. */
export const readPackagedJson = <Content>(path: string): Content => JSON.parse(readPackaged(path).toString());
