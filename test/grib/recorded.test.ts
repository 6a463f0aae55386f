import { describe, expect, it } from 'vitest';
import { wrapLongitude } from '@/core/geo';
import { readMessages } from '@/server/grib/messages';
import { decodeValues } from '@/server/grib/values';
import { createLocator } from '@/server/grids/geometry';
import { summarise } from '@/bench/grids/summarise';
import { hasRecordings, readRecording } from '@/test/support/recordings';

interface Expected {
  referenceTime: string;
  stepRange: string;
  uvRelativeToGrid: number;
  missing: number;
  min: number | null;
  max: number | null;
  mean: number | null;
  points: { i: number; j: number; gridLat: number; gridLon: number; value: number | null }[];
}

function expectedIn(folder: string): [string, { messages: Expected[] }][] {
  const { files } = JSON.parse(readRecording('grib/expected.json').toString());
  return Object.entries<{ messages: Expected[] }>(files).filter(([name]) => name.startsWith(`${folder}/`));
}

/** Equal to the seven digits of a 32-bit float. */
const near = (value: number | null) =>
  value === null ? null : expect.closeTo(value, 6 - Math.log10(Math.abs(value) || 1e-6));

describe.skipIf(!hasRecordings)('recorded GRIB2', () => {
  it.each(['mrms', 'hrrr', 'gfs', 'aqm', 'gefs', 'rrfs', 'nbm', 'icon'])(
    'from %s decodes as in ecCodes',
    (folder) => {
      expect(expectedIn(folder)).not.toEqual([]);
      for (const [name, expected] of expectedIn(folder)) {
        const messages = readMessages(readRecording(`grib/${name}`));
        expect(messages, name).toHaveLength(expected.messages.length);
        messages.forEach((message, index) => {
          const { min, max, mean, missing, points, referenceTime, stepRange, uvRelativeToGrid } =
            expected.messages[index];
          const label = `${name} #${index + 1}`;
          const values = decodeValues(message);
          expect(summarise(values), label).toEqual({
            min: near(min),
            max: near(max),
            mean: near(mean),
            missing,
          });
          expect(message.referenceTime, label).toBe(Date.parse(referenceTime));
          expect(message.leadMs, label).toBe(parseInt(stepRange) * (stepRange.endsWith('m') ? 60e3 : 3600e3));
          expect(message.windsFollowGrid, label).toBe(uvRelativeToGrid === 1);

          const { placeOf, cellAt } = createLocator(message.geometry);
          for (const { i, j, gridLat, gridLon, value } of points) {
            expect(values[j * message.geometry.columns + i], label).toEqual(near(value) ?? NaN);
            expect(placeOf(i, j).lat, label).toBeCloseTo(gridLat, 2);
            expect(wrapLongitude(placeOf(i, j).lon - gridLon), label).toBeCloseTo(0, 2);
            expect(cellAt({ lat: gridLat, lon: gridLon }), label).toEqual({ column: i, row: j });
          }
        });
      }
    },
  );

  it("names ECMWF's packing, which no feed of ours uses, as unsupported", () => {
    const [message] = readMessages(readRecording('grib/ecmwf/20260630.00z.0h.2t.grib2'));
    expect(() => decodeValues(message)).toThrow('packing 5.42 is not supported');
  });
});
