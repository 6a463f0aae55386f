// SEED
/** Mounted once beside the navigator, to open what a tapped notification is about. */
export function NotificationRouter() {
  return null;
}
