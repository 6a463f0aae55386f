import * as z from 'zod';
import { POLLUTANTS } from '@/core/air/aqi';
import { isPlausible } from '@/core/forecast/metrics';
import { latitudeSchema, longitudeSchema } from '@/core/geo';
import { numberCell, readCsv, type Parsed } from '@/server/forecast/parsing';
import type { MonitorReading } from '@/server/forecast/source';

/** In clean air an instrument's noise can take it this far below zero; a lower value marks a missing one. */
const LOWEST_NOISE_UG_M3 = -10;

const rowSchema = z.object({
  AQSID: z.string().min(1),
  SiteName: z.string().trim(),
  DataSource: z.string().trim(),
  Latitude: numberCell.pipe(latitudeSchema.refine((lat) => lat !== 0)),
  Longitude: numberCell.pipe(longitudeSchema),
  ValidDate: z
    .string()
    .transform((date) => date.replace(/^(\d\d)\/(\d\d)\/(\d{4})$/, '$3-$1-$2'))
    .pipe(z.iso.date()),
  ValidTime: z.iso.time(),
  PM25_AQI: numberCell,
  PM10_AQI: numberCell,
  OZONE_AQI: numberCell,
  NO2_AQI: numberCell,
  PM25: numberCell,
});

function readingsIn(row: z.output<typeof rowSchema>): MonitorReading[] {
  const indexes = { pm25: row.PM25_AQI, pm10: row.PM10_AQI, ozone: row.OZONE_AQI, no2: row.NO2_AQI };
  const pm25 = row.PM25 !== undefined && row.PM25 >= LOWEST_NOISE_UG_M3 ? Math.max(0, row.PM25) : null;
  return POLLUTANTS.flatMap((pollutant) => {
    const index = Math.round(indexes[pollutant] ?? NaN);
    if (!isPlausible('aqi', index)) return [];
    return {
      id: `${row.AQSID} ${pollutant}`,
      name: row.SiteName || row.AQSID,
      agency: row.DataSource,
      lat: row.Latitude,
      lon: row.Longitude,
      observedAt: Date.parse(`${row.ValidDate}T${row.ValidTime}Z`),
      pollutant,
      index,
      pm25: pollutant === 'pm25' ? pm25 : null,
    };
  });
}

/** Reads an `HourlyAQObs` file: one reading for each index that a site published. */
export async function readObservations(csv: Buffer): Promise<Parsed<MonitorReading[]>> {
  const { value: rows, skipped } = await readCsv(csv, rowSchema);
  const value = rows.flatMap(readingsIn);
  if (value.length === 0) throw new Error('it holds no index');
  return { value, skipped };
}
