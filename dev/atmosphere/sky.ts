import { toDegrees, wrapDegrees, wrapLongitude } from '@/core/geo';
import { clamp, lerp } from '@/core/numbers';
import { HOUR_MS } from '@/core/time';
import { afternoonAt, sunHeightAt, usualTempC } from './climate';
import { groundAt } from './ground';
import { flowWithin, hurricaneIn, vortexOf, type Hurricane } from './hurricane';
import { DRIFT_DEG_PER_HOUR, frontsAmong, lowsAt, type Low } from './lows';
import { bell, globeNoise, ramp } from './noise';
import { kindAt, texturedRate, type PrecipitationKind } from './precipitation';
import type { Scenario } from './scenario';
import { plumesAt, smokeFrom, withinReachOfSmoke, type Plume } from './smoke';
import { flowAmong, type Flow } from './wind';

export interface Conditions {
  tempC: number;
  dewC: number;
  humidityPct: number;
  /** At sea level. */
  pressureMb: number;
  windKph: number;
  /** Where the wind comes from. */
  windDeg: number;
  windEastKph: number;
  windNorthKph: number;
  gustKph: number;
  cloudPct: number;
  /** As water, at this instant. */
  precipMmHr: number;
  /** What falls, or would fall. */
  precipKind: PrecipitationKind;
  precipChancePct: number;
  thunder: boolean;
  visKm: number;
  uv: number;
  smokeUgM3: number;
  /** In µg/m³, smoke included. */
  pm25: number;
  ozonePpb: number;
  elevationM: number;
}

/** The part of the weather that changes little over 25 km, so that a grid may interpolate it. */
interface AirMass {
  lift: number;
  unrest: number;
  tempC: number;
  dewC: number;
}

/** Magnus's formula. */
const vapourMb = (tempC: number) => 6.112 * Math.exp((17.62 * tempC) / (243.12 + tempC));

/** The whole atmosphere at one moment. Make one, then ask it about any number of points. */
export class Sky {
  readonly hurricane: Hurricane;
  private readonly hours: number;
  private readonly lows: Low[];
  private plumes: Plume[] | undefined;

  constructor(
    readonly scenario: Scenario,
    readonly timeMs: number,
  ) {
    this.hours = timeMs / HOUR_MS + scenario.hoursAhead;
    this.lows = lowsAt(this.hours);
    this.hurricane = hurricaneIn(scenario, this.hours);
  }

  airMass(lat: number, lon: number): AirMass {
    const { hours, timeMs } = this;
    const ground = groundAt(lat, lon);
    const fronts = frontsAmong(this.lows, hours, lat, lon);
    const carried = lon - hours * DRIFT_DEG_PER_HOUR;
    const damp = globeNoise(lat, carried, hours / 36 + 90, 32);
    const spell = globeNoise(lat, lon - hours * 0.2, hours / 120 + 30, 16);
    const meanC =
      usualTempC(timeMs, lat, lon, ground) +
      (fronts.warmthC + 5 * spell * ramp(Math.abs(lat), 5, 45)) * (0.5 + 0.5 * ground.land) +
      this.scenario.warmingC;

    const afternoon = afternoonAt(timeMs, lon);
    const heatShowers =
      ramp(meanC, 4, 22) *
      ramp(damp + 0.6 * bell((lat - 4) / 8), 0, 0.7) *
      (1 + 0.3 * afternoon * ground.land);
    const moisture = (1 - 0.55 * ground.arid) * (0.8 + 0.2 * ramp(meanC, -22, 4));
    const lift = Math.min(
      1.1,
      (fronts.lift + 0.5 * ramp(damp, 0.1, 0.8)) * moisture + this.downpour(lat, lon),
    );
    const unrest = Math.min(
      1,
      Math.max(fronts.unrest * (0.6 + 0.4 * ramp(meanC, -4, 12)), 0.56 * heatShowers),
    );

    const clear = 1 - ramp(lift + 0.3 * unrest, 0.05, 0.6);
    const swingC =
      (0.5 + ground.land * (1.3 + (3.2 + 3 * ground.arid) * clear)) * ramp(Math.abs(lat), 88, 45);
    const tempC = meanC + swingC * afternoon;
    const drynessC = 0.8 + clear * (4 + 2.5 * ground.inland + 14 * ground.arid - 3.5 * damp);
    return { lift, unrest: unrest * moisture, tempC, dewC: Math.min(tempC, meanC - drynessC) };
  }

  /** In mm of water an hour. */
  precipitation(lat: number, lon: number, lift: number, unrest: number): number {
    const vortex = vortexOf(this.hurricane, this.hours, lat, lon);
    if (!vortex) return texturedRate(lift, unrest, this.hours, lat, lon);
    const left = 1 - vortex.reign;
    return vortex.rainMmHr + texturedRate(lift * left, unrest * left, this.hours, lat, lon);
  }

  /** In µg/m³. */
  smoke(lat: number, lon: number): number {
    if (!withinReachOfSmoke(lat, lon)) return 0;
    return smokeFrom((this.plumes ??= plumesAt(this.hours)), this.hours, lat, lon);
  }

