import { conditionOf, type ConditionId } from '@/core/forecast/conditions';
import { toRadians } from '@/core/geo';
import type { Scheme } from './palette';
import { glyphColors, type GlyphColors } from './sky';

/** One path on a 64-point square: a shaded body, or a stroke. */
type Layer = { path: string; transform?: string } & (
  | { body: keyof GlyphColors['shaded'] }
  | { stroke: Exclude<keyof GlyphColors, 'shaded'>; width: number; solid?: boolean }
);

/** Lines that point away from a centre, between two radii. */
function spokes(x: number, y: number, count: number, from: number, to: number): string {
  return Array.from({ length: count }, (_, index) => {
    const angle = toRadians((360 * index) / count);
    const at = (r: number) =>
      `${(x + r * Math.sin(angle)).toFixed(2)} ${(y - r * Math.cos(angle)).toFixed(2)}`;
    return `M${at(from)}L${at(to)}`;
  }).join('');
}

const placed = (x: number, y: number, scale: number) => `translate(${x} ${y}) scale(${scale})`;

const DISC = 'M18 32a14 14 0 1 0 28 0a14 14 0 1 0-28 0z';
const CRESCENT =
  'M27.6 11.4c1.3-.4 2.3.9 1.7 2.1a16.5 16.5 0 0 0 21.2 22.2c1.2-.5 2.5.6 2 1.8A21.5 21.5 0 1 1 27.6 11.4z';
const STAR = 'M46 13q.9 4.6 5.5 5.5-4.6.9-5.5 5.5-.9-4.6-5.5-5.5 4.6-.9 5.5-5.5z';
const CLOUD = 'M17 49a11.5 11.5 0 0 1-1.7-22.87 15.5 15.5 0 0 1 29.6-2.05A12.5 12.5 0 1 1 46.5 49z';

const light = (isDay: boolean, transform?: string): Layer[] =>
  isDay
    ? [
        { path: spokes(32, 32, 8, 20, 25), stroke: 'bolt', width: 3.6, transform },
        { path: DISC, body: 'sun', transform },
      ]
    : [{ path: CRESCENT + STAR, body: 'moon', transform }];

const cloud = (x: number, y: number, scale: number, body: 'cloud' | 'darkCloud' = 'cloud'): Layer => ({
  path: CLOUD,
  body,
  transform: placed(x, y, scale),
});

const RAISED_CLOUD = cloud(1.6, -6, 0.95);
const HEAVY_CLOUDS = [cloud(22, -4, 0.66, 'darkCloud'), cloud(0, -3.5, 0.9)];

const drops = (xs: number[], length: number): Layer => ({
  path: xs.map((x) => `M${x} 47l${-length * 0.35} ${length}`).join(''),
  stroke: 'rain',
  width: 3.4,
});

const flakes = (...centres: [x: number, y: number][]): Layer => ({
  path: centres.map(([x, y]) => spokes(x, y, 6, 0, 4.4)).join(''),
  stroke: 'snow',
  width: 2,
});

const bands = (stroke: 'mist' | 'smoke'): Layer => ({
  path: 'M11 48h34M52 48h2M19 56h30',
  stroke,
  width: 3.4,
});

const wisp = (x: number, y: number) => `M${x} ${y}q5.5-4.5 11 0t11 0 11 0 11 0`;

/** Each condition's picture, from the back to the front. */
const GLYPH_LAYERS: Record<ConditionId, (isDay: boolean) => Layer[]> = {
  clear: (isDay) => light(isDay),
  mostlyClear: (isDay) => [...light(isDay, placed(0, -1, 0.92)), cloud(20, 24, 0.64)],
  partlyCloudy: (isDay) => [...light(isDay, placed(isDay ? 18 : 20, 0, 0.72)), cloud(-2, 10, 0.88)],
  mostlyCloudy: (isDay) => [
    ...light(isDay, placed(0, 3, 0.58)),
    cloud(24, 10, 0.66, 'darkCloud'),
    cloud(1, 10, 0.9),
  ],
  overcast: () => [cloud(20, 3, 0.72, 'darkCloud'), cloud(-2, 7, 0.92)],
  haze: (isDay) => [...light(isDay, placed(8, -1, 0.75)), bands('smoke')],
  smoke: (isDay) => [
    ...light(isDay, placed(9.6, -1, 0.7)),
    { path: wisp(8, 47) + wisp(12, 56), stroke: 'smoke', width: 3.4 },
  ],
  fog: () => [RAISED_CLOUD, bands('mist')],
  drizzle: () => [
    RAISED_CLOUD,
    { path: 'M21 47l-.4 1M33 47l-.4 1M45 47l-.4 1M25 55l-.4 1M37 55l-.4 1', stroke: 'rain', width: 3.4 },
  ],
  lightRain: () => [RAISED_CLOUD, drops([27, 39], 7)],
  rain: () => [RAISED_CLOUD, drops([22, 33, 44], 10)],
  heavyRain: () => [...HEAVY_CLOUDS, drops([18, 28, 38, 48], 13)],
  freezingRain: () => [
    RAISED_CLOUD,
    drops([22, 33, 44], 5),
    { path: 'M16 59h32', stroke: 'snow', width: 3.4 },
  ],
  wintryMix: () => [RAISED_CLOUD, drops([21, 47], 9), flakes([32, 52])],
  lightSnow: () => [RAISED_CLOUD, flakes([25, 50], [39, 53])],
  snow: () => [RAISED_CLOUD, flakes([19, 50], [32, 55], [45, 50])],
  heavySnow: () => [...HEAVY_CLOUDS, flakes([13, 49], [25, 56], [37, 49], [49, 56])],
  thunderstorm: () => [
    cloud(1.6, -6, 0.95, 'darkCloud'),
    drops([17, 50], 9),
    { path: 'M35 30l-10 16h7l-3 14 12-18h-7.5z', stroke: 'bolt', width: 2, solid: true },
  ],
};

const UNKNOWN_SKY: Layer[] = [{ path: 'M24 32h16', stroke: 'mist', width: 3.4 }];

export const GLYPH_VIEW_BOX = '0 0 64 64';

/** A condition's picture as flat SVG paths. `body` names the shading that a large drawing may use instead. */
export function glyphPaths(condCode: number | null, isDay: boolean, scheme: Scheme) {
  const colors = glyphColors[scheme];
  const condition = conditionOf(condCode);
  return (condition ? GLYPH_LAYERS[condition.id](isDay) : UNKNOWN_SKY).map((layer) => {
    const shape = { d: layer.path, transform: layer.transform };
    if ('body' in layer)
      return {
        ...shape,
        body: layer.body,
        fill: colors.shaded[layer.body][1],
        stroke: 'none',
        strokeWidth: 0,
      };
    const stroke = colors[layer.stroke];
    return { ...shape, body: null, fill: layer.solid ? stroke : 'none', stroke, strokeWidth: layer.width };
  });
}

/** The same picture as a document, for widgets. */
export function weatherGlyphSvg(condCode: number | null, isDay: boolean, scheme: Scheme): string {
  const paths = glyphPaths(condCode, isDay, scheme).map(
    ({ d, transform = 'scale(1)', fill, stroke, strokeWidth }) =>
      `<path d="${d}" transform="${transform}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${GLYPH_VIEW_BOX}" stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</svg>`;
}
