import type { Scheme } from './palette';

/** A shape's colour at its top and at its bottom. */
type Shading = readonly [top: string, bottom: string];

export interface GlyphColors {
  shaded: Record<'sun' | 'moon' | 'cloud' | 'darkCloud', Shading>;
  rain: string;
  snow: string;
  bolt: string;
  mist: string;
  smoke: string;
}

export const glyphColors: Record<Scheme, GlyphColors> = {
  light: {
    shaded: {
      sun: ['#FAC957', '#EB9B26'],
      moon: ['#A9B8E8', '#7486CB'],
      cloud: ['#D3E0EE', '#A9BED6'],
      darkCloud: ['#94A9C3', '#7089A8'],
    },
    rain: '#1C93C4',
    snow: '#7C86D9',
    bolt: '#EB9B26',
    mist: '#8CA2BD',
    smoke: '#A08B78',
  },
  dark: {
    shaded: {
      sun: ['#FBD479', '#F0AC42'],
      moon: ['#FBF3DA', '#E3D5AB'],
      cloud: ['#F4F8FC', '#C4D4E7'],
      darkCloud: ['#93A9C6', '#6F89AC'],
    },
    rain: '#3FC1EF',
    snow: '#D5DAFF',
    bolt: '#F7C04F',
    mist: '#9DB2CD',
    smoke: '#C2AD98',
  },
};

export type SkyMood = 'sunny' | 'fair' | 'night' | 'grey' | 'wet' | 'wintry' | 'dusty';

/** The wash behind the current conditions, which fades into the card. */
export const skyWashes: Record<Scheme, Record<SkyMood, string>> = {
  light: {
    sunny: '#FFEDC2',
    fair: '#DCF0FC',
    night: '#DFE4FA',
    grey: '#E6ECF3',
    wet: '#DAEAF5',
    wintry: '#E7EAFB',
    dusty: '#F3E6D6',
  },
  dark: {
    sunny: '#1A4C7E',
    fair: '#184673',
    night: '#1F2C63',
    grey: '#213B5E',
    wet: '#123F63',
    wintry: '#273A6C',
    dusty: '#383C52',
  },
};
