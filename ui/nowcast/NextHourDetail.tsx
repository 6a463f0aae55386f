import { router } from 'expo-router';
import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import type { MinuteBasis } from '@/core/precipitation/minutes';
import { sourceLine } from '@/core/precipitation/summary';
import { useNextHour } from '@/state/minutes';
import { CARD_PADDING } from '@/theme/metrics';
import type { PlaceWeather } from '@/ui/cards/definition';
import { Sentence } from '@/ui/cards/Summary';
import { useMeasuredWidth } from '@/ui/charts/Measured';
import { Button } from '@/ui/primitives/Button';
import { Card, CardLabel } from '@/ui/primitives/Card';
import { Text } from '@/ui/primitives/Text';
import { HourOverview } from './HourOverview';
import { MinuteTable } from './MinuteTable';

const NARROWEST_CARD = 288;

const LIMITS: Record<MinuteBasis['source'], string> = {
  radar:
    'Petrel follows each shower that radar can see, and whether it is growing or fading. It can’t see a storm that has yet to form, and it can miss drizzle and light snow. The first half hour is the surest.',
  model:
    'A weather model knows roughly when and where showers will fall, but can be an hour out. Petrel times them to the minute wherever it has fresh radar, which covers most of the United States.',
  none: 'Petrel times showers by radar over most of the United States, and uses a weather model elsewhere. It asks again every few minutes.',
};

export function NextHourDetail({ place, outlook }: PlaceWeather) {
  const hour = useNextHour(place, outlook.snapshot);
  const [cardWidth, onLayout] = useMeasuredWidth(NARROWEST_CARD);
  const source = sourceLine(hour);
  return (
    <>
      <Card onLayout={onLayout}>
        <HourOverview hour={hour} outlook={outlook} width={cardWidth - 2 * CARD_PADDING} inFull />
      </Card>
      {hour.timing.toTheMinute && hour.timing.kind && (
        <Card>
          <CardLabel icon={ClockIcon} title="Every five minutes" />
          <MinuteTable hour={hour} outlook={outlook} />
        </Card>
      )}
      <Card>
        <CardLabel icon={BroadcastIcon} title="How this is made" />
        <Sentence>{LIMITS[hour.basis.source]}</Sentence>
        {source && <Text variant="caption">{source}</Text>}
        <Button
          kind="secondary"
          icon={MapTrifoldIcon}
          label="See it on the map"
          onPress={() => router.dismissTo({ pathname: '/map', params: { layer: 'precipitation' } })}
        />
      </Card>
    </>
  );
}
