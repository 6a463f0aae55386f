import { GaugeIcon } from 'phosphor-react-native/src/icons/Gauge';
import Svg, { Circle, Path } from 'react-native-svg';
import type { Outlook } from '@/core/cards/outlook';
import { clamp, lerp } from '@/core/numbers';
import { colorAt } from '@/core/scales/scale';
import { SCALES } from '@/core/scales/scales';
import { ChartText } from '@/ui/charts/ChartText';
import { ScaleGauge } from '@/ui/charts/ScaleGauge';
import { useTheme } from '@/ui/primitives/theme';
import { DIAL, pointOnDial, ticksPath } from './dial';
import { topicCard } from './topic-card';

/** Centred on the standard atmosphere. */
const RANGE_MB = [978, 1048] as const;
const HALF_SWEEP_DEG = 125;
const NEEDLE = 38;
const TICKS_MB = Array.from({ length: 36 }, (_, index) => lerp(...RANGE_MB, index / 35));

const angleOf = (mb: number) =>
  lerp(-HALF_SWEEP_DEG, HALF_SWEEP_DEG, clamp((mb - RANGE_MB[0]) / (RANGE_MB[1] - RANGE_MB[0]), 0, 1));

/** A barometer, whose needle leaves a wake over its last three hours. */
function Barometer({ outlook: { current } }: { outlook: Outlook }) {
  const { palette } = useTheme();
  const { pressureMb, pressureTrendMb } = current ?? {};
  const wake = (nowMb: number, changeMb: number) => {
    const [from, to] = [pointOnDial(angleOf(nowMb - changeMb), NEEDLE), pointOnDial(angleOf(nowMb), NEEDLE)];
    return `M0 0L${from.x} ${from.y}A${NEEDLE} ${NEEDLE} 0 0 ${changeMb > 0 ? 1 : 0} ${to.x} ${to.y}Z`;
  };
  return (
    <Svg {...DIAL}>
      {TICKS_MB.map((mb) => (
        <Path
          key={mb}
          d={ticksPath([angleOf(mb)], 45, 54)}
          stroke={colorAt(SCALES.pressure, mb)}
          strokeWidth={2.75}
          strokeLinecap="round"
        />
      ))}
      {pressureMb != null && (
        <>
          {pressureTrendMb ? (
            <Path d={wake(pressureMb, pressureTrendMb)} fill={palette.faint} opacity={0.7} />
          ) : null}
          <Path
            d={ticksPath([angleOf(pressureMb)], -8, NEEDLE)}
            stroke={palette.heading}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
        </>
      )}
      <Circle r={4} fill={palette.card} stroke={palette.heading} strokeWidth={2.5} />
      <ChartText x={-34} y={49} fontSize={12}>
        Low
      </ChartText>
      <ChartText x={34} y={49} fontSize={12}>
        High
      </ChartText>
    </Svg>
  );
}

export const pressureCard = topicCard({
  topic: 'pressure',
  icon: GaugeIcon,
  heights: { compact: 175, standard: 175, expanded: 530 },
  slim: ({ current }) => <ScaleGauge scale={SCALES.pressure} range={RANGE_MB} marker={current?.pressureMb} />,
  beside: (outlook) => <Barometer outlook={outlook} />,
});
