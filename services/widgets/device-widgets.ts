import type { WidgetService } from './widgets';

/** A browser has no widgets. */
export const createDeviceWidgets = (): WidgetService => ({ publish: async () => {}, serve: () => {} });