  flow(lat: number, lon: number): Flow {
    return flowAmong(this.lows, this.hours, lat, lon, groundAt(lat, lon).land);
  }

  /** The pollution that is not smoke. */
  haze(lat: number, lon: number, { land, inland } = groundAt(lat, lon)): { pm25: number; ozonePpb: number } {
    const stagnant = ramp(globeNoise(lat, lon - this.hours * 0.3, this.hours / 50 + 140, 64), -0.7, 1);
    const sun = Math.max(0, sunHeightAt(this.timeMs, lat, lon));
    return {
      pm25: 2.5 + (3 * land + 10 * inland) * stagnant,
      ozonePpb: 22 + (10 + 34 * stagnant * land) * sun * sun,
    };
  }

  conditions(
    lat: number,
    lon: number,
    air = this.airMass(lat, lon),
    flow = this.flow(lat, lon),
    ground = groundAt(lat, lon),
  ): Conditions {
    const { lift, unrest } = air;
    // Hilltops are cooler and windier than the valleys between them.
    const hills = ground.relief * (0.4 + Math.min(1, ground.elevationM / 2000));
    const tempC = air.tempC - 1.8 * hills;
    const vortex = vortexOf(this.hurricane, this.hours, lat, lon);
    const reign = vortex?.reign ?? 0;
    const stormCloud = vortex?.cloud ?? 0;
    const precipMmHr = this.precipitation(lat, lon, lift, unrest);
    const precipKind = kindAt(air.tempC);
    const dewC = lerp(Math.min(air.dewC, tempC), tempC, 0.85 * stormCloud);
    const humidityPct = (100 * vapourMb(dewC)) / vapourMb(tempC);

    const { pressureMb, eastKph, northKph } = vortex ? flowWithin(vortex, this.hurricane, flow) : flow;
    const windEastKph = eastKph * (1 + 0.3 * hills);
    const windNorthKph = northKph * (1 + 0.3 * hills);
    const windKph = Math.sqrt(windEastKph * windEastKph + windNorthKph * windNorthKph);

    const cloud = Math.max(
      this.cloud(lat, lon, (1.7 * lift + 0.9 * unrest) * (1 - reign) - 0.4 * ground.arid - 0.5 * reign),
      stormCloud,
      ramp(precipMmHr, 0, 0.3),
    );
    const sun = Math.max(0, sunHeightAt(this.timeMs, lat, lon));
    const smokeUgM3 = this.smoke(lat, lon);
    const haze = this.haze(lat, lon, ground);
    const pm25 = smokeUgM3 + haze.pm25;
    const murkPerKm =
      1 / 32 +
      pm25 / 700 +
      0.6 * ramp(humidityPct, 96, 100) * ramp(windKph, 16, 4) +
      (precipKind === 'rain' ? 0.11 : 0.6) * Math.sqrt(precipMmHr);
    const chance = Math.max(ramp(lift, 0.15, 0.65), 0.75 * ramp(unrest, 0.2, 0.9)) * (1 - reign);

    return {
      tempC,
      dewC,
      humidityPct,
      pressureMb,
      windKph,
      windDeg: wrapDegrees(toDegrees(Math.atan2(-windEastKph, -windNorthKph))),
      windEastKph,
      windNorthKph,
      gustKph: windKph * (1.25 + 0.25 * ground.land) + 3 + 14 * unrest,
      cloudPct: 100 * cloud,
      precipMmHr,
      precipKind,
      precipChancePct: 100 * Math.max(chance, stormCloud, 0.6 * ramp(precipMmHr, 0, 0.3)),
      thunder: precipMmHr > 8 && unrest > 0.4 && tempC > 8,
      visKm: 1 / murkPerKm,
      uv: 12 * sun * sun * Math.sqrt(sun) * (1 + ground.elevationM / 16_000) * (1 - 0.72 * cloud * cloud),
      smokeUgM3,
      pm25,
      ozonePpb: haze.ozonePpb,
      elevationM: ground.elevationM,
    };
  }

  private cloud(lat: number, lon: number, dampness: number): number {
    const { hours } = this;
    const carried = lon - hours * DRIFT_DEG_PER_HOUR - 0.7 * lat;
    const texture =
      0.42 * globeNoise(lat, carried, hours / 30 + 200, 32) +
      0.26 * globeNoise(lat, carried, hours / 12, 128) +
      0.17 * globeNoise(lat, carried, hours / 8, 256) +
      0.1 * globeNoise(lat, carried, hours / 6, 512);
    return ramp(dampness + texture, -0.12, 0.62);
  }

  private downpour(lat: number, lon: number): number {
    const { downpour } = this.scenario;
    if (!downpour) return 0;
    const hoursPast = (this.timeMs - downpour.timeMs) / HOUR_MS;
    const east = wrapLongitude(lon - downpour.lon - hoursPast * DRIFT_DEG_PER_HOUR);
    return clamp(1.3 * bell(east / 1.3, (lat - downpour.lat) / 1.6) * bell(hoursPast / 12), 0, 1);
  }
}
