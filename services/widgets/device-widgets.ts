// SEED
import type { WidgetService } from './widgets';

export const createDeviceWidgets = (): WidgetService => ({});
