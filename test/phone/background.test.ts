import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { writeLiveData } from '@/core/live/data-message';
import { MINUTE_MS } from '@/core/time';
import { US_UNITS } from '@/core/units/units';
import { viewAt } from '@/core/widgets/payload';
import { changePrefs } from '@/state/alert-settings';
import { refreshInBackground } from '@/state/background-refresh';
import { saveLayout } from '@/state/layout';
import { liveStore, setLiveEnabled } from '@/state/live';
import { applyLivePush, refreshLive } from '@/state/live-driver';
import { newPlace, savePlace } from '@/state/places';
import { premiumStore } from '@/state/premium';
import { pushStore } from '@/state/push';
import { startWidgets } from '@/state/widgets';
import { DENVER, NOON, seriesOf, snapshotOf } from '@/test/forecast/builders';
import { hourWithShowers } from '@/test/live/showers';
import { LIFETIME } from '@/test/support/devices';
import { createTestPhone } from '@/test/support/phone';

beforeEach(() => void vi.useFakeTimers({ now: NOON }));
afterEach(() => void vi.useRealTimers());

async function phoneInDenver(showers = []) {
  const screen = { widgets: null, activity: null };
  const phone = createTestPhone({
    routes: {
      '/v1/forecast': () => snapshotOf([seriesOf({ tempC: 20 })]),
      '/v1/minutes': () => hourWithShowers(NOON, showers, Date.now()),
    },
    billing: { entitlement: async () => LIFETIME },
    push: { permission: async () => 'denied' },
    widgets: { publish: async (payload) => void (screen.widgets = payload) },
    live: {
      isShowing: () => screen.activity !== null,
      show: async (content) => void (screen.activity = content),
      end: async () => void (screen.activity = null),
    },
  });
  const app = await phone.launch();
  const place = newPlace(app, {
    ...DENVER,
    name: 'Denver',
    region: null,
    country: null,
    timeZone: 'America/Denver',
  });
  savePlace(app, place);
  return { phone, app, place, screen };
}

describe('background refresh', () => {
  it('fetches forecasts without spending agency budgets, checks Premium, then redraws the widgets', async () => {
    const { phone, app, screen } = await phoneInDenver();
    phone.inForeground = false;
    expect(await refreshInBackground(await phone.relaunch(app))).toBe(true);
    expect(phone.requests.filter(({ path }) => path === '/v1/forecast')).toMatchObject([
      { query: { background: true } },
    ]);
    expect(viewAt(screen.widgets, 'medium', NOON).temperature).toBe('20°');
  });

  it('keeps the widgets on the last forecast when offline, and they still follow the units', async () => {
    const { phone, app, screen } = await phoneInDenver();
    await refreshInBackground(app);
    phone.routes = {};
    vi.advanceTimersByTime(30 * MINUTE_MS);
    expect(await refreshInBackground(app)).toBe(false);

    startWidgets(app);
    await vi.advanceTimersByTimeAsync(1000);
    saveLayout(app, { units: US_UNITS });
    await vi.advanceTimersByTimeAsync(1000);
    expect(viewAt(screen.widgets, 'small', Date.now()).temperature).toBe('68°');
  });
});

describe('live precipitation with the app open', () => {
  async function premiumPhone(showers = [[12, 30]]) {
    const world = await phoneInDenver(showers);
    premiumStore(world.app).setState({ entitlement: LIFETIME });
    async function readAfter(minutes) {
      vi.advanceTimersByTime(minutes * MINUTE_MS);
      await refreshLive(world.app);
      return world.screen.activity?.sentence;
    }
    return { ...world, readAfter };
  }

  it('starts before a shower, follows it, and ends when the hour is dry', async () => {
    const { readAfter } = await premiumPhone();
    expect([await readAfter(0), await readAfter(12), await readAfter(18)]).toEqual([
      'Rain starts in 12 min',
      'Rain stops in 18 min',
      undefined,
    ]);
  });

  it('does not end one that the server started on newer radar than the phone holds', async () => {
    const showers = [];
    const { readAfter, screen } = await premiumPhone(showers);
    await readAfter(0);
    showers.push([20, 40]);
    screen.activity = {};
    expect(await readAfter(2)).toBe('Rain starts in 18 min');
  });

  it('stays dismissed for that shower, and comes back for the next', async () => {
    const { readAfter, screen } = await premiumPhone([
      [12, 30],
      [100, 120],
    ]);
    await readAfter(0);
    screen.activity = null;
    expect([await readAfter(5), await readAfter(30), await readAfter(10)]).toEqual([
      undefined,
      undefined,
      'Rain starts in 55 min',
    ]);
  });

  it('stays dismissed through hours of rain with the app suspended, where the server starts the next', async () => {
    const { app, readAfter, screen } = await premiumPhone([[12, 300]]);
    liveStore(app).setState({ startToken: 'a'.repeat(64) });
    expect([await readAfter(0), await readAfter(3)]).toEqual([undefined, 'Rain starts in 9 min']);
    screen.activity = null;
    expect([await readAfter(90), await readAfter(5)]).toEqual([undefined, undefined]);
  });

  it('sees in the background that a shower is over, and starts one for the next only once opened', async () => {
    const { phone, app, readAfter, screen } = await premiumPhone([
      [12, 30],
      [150, 200],
    ]);
    await readAfter(0);
    liveStore(app).setState({ startToken: 'a'.repeat(64) });
    [screen.activity, phone.inForeground] = [null, false];
    vi.advanceTimersByTime(40 * MINUTE_MS);
    await refreshInBackground(app);
    pushStore(app).setState({ status: 'on' });
    expect([await readAfter(90), await readAfter(5)]).toEqual([undefined, undefined]);
    phone.inForeground = true;
    expect([await readAfter(0), await readAfter(3)]).toEqual([undefined, 'Rain starts in 12 min']);
  });

  it.each([
    ['it is switched off', ({ app }) => setLiveEnabled(app, false)],
    [
      'it is quiet hours',
      ({ app, place }) => {
        const hour = (ahead) => `${String((new Date().getHours() + ahead) % 24).padStart(2, '0')}:00`;
        changePrefs(app, place.id, { quietStart: hour(0), quietEnd: hour(2) });
      },
    ],
    [
      'the server will start it',
      ({ app }) => {
        liveStore(app).setState({ startToken: 'a'.repeat(64) });
        pushStore(app).setState({ status: 'on' });
      },
    ],
  ])('does not start when %s', async (_reason, arrange) => {
    const world = await premiumPhone();
    arrange(world);
    expect(await world.readAfter(0)).toBeUndefined();
  });

  it('starts one itself when the server has not after three minutes', async () => {
    const { app, readAfter } = await premiumPhone();
    liveStore(app).setState({ startToken: 'a'.repeat(64) });
    expect([await readAfter(0), await readAfter(3)]).toEqual([undefined, 'Rain starts in 9 min']);
  });

  it('draws and removes what the server pushes, and passes over other pushes', async () => {
    const { app, screen, readAfter } = await premiumPhone();
    await readAfter(0);
    await applyLivePush(app, writeLiveData({ ...screen.activity, sentence: 'Rain starts in 7 min' }));
    await applyLivePush(app, { path: '/alert/1' });
    expect(screen.activity.sentence).toBe('Rain starts in 7 min');
    await applyLivePush(app, writeLiveData(null));
    expect(screen.activity).toBeNull();
  });
});
