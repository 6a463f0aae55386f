import type { WidgetPayload } from '@/core/widgets/payload';

export interface WidgetService {
  /** Redraws every widget that the user has placed. */
  publish(payload: WidgetPayload): Promise<void>;
  /** Answers a system that asks for a redraw itself. Called while the entry module loads. */
  serve(currentPayload: () => Promise<WidgetPayload>): void;
}
