import { decodeNoaaStep } from '@/server/sources/noaa-grids/decode';
import { describeError } from '@/server/platform/log';
import type { Run } from './frame';
import { prepareStep } from './prepare-step';
import { BAND_ROWS, chunkBand, type SeriesLayout } from './series-layout';
import { readParts, writePack, type PartAddress } from './shelves';
import type { EncodedStep, GridStep } from './source';
import { GROUND_PACK, storeSteps } from './store-steps';
import type { StoredStep } from './tables';
import { openThreadDatabase } from './thread-database';

interface StepTask {
  run: Run;
  validAt: number;
  onMap: boolean;
  storedAt: number;
  step: GridStep | EncodedStep;
}

interface BandTask {
  run: Run;
  band: number;
  layout: SeriesLayout;
  steps: Pick<StoredStep, 'id' | 'runId' | 'staged' | 'stagedOn'>[];
  hasGround: boolean;
}

export type IngestTask = StepTask | BandTask;

const db = openThreadDatabase(1);

function storeStep({ run, validAt, onMap, storedAt, step }: StepTask) {
  const decoded = 'format' in step ? decodeNoaaStep(step) : step;
  return storeSteps(db, run, [prepareStep(run.product, validAt, decoded, onMap)], storedAt);
}

async function storeBand({ run: { runId }, band, layout, steps, hasGround }: BandTask) {
  const addresses = steps.map((step): PartAddress => ({
    runId: step.runId,
    use: step.stagedOn!,
    pack: step.id,
    part: band,
  }));
  if (hasGround) addresses.push({ runId, use: 'later', pack: GROUND_PACK, part: band });
  const parts = await readParts(db, addresses);
  const staged = steps.map((step, index) => ({ part: parts[index]!, variables: step.staged }));
  for (const [index, pack] of chunkBand(layout, staged, parts[steps.length]).entries()) {
    const row = band * BAND_ROWS + index;
    if (row < layout.geometry.rows) await writePack(db, { runId, use: 'series' }, String(row), pack);
  }
}

export default async function ingest(task: IngestTask): Promise<void> {
  try {
    await ('band' in task ? storeBand(task) : storeStep(task));
  } catch (error) {
    // A failed query's own message would carry megabytes of parameters back to the main thread.
    throw new Error(describeError(error));
  }
}
