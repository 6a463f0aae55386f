/** The numbers that were fitted to radar events. docs/nowcast.md tells how to score a change. */
export const TUNING = {
  /** How far the evidence of motion is pooled. */
  motionBlurKm: 16,
  /** How fast detail is lost with lead time. */
  blurKmPerMin: 0.1,
  /** The share of the blurred-away spread that is added back, since downpours come where rain is uneven. */
  unevenGain: 0.4,
  /** How many times over an echo repeats its own recent change. */
  ownGrowthGain: 1,
  /** The same for the change over the ground that it crosses: fronts and mountains move slower than echoes. */
  groundGrowthGain: 2,
  /** The share of the broad pattern of rain that stays where it is. */
  lingeringShare: 0.3,
  groundBlurKm: 25,
  /** How much more area rain is given after an hour, as a miss costs more than a near thing. */
  wideningPerHour: 0.16,
  /** But the rim that this adds is at most this many times the blur, so that a solid band does not come early. */
  widestRim: 0.5,
  /** How fast doubt about where the rain will be grows. It sets the chance. */
  doubtKmPerMin: 0.25,
  /** Together these turn the wet share of the possible origins into how often it then rained. */
  chancePower: 1.4,
  surestChance: 0.96,
};
