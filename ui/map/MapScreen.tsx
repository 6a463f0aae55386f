// SEED
export function MapScreen() {
  return null;
}
