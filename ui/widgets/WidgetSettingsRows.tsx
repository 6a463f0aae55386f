// SEED
/** The rows in Settings for widgets and live precipitation. */
export function WidgetSettingsRows() {
  return null;
}
