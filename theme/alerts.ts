import type { Severity } from '@/core/alerts/severity';

interface SeverityColors {
  /** A solid mark, and a zone on the map. */
  fill: string;
  onFill: string;
  /** Small text on the banner, and the inside of a watch's mark. */
  onBanner: string;
}

export const severityColors: Record<Severity, SeverityColors> = {
  minor: { fill: '#6F8FB8', onFill: '#0A1936', onBanner: '#A9D6F2' },
  moderate: { fill: '#E6B422', onFill: '#0A1936', onBanner: '#FFDD7A' },
  severe: { fill: '#EE7623', onFill: '#0A1936', onBanner: '#FFDDBD' },
  extreme: { fill: '#D2283C', onFill: '#FFFFFF', onBanner: '#FFD9D9' },
};

/** The banner's gradient for a warning. Anything less keeps the calm navy. */
export const warningGlow: Partial<Record<Severity, [from: string, to: string]>> = {
  severe: ['#A0360A', '#4D1226'],
  extreme: ['#AB1030', '#470A2B'],
};

export const watchInk = '#0A1936';

/** Divides the banner's alerts. */
export const bannerRule = 'rgba(255,255,255,0.18)';
