import { DropHalfBottomIcon } from 'phosphor-react-native/src/icons/DropHalfBottom';
import { useId } from 'react';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';
import { lerp } from '@/core/numbers';
import { colorAt } from '@/core/scales/scale';
import { SCALES } from '@/core/scales/scales';
import { ScaleGauge } from '@/ui/charts/ScaleGauge';
import { useTheme } from '@/ui/primitives/theme';
import { topicCard } from './topic-card';

const DROP = 'M0-46C12-29 33-10 33 13A33 33 0 0 1-33 13C-33-10-12-29 0-46Z';

/** A drop, as full as the air is. */
function Drop({ humidityPct }: { humidityPct: number | null | undefined }) {
  const { palette } = useTheme();
  const id = useId();
  const water = (percent: number, ripple: number) =>
    `M-36 ${lerp(46, -48, percent / 100)}q18 ${ripple} 36 0t36 0V50H-36Z`;
  return (
    <Svg width={116} height={98} viewBox="-58 -49 116 98">
      <Defs>
        <ClipPath id={id}>
          <Path d={DROP} />
        </ClipPath>
      </Defs>
      <Path d={DROP} fill={palette.well} />
      {humidityPct != null && (
        <G clipPath={`url(#${id})`} fill={colorAt(SCALES.humidity, humidityPct)}>
          <Path d={water(humidityPct, 7)} opacity={0.4} />
          <Path d={water(humidityPct, -7)} />
        </G>
      )}
    </Svg>
  );
}

export const humidityCard = topicCard({
  topic: 'humidity',
  icon: DropHalfBottomIcon,
  heights: { compact: 175, standard: 160, expanded: 515 },
  slim: ({ current }) => <ScaleGauge scale={SCALES.humidity} range={[0, 100]} marker={current?.humidity} />,
  beside: ({ current }) => <Drop humidityPct={current?.humidity} />,
});
