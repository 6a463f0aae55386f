import { createHash } from 'node:crypto';
import { toIso } from '@/core/time';
import type { GridGeometry } from './geometry';
import type { ProductId } from './products';
import type { MapVariable } from './variables';

export interface Run {
  runId: string;
  product: ProductId;
  edition: string;
  runAt: number;
  /** The time of its last step, once it is whole. */
  endsAt: number;
}

/** A stored step of a run. It is plain data, so it can be sent to a thread. */
export interface Frame extends Run {
  /** Short, and the same in every process. */
  id: string;
  validAt: number;
  storedAt: number;
  geometry: GridGeometry;
  /** The variables that the map can read from it. */
  planes: MapVariable[];
}

export function shortHash(...parts: (string | Uint8Array)[]): string {
  return parts
    .reduce((hash, part) => hash.update(part), createHash('sha1'))
    .digest('hex')
    .slice(0, 10);
}

/** 20270107T2100Z */
export const timeStamp = (timeMs: number): string => `${toIso(timeMs).slice(0, 16).replace(/[-:]/g, '')}Z`;

/** `content` tells apart runs that are made again for the same time. */
export function nameRun(run: Omit<Run, 'runId'>, content: Uint8Array[] = []): Run {
  const hash = shortHash(`${run.runAt}/${run.edition}`, ...content);
  return { ...run, runId: `${run.product}-${timeStamp(run.runAt)}-${hash}` };
}

export const frameIdOf = ({ runId }: Run, validAt: number): string => shortHash(`${runId}/${validAt}`);
