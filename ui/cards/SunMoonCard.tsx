import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import { comingSunEvents, moonFacts, sunFacts, sunSentence } from '@/core/cards/sun';
import { formatTime } from '@/core/format/time';
import { DAY_MS } from '@/core/time';
import { SunMoonDetail } from '@/ui/detail/SunMoonDetail';
import { Divider } from '@/ui/primitives/Card';
import type { CardDefinition, CardProps } from './definition';
import { Facts } from './Facts';
import { MoonSummary } from './Moon';
import { Sentence, Tile } from './Summary';
import { SunArc } from './SunArc';
import { SunToday } from './SunToday';

function SunAndMoon({ outlook, level, width }: CardProps) {
  const { snapshot, daily, nowMs, timeZone, units } = outlook;
  const [today] = daily;
  if (!today) return <Sentence>{sunSentence(outlook)}</Sentence>;

  if (level === 'compact') {
    const next = comingSunEvents(snapshot.daily, nowMs).find(({ timeMs }) => timeMs < nowMs + DAY_MS);
    const headline = next
      ? { value: formatTime(next.timeMs, timeZone, units), caption: next.name }
      : { value: outlook.current?.isDay ? 'Up' : 'Down', caption: 'All day' };
    return (
      <Tile {...headline} note={`${today.moonPhase}, ${today.moonIllum}% lit.`}>
        <SunArc day={today} nowMs={nowMs} width={width} height={38} />
      </Tile>
    );
  }

  return (
    <>
      <SunToday outlook={outlook} day={today} />
      {level === 'expanded' && <Facts facts={sunFacts(outlook, today)} />}
      <Divider />
      <MoonSummary day={today} />
      {level === 'expanded' && <Facts facts={moonFacts(outlook, today)} />}
    </>
  );
}

export const sunMoonCard: CardDefinition = {
  title: 'Sun & Moon',
  shortTitle: 'Sun',
  icon: SunHorizonIcon,
  heights: { compact: 190, standard: 295, expanded: 520 },
  Body: SunAndMoon,
  detail: { View: SunMoonDetail },
};
