import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { OFFICIAL_DATA_SET } from '@/core/data-set';
import { DAY_MS, floorTo, HOUR_MS, MINUTE_MS, toIso } from '@/core/time';
import { createFeedHttp } from '@/server/feeds/http';
import { projectPath } from '@/server/platform/paths';
import { createConfiguredSenders } from '@/server/push/configured-senders';
import { createServer } from '@/server/server';
import { createOfficialSources } from '@/server/sources/official';
import { forecastFeeds } from '@/test/support/agencies/forecasts';
import { modelFeeds, radarFeed } from '@/test/support/agencies/grids';
import { hazardFeeds } from '@/test/support/agencies/hazards';
import { createWeatherlessDatabase } from '@/test/support/database';
import { HOME } from '@/test/support/devices';
import { startFcmServer } from '@/test/support/fcm-server';
import { startFeedMirror } from '@/test/support/feed-mirror';
import { stoppedClock } from '@/test/support/platform';
import { at, eventually, phonesOf, warningOverHome } from './phones';

vi.setConfig({ testTimeout: 3 * MINUTE_MS });

// prettier-ignore
const FEEDS = [
  'airnow', 'aqm', 'canada-alerts', 'coops', 'dwd-alerts', 'fires', 'gefs-aerosols', 'gfs', 'hrrr', 'hrrr-15min',
  'met-norway', 'metar', 'nws-alerts', 'nws-forecast', 'observed-smoke', 'radar-conus', 'storms',
];
const CALM_PLACES = [
  { lat: 41.88, lon: -87.63 },
  { lat: 43.65, lon: -79.38 },
  { lat: 52.52, lon: 13.4 },
];
const ERROR_PAGE = { body: '<html><body><h1>Down for maintenance</h1></body></html>' };
const FAULTS = {
  hangs: () => ({ fault: 'hang' }),
  refuses: () => ({ status: 503 }),
  'sends an error page': () => ERROR_PAGE,
  'sends half a reply': (whole) => ({ ...(whole ?? ERROR_PAGE), fault: 'cut-short' }),
};

function everyAgency(clock, hazards) {
  const replays = [
    forecastFeeds(clock),
    hazardFeeds(clock, hazards),
    radarFeed(clock),
    ...modelFeeds(clock, 2),
  ];
  return (request) => replays.reduce((reply, replay) => reply ?? replay(request), undefined);
}

