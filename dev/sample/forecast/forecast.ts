import * as z from 'zod';
import { latitudeSchema, longitudeSchema } from '@/core/geo';
import type { StandInKit } from '@/dev/server/kit';
import { AIR_MONITORS } from '@/server/air/monitors';
import type { ForecastSources } from '@/server/forecast/source';
import { STATION_REPORTS } from '@/server/history/stations';
import type { Server } from '@/server/server';
import { sampleForecasters } from './forecasters';
import { sampleAirMonitors, sampleStations, type AirPin } from './instruments';
import { fillTrackRecord } from './track-record';
import { createTruth, sampleCredit, type TemperaturePin } from './truth';

const placeInput = z.object({ lat: latitudeSchema.default(39.74), lon: longitudeSchema.default(-104.98) });

/** An instrument network that has been broken on purpose must not fail the control that was pulled. */
const readInstruments = ({ platform }: Server) =>
  Promise.allSettled([STATION_REPORTS, AIR_MONITORS].map((job) => platform.jobs.runNow(job)));

async function askAgain(server: Server) {
  await readInstruments(server);
  await server.forecasts.expire();
}

export function sampleForecastSources(kit: StandInKit): ForecastSources {
  const { controls, clock } = kit;
  const temperaturePins: TemperaturePin[] = [];
  const airPins: AirPin[] = [];
  const truth = createTruth(kit.atmosphere, temperaturePins);
  const points = sampleForecasters(kit, truth, temperaturePins);

  controls.on('weatherMoved', askAgain);
  controls.on('start', async (server) => {
    await askAgain(server);
    await fillTrackRecord(server.platform, points);
  });
  controls.add({
    name: 'forecast/pin-temperature',
    label: 'Pin the temperature at a place for the next three hours',
    input: placeInput.extend({ tempC: z.number().min(-60).max(55).default(20) }),
    run(pin, server) {
      temperaturePins.push({ ...pin, atMs: clock.now() });
      return askAgain(server);
    },
  });
  controls.add({
    name: 'forecast/pin-air',
    label: 'Have a monitor at a place measure this much PM2.5',
    input: placeInput.extend({ pm25: z.number().min(0).max(1000).default(51) }),
    run(pin, server) {
      airPins.push(pin);
      return askAgain(server);
    },
  });
  controls.add({
    name: 'forecast/ask-again',
    label: 'Ask the forecast sources again at the next look',
    input: z.object({}),
    run: (_input, server) => askAgain(server),
  });

  return {
    points,
    stations: sampleStations(kit, truth, temperaturePins),
    air: sampleAirMonitors(kit, truth, airPins),
    creditGrid: (id, { name }) => sampleCredit(id, `Sample weather (${name})`),
  };
}
