import { createApi } from './api';
import { createDeviceLive } from './live/device-live';
import { deviceLocation } from './location/device-location';
import type { Services } from './services';
import { deviceStorage } from './storage';
import { deviceSystem } from './system/device-system';
import { serverAddress } from './system/server-address';
import { createDeviceWidgets } from './widgets/device-widgets';

/** The services that need no account with Apple or Google, which every entry point shares. */
export function createDeviceServices(): Omit<Services, 'dataSet' | 'billing' | 'push'> {
  return {
    clock: { now: () => Date.now() },
    api: createApi(serverAddress()),
    storage: deviceStorage,
    location: deviceLocation,
    system: deviceSystem,
    widgets: createDeviceWidgets(),
    live: createDeviceLive(),
  };
}
