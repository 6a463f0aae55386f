import type { LiveContent } from '@/core/live/content';
import type { LiveRegistration } from '@/core/push/registration';

export type LiveTokens = Partial<Omit<LiveRegistration, 'enabled'>>;

/** The Live Activity on iOS, and the ongoing notification on Android. */
export interface LiveService {
  isShowing(): boolean;
  /** Updates the one that is showing, or starts one. Rejects when the system does not allow it. */
  show(content: LiveContent): Promise<void>;
  end(): Promise<void>;
  /** Reports the tokens by which the server drives it, now and whenever they change. */
  onTokens(listener: (tokens: LiveTokens) => void): void;
}
