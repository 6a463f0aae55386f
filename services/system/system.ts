/** The phone's regional settings; null where it does not say. */
export interface Region {
  /** Such as "US". */
  regionCode: string | null;
  temperatureUnit: 'celsius' | 'fahrenheit' | null;
  uses24HourClock: boolean | null;
  timeZone: string;
}

type Unsubscribe = () => void;

export interface System {
  platform: 'ios' | 'android' | 'web';
  appVersion: string | null;
  region(): Region;
  /** A random UUID. */
  newId(): string;
  openUrl(url: string): Promise<void>;
  /** Opens Petrel's page of the system settings. Null in a browser, which has none. */
  openSettings: (() => Promise<void>) | null;
  isInForeground(): boolean;
  onForegroundChange(listener: (inForeground: boolean) => void): Unsubscribe;
  /** Reports the present state first, then each change. */
  onNetworkChange(listener: (online: boolean) => void): Unsubscribe;
}
