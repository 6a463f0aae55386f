import { expect, it } from 'vitest';
import { seedDevices } from '@/bench/alerts/seed';
import { DAY_MS, HOUR_MS } from '@/core/time';
import { forgetThePast } from '@/server/push/registry';
import { HOME, LIFETIME, recordingSenders, registerDevice, registrationOf } from '@/test/support/devices';
import { workersOnOneDatabase } from './workers';

const startWorker = workersOnOneDatabase();
const manyPlaces = (length) => Array.from({ length }, (_, index) => ({ ...HOME, id: `place-${index}` }));

async function start() {
  const { sent, senders } = recordingSenders();
  const { platform, push } = await startWorker({ clock: Date, senders: { ios: senders.ios } });
  const phone = await registerDevice(platform);
  const ask = (method, { path = '', headers = phone.headers, payload } = {}) =>
    platform.api.inject({ method, url: phone.url + path, headers, payload });

  async function tellEveryone(key) {
    const message = { type: 'alert', title: key, body: '', severity: 'severe', path: '/' };
    const notice = { key, expiresAt: Date.now() + HOUR_MS, compose: () => message };
    for await (const devices of push.devicesWanting('fire', (places) => places)) {
      await push.notify(devices.map((device) => ({ ...notice, device, places: device.places })));
    }
    await push.flush();
  }
  return { platform, push, sent, phone, ask, tellEveryone };
}

it('nobody but the holder of its secret can read, change, test or delete a registration', async () => {
  const { push, phone, ask } = await start();
  const payload = registrationOf({ places: [] });
  for (const [headers, status] of [
    [{}, 401],
    [{ authorization: `Bearer ${'x'.repeat(64)}` }, 403],
  ]) {
    expect((await ask('PUT', { headers, payload })).statusCode).toBe(status);
    expect((await ask('POST', { headers, path: '/test' })).statusCode).toBe(status);
    expect((await ask('DELETE', { headers })).statusCode).toBe(status);
    expect((await ask('GET', { headers })).statusCode).toBe(404);
  }
  expect(await push.devicesById([phone.id])).toMatchObject([{ places: [HOME] }]);
});

it('a bad registration is refused with the reason, and the previous one stays', async () => {
  const { push, phone, ask } = await start();
  const faults = [
    [{ places: manyPlaces(21) }, 400, 'at most 20 saved places'],
    [{ places: [HOME, HOME] }, 400, 'repeats an id'],
    [{ places: [{ ...HOME, lat: 91 }] }, 400, 'places.0.lat'],
    [{ mutedEvents: Array(51).fill('Fog') }, 400, 'at most 50'],
    [{ deviceToken: '../other' }, 400, 'deviceToken'],
    [{ padding: 'x'.repeat(50_000) }, 413, 'at most 48 KB'],
  ];
  for (const [fields, status, reason] of faults) {
    const reply = await ask('PUT', { payload: registrationOf(fields) });
    expect(reply.json()).toMatchObject({ status, detail: expect.stringContaining(reason) });
  }
  expect(await push.devicesById([phone.id])).toMatchObject([{ places: [HOME] }]);
  await phone.update({ places: [...manyPlaces(20), { ...HOME, isCurrentLocation: true }] });
});

it.each(['GMT+05:30', 'constructor'])(
  "a phone in the unknown zone %s keeps its first place's time",
  async (timeZone) => {
    const { push, phone } = await start();
    await phone.update({ timeZone, places: [{ ...HOME, lat: 19.08, lon: 72.88 }] });
    expect(await push.devicesById([phone.id])).toMatchObject([{ timeZone: 'Asia/Kolkata' }]);
  },
);

it('withdrawing leaves nothing about the phone on the server', async () => {
  const { platform, phone, ask, tellEveryone } = await start();
  await tellEveryone('news');
  await phone.update({});
  await ask('POST', { path: '/test' });
  expect((await ask('DELETE')).statusCode).toBe(204);
  for (const table of ['devices', 'device_places', 'push_records', 'push_outbox', 'push_reviews']) {
    expect((await platform.db.$client.query(`select from ${table}`)).rowCount).toBe(0);
  }
  expect((await ask('DELETE')).statusCode).toBe(204);
});

it('a phone that is silent for a year is forgotten, unless it still has Premium', async () => {
  const { platform, sent, tellEveryone } = await start();
  const subscriber = await registerDevice(platform, { entitlement: LIFETIME });
  await forgetThePast(platform.db, Date.now() + 365 * DAY_MS);
  await tellEveryone('news');
  expect(sent.map(({ token }) => token)).toEqual([subscriber.token]);
});

it('a reinstall neither repeats what was told nor doubles what follows', async () => {
  const { platform, sent, phone, tellEveryone } = await start();
  await tellEveryone('before');
  await registerDevice(platform, { deviceToken: phone.token, places: [{ ...HOME, id: 'new-id' }] });
  await tellEveryone('before');
  await tellEveryone('after');
  expect(sent.map(({ message }) => message.title)).toEqual(['before', 'after']);
});

it('a test notification arrives, and a phone is told when the server has no key for it', async () => {
  const { push, sent, phone, ask } = await start();
  await ask('POST', { path: '/test' });
  await push.flush();
  expect(sent).toMatchObject([{ token: phone.token, message: { title: 'Test notification' } }]);

  const reply = await ask('PUT', { payload: registrationOf({ platform: 'android' }) });
  expect(reply.json().pushEnabled).toBe(false);
  expect((await ask('POST', { path: '/test' })).statusCode).toBe(409);
});

it('a search finds each of thousands of devices once, even when they share one position', async () => {
  const { platform, push } = await start();
  await seedDevices(platform.db, Array(6000).fill({ lat: HOME.lat, lon: HOME.lon }));
  const ids = [];
  for await (const devices of push.devicesIn([{ boxes: [[-106, 39, -104, 41]], contains: () => true }])) {
    ids.push(...devices.map(({ id }) => id));
  }
  expect([ids.length, new Set(ids).size]).toEqual([3001, 3001]);
});
