import type { Severity } from '@/core/alerts/severity';

export interface Wording {
  event: string;
  severity: Severity;
  what: string;
  impacts: string;
  instruction: string;
}

/** What the controls issue for each severity. */
export const WORDING: Record<Severity, Wording> = {
  minor: {
    event: 'Frost Advisory',
    severity: 'minor',
    what: 'Frost is likely to form in sheltered spots by dawn.',
    impacts: 'Tender plants left outside could be harmed.',
    instruction: 'Cover tender plants, or bring them indoors.',
  },
  moderate: {
    event: 'Wind Advisory',
    severity: 'moderate',
    what: 'West winds of 25 to 35 mph, with gusts to 50 mph.',
    impacts: 'Loose objects may blow around and small branches may fall. A few power cuts are possible.',
    instruction:
      'Tie down what is outdoors. Take care when driving a tall vehicle, above all on north-south roads.',
  },
  severe: {
    event: 'Severe Thunderstorm Warning',
    severity: 'severe',
    what: 'Wind gusts to 70 mph and hail the size of golf balls.',
    impacts: 'People and animals outdoors can be hurt. Expect damage to roofs, windows, cars and trees.',
    instruction: 'Go to an inner room on the lowest floor of a sturdy building. Stay away from windows.',
  },
  extreme: {
    event: 'Tornado Warning',
    severity: 'extreme',
    what: 'A storm that can make a tornado is moving east at 30 mph.',
    impacts: 'Flying debris is deadly to anyone without shelter. Mobile homes can be destroyed.',
    instruction: 'Take cover now in a basement or an inner room on the lowest floor. Protect your head.',
  },
};

export const WINTER_STORM: Wording = {
  event: 'Winter Storm Warning',
  severity: 'severe',
  what: 'Heavy snow of 8 to 16 inches above 9,000 feet.',
  impacts: 'Travel over the passes could be very hard or impossible.',
  instruction: 'Put off travel if you can. If you must drive, carry a light, food and water.',
};

export const RED_FLAG: Wording = {
  event: 'Red Flag Warning',
  severity: 'severe',
  what: 'Gusts to 40 mph, with humidity as low as 8 percent.',
  impacts: 'Any fire that starts will spread fast.',
  instruction: 'Do nothing outdoors that could make a spark.',
};

export const FLOOD_WATCH: Wording = {
  event: 'Flood Watch',
  severity: 'severe',
  what: 'Heavy rain on soaked ground may cause flooding.',
  impacts: 'Creeks could leave their banks and cover low crossings.',
  instruction: 'Be ready to move to higher ground if a warning follows.',
};

export const SMALL_CRAFT: Wording = {
  event: 'Small Craft Advisory',
  severity: 'minor',
  what: 'Southwest winds of 20 to 25 knots, and seas of 5 to 7 feet.',
  impacts: 'The water will be dangerous for small boats.',
  instruction: 'Small boats should stay in harbor.',
};
