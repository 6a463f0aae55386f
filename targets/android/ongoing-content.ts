import { UNKNOWN_BAR, type LiveContent } from '@/core/live/content';
import { KIND_NAMES } from '@/core/precipitation/sentences';

const BLOCKS = '·▁▂▃▄▅▆▇█';
const MINUTES_A_BLOCK = 3;

function minuteBar(bars: number[]): string {
  const blocks = Array.from({ length: Math.ceil(bars.length / MINUTES_A_BLOCK) }, (_, index) =>
    Math.max(...bars.slice(index * MINUTES_A_BLOCK, (index + 1) * MINUTES_A_BLOCK)),
  );
  return blocks.map((bar) => (bar === UNKNOWN_BAR ? '?' : BLOCKS[bar])).join('');
}

/** Android runs its countdown in the header, straight after the subtitle: "Rain starts in • 11:58". */
export const ongoingContent = ({
  place,
  kind,
  words,
  countdownTo,
  bars,
  ticks,
  url,
  staleAt,
}: LiveContent) => ({
  subtitle: words,
  countdownTo,
  title: `${KIND_NAMES[kind]} in ${place}`,
  body: `${minuteBar(bars)}\n${ticks[0]} to ${ticks.at(-1)}`,
  url,
  removeAt: staleAt,
});
