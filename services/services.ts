import type { Clock } from '@/core/time';
import type { Api } from './api';
import type { Billing } from './billing/billing';
import type { LiveService } from './live/live';
import type { LocationService } from './location/location';
import type { PushService } from './push/push';
import type { KeyValueStorage } from './storage';
import type { System } from './system/system';
import type { WidgetService } from './widgets/widgets';

/** The phone's edges. An entry point makes them and hands them to `startApp`. */
export interface Services {
  /** Names the weather that the server gives. Each data set has its own storage. */
  dataSet: string;
  clock: Clock;
  api: Api;
  storage: KeyValueStorage;
  location: LocationService;
  system: System;
  billing: Billing;
  push: PushService;
  widgets: WidgetService;
  live: LiveService;
}
