import type { WidgetContent } from '@/core/widgets/payload';

export interface WidgetService {
  /** Redraws every widget that the user has placed. */
  publish(payload: WidgetContent): Promise<void>;
  /** Answers a system that asks for a redraw itself. Called while the entry module loads. */
  serve(currentPayload: () => Promise<WidgetContent>): void;
}
