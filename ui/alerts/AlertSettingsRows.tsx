// SEED
/** The row in Settings that opens Alerts Settings. */
export function AlertsSettingsRow() {
  return null;
}

/** The switch in Settings > Privacy that lets the server keep this phone's places, for notifications. */
export function NotificationConsentRow() {
  return null;
}
