import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { DAY_MS, MINUTE_MS } from '@/core/time';
import { nwsAlert, square } from '@/test/alerts/nws-samples';
import { HOME, registrationOf } from '@/test/support/devices';

export const at = ({ lat, lon }) => `lat=${lat}&lon=${lon}`;

export const eventually = (read) => expect.poll(read, { timeout: 1.5 * MINUTE_MS, interval: 100 });

let warnings = 0;

/** A new event each time. */
export const warningOverHome = (nowMs = Date.now()) =>
  nwsAlert({
    code: `NEW.KBOU.SV.W.${String(++warnings).padStart(4, '0')}`,
    geometry: square(HOME),
    at: nowMs,
    ends: nowMs + DAY_MS,
  });

/** What phones do with a server. */
export function phonesOf(address: string) {
  const ask = (path, options?) => fetch(address + path, options);
  const get = async (path) => (await ask(path)).json();
  const put = (registration) =>
    ask(`/v1/devices/${randomUUID()}`, {
      method: 'PUT',
      headers: { authorization: `Bearer ${randomUUID()}`, 'content-type': 'application/json' },
      body: JSON.stringify(registration),
    });

  async function registerOne(platform) {
    const registration = registrationOf({ platform });
    expect(await (await put(registration)).json()).toMatchObject({ pushEnabled: true });
    return registration.deviceToken;
  }

  return {
    ask,
    get,
    put,
    /** Phones at home, of each platform in turn. Gives their tokens, sorted. */
    async register(count, platforms = ['ios', 'android']) {
      const phones = Array.from({ length: count }, (_, index) => platforms[index % platforms.length]);
      return (await Promise.all(phones.map(registerOne))).sort();
    },
    radarFrames: async () =>
      (await get('/v1/map/layers')).layers.find(({ id }) => id === 'precipitation').frames,
    minuteSource: async () => (await get(`/v1/minutes?${at(HOME)}`)).minutelyBasis?.source,
  };
}
