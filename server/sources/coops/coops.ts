import { CURVE_STEP_MS, type TidePoint } from '@/core/tides/curve';
import { DAY_MS, floorTo, toIso } from '@/core/time';
import { FeedError } from '@/server/feeds/feed-error';
import type { Agency, Fetcher } from '@/server/feeds/fetcher';
import type { ListedStation, Predicted, Span, TideProvider } from '@/server/tides/source';
import { readPredictions, readStations } from './replies';

const COOPS: Agency = { id: 'coops', requestsPerMinute: 120, burst: 20 };
const ORIGIN = 'https://api.tidesandcurrents.noaa.gov';

/** Requests start on a fixed weekday and run three weeks, so one serves a station for a week. */
const BLOCK_MS = 7 * DAY_MS;
const RANGE_HOURS = 21 * 24;

type Station = Pick<ListedStation, 'id' | 'noaa'>;

function predictionsUrl(station: Station, fromMs: number, interval: 'hilo' | '6'): string {
  const query = new URLSearchParams({
    product: 'predictions',
    station: station.id,
    begin_date: toIso(floorTo(fromMs - DAY_MS, BLOCK_MS)).replace(/-|T.*/g, ''),
    range: String(RANGE_HOURS),
    datum: 'MLLW',
    units: 'metric',
    time_zone: 'gmt',
    interval,
    format: 'json',
    application: 'Petrel',
  });
  return `${ORIGIN}/api/prod/datagetter?${query}`;
}

const spans = (points: TidePoint[] | null, { fromMs, toMs }: Span): points is TidePoint[] =>
  (points?.[0]?.timeMs ?? Infinity) <= fromMs && (points?.at(-1)?.timeMs ?? 0) >= toMs;

async function predictWith(
  read: (url: string) => Promise<TidePoint[] | null>,
  station: Station,
  span: Span,
  askedFromMs = span.fromMs,
): Promise<Predicted | null> {
  const [turns, curve] = await Promise.all([
    read(predictionsUrl(station, askedFromMs, 'hilo')),
    // Without it the curve is estimated, which is better than losing NOAA's highs and lows.
    station.noaa === 'curve' ? read(predictionsUrl(station, askedFromMs, '6')).catch(() => null) : null,
  ]);
  if (!spans(turns, span)) return null;
  return {
    datum: 'MLLW',
    turns,
    curve: spans(curve, span) ? curve.filter(({ timeMs }) => timeMs % CURVE_STEP_MS === 0) : null,
    credit: 'Predictions by NOAA CO-OPS.',
  };
}

export function createCoopsProvider(fetcher: Fetcher) {
  const ask = (url: string) =>
    fetcher.get({ agency: COOPS, url, purpose: 'person', freshForMs: BLOCK_MS }, readPredictions);
  const peek = (url: string) => fetcher.peek(url, readPredictions);
  const stationsUrl = `${ORIGIN}/mdapi/prod/webapi/stations.json?type=tidepredictions`;

  return {
    id: 'coops',
    stations: () => fetcher.get({ agency: COOPS, url: stationsUrl, purpose: 'schedule' }, readStations),
    covers: ({ noaa }) => noaa !== null,
    async predict(station: Station, span) {
      const predicted = await predictWith(ask, station, span);
      if (!predicted)
        throw new FeedError({ kind: 'invalid', message: 'The predictions miss the days asked for' });
      return predicted;
    },
    recall: async (station, span) =>
      (await predictWith(peek, station, span)) ?? predictWith(peek, station, span, span.fromMs - BLOCK_MS),
  } satisfies TideProvider;
}
