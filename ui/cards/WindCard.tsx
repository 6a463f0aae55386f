import { WindIcon } from 'phosphor-react-native/src/icons/Wind';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import type { Outlook } from '@/core/cards/outlook';
import { CALM_KPH } from '@/core/cards/topics/wind';
import { formatHour } from '@/core/format/time';
import { colorAt } from '@/core/scales/scale';
import { SCALES } from '@/core/scales/scales';
import { ChartText } from '@/ui/charts/ChartText';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';
import { DIAL, pointOnDial, ticksPath } from './dial';
import { topicCard } from './topic-card';
import { WindPointer } from './WindPointer';

const EVERY_SIX_DEGREES = Array.from({ length: 60 }, (_, index) => index * 6);
const BETWEEN_LETTERS = EVERY_SIX_DEGREES.filter((angle) => (angle + 6) % 90 > 12);

function Compass({ outlook: { current } }: { outlook: Outlook }) {
  const { palette } = useTheme();
  const { windKph, windDeg } = current ?? {};
  const isCalm = windKph != null && windKph < CALM_KPH;
  const isBlowing = windKph != null && windDeg != null && !isCalm;
  return (
    <Svg {...DIAL}>
      <Path
        d={ticksPath(BETWEEN_LETTERS, 47, 54)}
        stroke={palette.faint}
        strokeWidth={1.25}
        strokeLinecap="round"
      />
      {['N', 'E', 'S', 'W'].map((letter, index) => {
        const { x, y } = pointOnDial(index * 90, 50);
        return (
          <ChartText
            key={letter}
            x={x}
            y={y + 4}
            fontSize={12}
            weight="bold"
            tone={index ? 'muted' : 'heading'}
          >
            {letter}
          </ChartText>
        );
      })}
      <Circle r={38} fill={isBlowing ? colorAt(SCALES.wind, windKph) : palette.faint} opacity={0.2} />
      {isBlowing && (
        <G transform={`rotate(${windDeg})`} stroke={palette.heading} strokeWidth={2.5} strokeLinejoin="round">
          <Path d="M0-26V22" />
          <Path d="M0 33 6.5 18 0 21.5-6.5 18Z" fill={palette.heading} strokeWidth={2} />
          <Circle cy={-29} r={4} fill={palette.card} />
        </G>
      )}
      {isCalm && <Circle r={6} fill="none" stroke={palette.outline} strokeWidth={2} />}
    </Svg>
  );
}

const ARROW_ROOM = 44;
const HOURS_APART = 3;

/** How the wind turns and freshens through the coming hours. */
function Arrows({ outlook: { hourly, timeZone, units }, width }: { outlook: Outlook; width: number }) {
  const count = Math.floor(width / ARROW_ROOM);
  const hours = hourly.filter((_, index) => index % HOURS_APART === 1).slice(0, count);
  return (
    <View aria-hidden style={styles.arrows}>
      {hours.map(({ timeMs, windDeg, windKph }) =>
        windDeg === null || windKph === null ? null : (
          <View key={timeMs} style={styles.arrow}>
            <WindPointer fromDeg={windDeg} size={18} color={colorAt(SCALES.wind, windKph)} />
            <Text variant="caption" maxScale={1}>
              {formatHour(timeMs, timeZone, units)}
            </Text>
          </View>
        ),
      )}
    </View>
  );
}

export const windCard = topicCard({
  topic: 'wind',
  icon: WindIcon,
  heights: { compact: 190, standard: 175, expanded: 530 },
  slim: (outlook, width) => <Arrows outlook={outlook} width={width} />,
  beside: (outlook) => <Compass outlook={outlook} />,
});

const styles = StyleSheet.create({
  arrows: { flexDirection: 'row', justifyContent: 'space-between' },
  arrow: { alignItems: 'center' },
});
