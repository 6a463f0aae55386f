import type { Receipt, RegisteredPlace, Registration } from '@/core/push/registration';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined' | 'unsupported';

/** What a registration holds besides its token and places. */
export type PushProfile = Omit<Registration, 'platform' | 'deviceToken' | 'places'>;

interface ReceivedNotification {
  /** The screen that it is about. */
  path: string;
  /** False when it has only arrived, while the app is open. */
  tapped: boolean;
}

type Unsubscribe = () => void;

/** Notifications on this phone, and its registration with Petrel's server. */
export interface PushService {
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  deviceToken(): Promise<string>;
  onTokenChange(listener: () => void): Unsubscribe;
  register(token: string, places: RegisteredPlace[], profile: PushProfile): Promise<Receipt>;
  /** Sends the last registration again, with other places. */
  updatePlaces(places: RegisteredPlace[]): Promise<Receipt>;
  /** Deletes the server's copy, if there may be one. */
  unregister(): Promise<void>;
  sendTest(): Promise<void>;
  /** Also reports the tap that launched the app. */
  onReceive(handler: (notification: ReceivedNotification) => void): Unsubscribe;
}
