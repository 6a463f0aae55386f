// SEED
/** The groups "Active hurricanes" and "Active fires", under Search's places. */
export function HazardResults(_props: { storms: unknown[]; fires: unknown[] }) {
  return null;
}

/** Under the saved places while Search's field is empty: what is tracked, and what is active now. */
export function HazardsToTrack() {
  return null;
}