describe("the production server's parts, on a clock that skips ahead", () => {
  const clock = stoppedClock(floorTo(Date.now(), DAY_MS) + 12 * HOUR_MS);
  const hazards = { alerts: [warningOverHome(clock.now())], fires: 1 };
  let fault, frozenAt, database, mirror, fcm, platform, phone;
  let weeksAhead = 0;

  beforeAll(async () => {
    const agencies = everyAgency({ now: () => frozenAt ?? clock.now() }, hazards);
    mirror = await startFeedMirror((request) => (fault ? fault(agencies(request)) : agencies(request)));
    fcm = await startFcmServer();
    database = await createWeatherlessDatabase();
    const feedSettings = { FEED_CONTACT: 'tests', FEED_MIRROR: mirror.url };
    const [patient, hasty] = [createFeedHttp(feedSettings), createFeedHttp(feedSettings, 50)];
    const http = {
      ask: (...given) => (fault === FAULTS.hangs ? hasty : patient).ask(...given),
      download: async (request, range) =>
        fault === FAULTS.hangs ? (await hasty.ask(request)).body : patient.download(request, range),
    };
    const server = await createServer({
      environment: { DATABASE_URL: database.url, PORT: '0', LOG_LEVEL: 'silent', ...fcm.environment },
      dataSet: OFFICIAL_DATA_SET,
      clock,
      createSources: (made) => createOfficialSources(made, http),
      createSenders: createConfiguredSenders,
      webRoot: projectPath('dist/web'),
    });
    ({ platform } = server);
    phone = phonesOf(await server.start());
    await phone.register(1, ['android']);
  });
  afterAll(async () => {
    await platform.stop();
    await Promise.all([mirror.close(), fcm.close(), database.drop()]);
  });

  const query = async (text) => (await platform.db.$client.query(text)).rows;
  const forecast = () => phone.get(`/v1/forecast?${at(HOME)}`);
  const calmPlaces = () => Promise.all(CALM_PLACES.map((place) => phone.get(`/v1/alerts?${at(place)}`)));
  /** A week that no cache holds yet. */
  const unseenTides = () =>
    phone.get(`/v1/tides/8443970?date=${toIso(clock.now() + ++weeksAhead * 7 * DAY_MS).slice(0, 10)}`);

  /** Budgets refill by the database's clock, which does not skip. */
  async function jobsHaveRun() {
    await eventually(async () => {
      await query('delete from feed_budgets');
      const { values: begun } = await platform.metrics.getSingleMetric('petrel_job_runs_total').get();
      return begun.length > 10 && (await query('select from job_runs')).length === begun.length;
    }).toBe(true);
  }

  /** Makes every job due, and leaves the rest to the server. */
  async function skipAhead(ms) {
    clock.advance(ms);
    await query('delete from job_runs');
    await jobsHaveRun();
  }

  async function feedsWithout(outcome) {
    const { feeds } = await phone.get('/health');
    return FEEDS.filter((name) => feeds.find(({ feed }) => feed === name)?.[outcome] !== toIso(clock.now()));
  }

  async function expectEverythingFresh() {
    const checkedAt = toIso(clock.now());
    await eventually(forecast).toMatchObject({
      fetchedAt: checkedAt,
      current: { basis: 'measured' },
      aqi: { basis: 'measured' },
      minutelyBasis: { source: 'radar', issuedAt: checkedAt },
    });
    expect((await unseenTides()).credit).toContain('CO-OPS');
    await eventually(() => feedsWithout('lastSuccessAt')).toEqual([]);
    expect(await calmPlaces()).toMatchObject(Array(3).fill({ alerts: [], available: true, checkedAt }));
    await eventually(() => fcm.received).toHaveLength(hazards.alerts.length);
  }

  it('read every feed by themselves', async () => {
    await jobsHaveRun();
    await expectEverythingFresh();
  });

  it.each(Object.keys(FAULTS))('lose nothing, claim no calm and recover when every feed %s', async (name) => {
    const checkedAt = toIso(clock.now());
    const before = { alerts: await phone.get(`/v1/alerts?${at(HOME)}`), forecast: await forecast() };
    fault = FAULTS[name];
    hazards.alerts.push(warningOverHome(clock.now()));
    await skipAhead(25 * MINUTE_MS);

    const during = await forecast();
    expect(during).toMatchObject({
      fetchedAt: checkedAt,
      issuedAt: before.forecast.issuedAt,
      minutelyBasis: { source: 'model', radarGap: 'stale' },
    });
    expect(during.minutely.filter(({ intensityMmHr }) => intensityMmHr === 0)).toEqual([]);
    expect(await phone.get(`/v1/alerts?${at(HOME)}`)).toEqual({ ...before.alerts, available: false });
    expect(await calmPlaces()).toMatchObject(Array(3).fill({ available: false, checkedAt }));
    expect((await phone.get('/v1/map/alerts')).unavailable).toHaveLength(3);
    expect(await phone.get('/v1/storms')).toMatchObject({ storms: [{ name: 'Greta' }], checkedAt });
    expect(await phone.get('/v1/fires')).toMatchObject({ fires: [{ name: 'Dry Gulch' }], checkedAt });
    expect(await phone.get('/v1/map/observed-smoke')).toMatchObject({ plumes: [{}], checkedAt });
    expect(await phone.radarFrames()).toContainEqual(expect.objectContaining({ time: checkedAt }));
    expect((await unseenTides()).predictions.length).toBeGreaterThan(0);
    // AQM's file holds all its hours, so it may not be asked for again.
    await eventually(() => feedsWithout('lastErrorAt')).toBeOneOf([[], ['aqm']]);

    fault = undefined;
    await skipAhead(20 * MINUTE_MS);
    await expectEverythingFresh();
  });

  it('pass nothing old for the present when every feed sends stale data', async () => {
    frozenAt = clock.now();
    await skipAhead(4 * HOUR_MS);

    const stale = await forecast();
    expect(stale).toMatchObject({ issuedAt: toIso(frozenAt), current: { basis: 'modelled' }, aqi: null });
    expect(stale.minutely.map(({ intensityMmHr }) => intensityMmHr)).toEqual(Array(60).fill(null));
    // The DWD's archive carries no time of its own.
    expect((await calmPlaces()).slice(0, 2)).toMatchObject(Array(2).fill({ available: false }));
    expect((await phone.get(`/v1/alerts?${at(HOME)}`)).alerts).toHaveLength(hazards.alerts.length);
    expect((await phone.get('/v1/storms')).storms).toMatchObject([
      { updatedAt: toIso(floorTo(frozenAt, HOUR_MS)) },
    ]);
    expect(await feedsWithout('lastSuccessAt')).toEqual(
      expect.arrayContaining(['airnow', 'canada-alerts', 'metar', 'nws-alerts', 'radar-conus']),
    );

    frozenAt = undefined;
    await skipAhead(20 * MINUTE_MS);
    await expectEverythingFresh();
  });
});

it('check-feeds gives each feed a line, with its age or its fault', async () => {
  const agencies = everyAgency(stoppedClock(Date.now()), { alerts: [warningOverHome()], fires: 3 });
  const mirror = await startFeedMirror(
    ({ url }) => (url.host === 'api.met.no' ? ERROR_PAGE : undefined),
    agencies,
  );
  onTestFinished(mirror.close);
  const env = {
    ...process.env,
    FEED_CONTACT: 'tests',
    FEED_MIRROR: mirror.url,
    npm_config_update_notifier: 'false',
  };
  const { code, stdout } = await promisify(execFile)('npm', ['run', '--silent', 'check-feeds'], {
    env,
  }).catch((failure) => failure);

  expect(code).toBe(1);
  expect(stdout).toMatch(/^nws-alerts +ok +1 records, \d+ min old$/m);
  expect(stdout).toMatch(/^NIFC incidents +ok +3 records/m);
  expect(stdout.match(/^.*FAILED.*/gm).map((line) => line.replace(/ +FAILED +/, ': '))).toEqual([
    'MET Norway forecast: Unreadable reply: it is cut short or in another format',
    ...['alaska', 'hawaii', 'caribbean'].map((region) => `radar-${region}: No recent run has been published`),
  ]);
});
