// SEED
/** Builds the base map unless it is already built. */
export async function ensureBasemap(_report: (progress: string) => void): Promise<void> {}
