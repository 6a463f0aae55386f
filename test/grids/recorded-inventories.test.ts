import { describe, expect, it } from 'vitest';
import { parseInventory, planRanges } from '@/server/sources/noaa-grids/inventory';
import { wantedField } from '@/server/sources/noaa-grids/model-fields';
import { GEFS_AEROSOLS, GFS, HRRR, HRRR_QUARTER_HOURS } from '@/server/sources/noaa-grids/models';
import { hasRecordings, readRecording } from '@/test/support/recordings';

describe.skipIf(!hasRecordings)('recorded inventories', () => {
  it.each([
    ['hrrr.20231104.t01z.wrfsfcf05', HRRR, '5 hour fcst'],
    ['hrrr.20250801.t00z.wrfsfcf24', HRRR, '24 hour fcst'],
    ['hrrr.20261222.t12z.wrfsfcf06', HRRR, '6 hour fcst'],
    ['hrrr.20231104.t01z.wrfsubhf09', HRRR_QUARTER_HOURS, '495 min fcst'],
    ['hrrr.20231104.t01z.wrfsubhf09', HRRR_QUARTER_HOURS, '540 min fcst'],
    ['gfs.20231104.t00z.0p25.f021', GFS, '21 hour fcst'],
    ['gfs.20250801.t00z.0p25.f007', GFS, '7 hour fcst'],
    ['gfs.20261222.t12z.0p25.f006', GFS, '6 hour fcst'],
    ['gefs-chem.20260904.t00z.a2d.f000', GEFS_AEROSOLS, 'anl'],
  ])(
    '%s holds every field that we want',
    (file, { files: [{ fields, groundFields = [] }], spellings }, time) => {
      const names = [...fields, ...groundFields];
      const inventory = parseInventory(readRecording(`grib/idx/${file}.idx`).toString());
      const ranges = planRanges(
        inventory,
        names.map((name) => wantedField(name, time, parseInt(time), spellings?.[name])),
      );
      expect(ranges.flatMap((range) => range.names).sort()).toEqual(names.sort());
    },
  );
});
