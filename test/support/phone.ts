import { randomUUID } from 'node:crypto';
import { ApiError } from '@/core/api-error';
import { createApp } from '@/state/app';

/**
 * A phone for tests of state/, with no screen. Change its fields to change the world; `launch` starts an app
 * on its storage. `routes` answers requests by path, and a missing path is unreachable.
 */
export function createTestPhone({ routes = {}, ...services } = {}) {
  const foregroundListeners = new Set();
  const send = async (path, request = {}) => {
    phone.requests.push({ path, ...request });
    if (!phone.routes[path]) throw new ApiError('Unreachable', null);
    const reply = await phone.routes[path](request);
    return request.schema?.parse(reply);
  };
  const phone = {
    routes,
    requests: [],
    disk: new Map(),
    isDiskFull: false,
    permission: 'undecided',
    position: null,
    inForeground: true,
    setForeground(inForeground) {
      phone.inForeground = inForeground;
      foregroundListeners.forEach((listener) => listener(inForeground));
    },
    launch: (overrides = {}) =>
      createApp({
        dataSet: 'test',
        clock: { now: () => Date.now() },
        api: { url: (path) => path, get: send, put: send, post: send, delete: send },
        storage: {
          readAll: async (prefix) => [...phone.disk].filter(([key]) => key.startsWith(prefix)),
          async write(key, text) {
            if (phone.isDiskFull) throw new Error('The disk is full');
            phone.disk.set(key, text);
          },
          remove: async (key) => void phone.disk.delete(key),
        },
        location: {
          permission: async () => phone.permission,
          requestPermission: async () => phone.permission,
          position: async () => phone.position ?? Promise.reject(new Error('No fix')),
        },
        system: {
          platform: 'ios',
          newId: randomUUID,
          region: () => ({ regionCode: 'NO', temperatureUnit: null, uses24HourClock: true, timeZone: 'UTC' }),
          isInForeground: () => phone.inForeground,
          onForegroundChange(listener) {
            foregroundListeners.add(listener);
            return () => foregroundListeners.delete(listener);
          },
          onNetworkChange: () => () => {},
        },
        ...services,
        ...overrides,
      }),
    async relaunch(app) {
      await app.storage.settled();
      return phone.launch();
    },
  };
  return phone;
}
