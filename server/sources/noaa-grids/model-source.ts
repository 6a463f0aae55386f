import { HOUR_MS, type Clock } from '@/core/time';
import type { Fetcher } from '@/server/feeds/fetcher';
import type { GridSource } from '@/server/grids/source';
import { fileAt, fromAnyCopy } from './hosts';
import { fetchFields } from './inventory';
import { wantedField } from './model-fields';
import type { Model } from './models';
import { dayStamp, hourStamp, recentCycles } from './stamps';

export const modelSource = (model: Model, fetcher: Fetcher, clock: Clock): GridSource => ({
  product: model.product,
  overdueMs: model.overdueMs,

  listRuns: async () =>
    recentCycles(model, clock.now()).map((runAt) => ({
      runAt,
      times: model.leadHours(Number(hourStamp(runAt))).map((hours) => runAt + hours * HOUR_MS),
    })),

  async fetchStep({ runAt, times }, validAt) {
    const leadHours = (validAt - runAt) / HOUR_MS;
    const time = model.countsMinutes ? `${leadHours * 60} min fcst` : `${leadHours} hour fcst`;
    const messages = {};
    for (const { path, fields, groundFields = [], awaitedForMs = Infinity } of model.files) {
      const names = validAt === times[0] ? [...fields, ...groundFields] : fields;
      const wanted = names.map((name) => wantedField(name, time, leadHours, model.spellings?.[name]));
      const copies = model.roots.map((root) =>
        fileAt(root, path(dayStamp(runAt), hourStamp(runAt), leadHours)),
      );
      const found = await fromAnyCopy(copies, (copy) => fetchFields(fetcher, copy, wanted));
      if (!found && clock.now() - runAt < awaitedForMs) return null;
      Object.assign(messages, found);
    }
    return { format: 'model', messages };
  },
});
