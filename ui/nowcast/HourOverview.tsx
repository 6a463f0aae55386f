import { Headline, type HourProps } from './Headline';
import { HourFacts } from './HourFacts';
import { MinuteBars } from './MinuteBars';
import { MinuteChart } from './MinuteChart';

type OverviewProps = HourProps & { width: number; inFull: boolean };

function Picture({ width, inFull, ...props }: OverviewProps) {
  const { outlook, toTheMinute } = props.hour.timing;
  if (outlook === 'unknown') return null;
  if (outlook === 'dry') return <MinuteBars hour={props.hour} width={width} height={20} labels="times" />;
  if (inFull && toTheMinute) return <MinuteChart {...props} />;
  return <MinuteBars hour={props.hour} width={width} height={84} labels="bands" />;
}

/** The sentence and its picture; in full, also the figures. */
export function HourOverview(props: OverviewProps) {
  return (
    <>
      <Headline {...props} />
      <Picture {...props} />
      {props.inFull && <HourFacts {...props} />}
    </>
  );
}
