// SEED
export type WidgetService = object;
