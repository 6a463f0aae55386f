import { describe, expect, it } from 'vitest';
import { forecastCell } from '@/server/forecast/cell';
import { hasRecordings } from '@/test/support/recordings';
import { CAROLINA_PLACES, montana, newsIn, recorded, tornadoMoments } from './replay';
import { alertRigs } from './rig';

describe.skipIf(!hasRecordings)('replaying the NWS on two workers', () => {
  const startRig = alertRigs();

  async function startTwoWorkers(places) {
    const rig = await startRig({ unbudgeted: true });
    const second = await rig.addWorker();
    for (const place of places) await rig.register({ places: [place] });
    async function play({ at, features }) {
      rig.clock.set(at);
      rig.feed.features = features;
      await Promise.all([rig.alerts.catchUp(), second.alerts.catchUp()]);
    }
    return { rig, play, news: () => rig.sent.map(({ message }) => newsIn(message)).sort() };
  }

  it('a week in Montana notifies once for each event and place', async () => {
    const history = montana();
    const { rig, play, news } = await startTwoWorkers(history.places);
    rig.feed.outlines = history.outlines;
    for (const moment of history.moments) await play(moment);

    expect(history.news.length).toBeGreaterThan(100);
    expect(news()).toEqual(history.news);
    const headlines = ({ features }) => features.map(({ properties }) => properties.headline).sort();
    expect(headlines(await rig.get('/v1/map/alerts'))).toEqual(
      headlines(recorded('alerts-montana-active.json')),
    );
  });

  it('a tornado warning notifies once, shrinks, and ends with its expiry notice', async () => {
    const { rig, play, news } = await startTwoWorkers(CAROLINA_PLACES);
    const covered = [];
    for (const moment of tornadoMoments()) {
      await play(moment);
      covered.push((await rig.alerts.worstAt(CAROLINA_PLACES)).map(({ count }) => count).join(''));
    }
    expect(covered).toEqual(['110', '100', '100', '000']);
    expect(news()).toEqual(['Grover: Tornado Warning', 'York: Tornado Warning']);
  });

  it.each(['kalispell', 'bozeman'])('%s matches as the NWS itself matched it', async (town) => {
    const rig = await startRig();
    const { geometry, properties } = recorded(`${town}-points.json`);
    const [lon, lat] = geometry.coordinates;
    rig.feed.points[forecastCell({ lat, lon }).key] = properties;
    rig.clock.set('2026-10-17T01:27Z');
    await rig.poll(...recorded('alerts-montana-active.json').features);

    const theirs = recorded(`${town}-alerts.json`).features.map(({ properties: { headline } }) => ({
      headline,
    }));
    expect(await rig.at({ lat, lon })).toMatchObject({ alerts: theirs, available: true });
    await rig.register({ places: [{ id: town, name: town, lat, lon }] });
    expect(rig.sent).toHaveLength(theirs.length);
  });
});
