import type { Severity } from '@/core/alerts/severity';

interface SeverityColors {
  /** A solid mark, and a zone on the map. */
  fill: string;
  onFill: string;
  /** Small text and icons on the banner. */
  onBanner: string;
}

export const severityColors: Record<Severity, SeverityColors> = {
  minor: { fill: '#6F8FB8', onFill: '#0A1936', onBanner: '#A9D6F2' },
  moderate: { fill: '#E6B422', onFill: '#0A1936', onBanner: '#FFDD7A' },
  severe: { fill: '#EE7623', onFill: '#0A1936', onBanner: '#FFC79B' },
  extreme: { fill: '#D2283C', onFill: '#FFFFFF', onBanner: '#FFD9D9' },
};

/** Where the banner's gradient starts for a warning. Anything less keeps the calm navy. */
export const warningGlow: Partial<Record<Severity, string>> = { severe: '#74301F', extreme: '#9A1730' };

/** Divides the banner's alerts. */
export const bannerRule = 'rgba(255,255,255,0.18)';
