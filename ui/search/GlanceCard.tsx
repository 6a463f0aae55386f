import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { conditionName } from '@/core/forecast/conditions';
import { isOutdated } from '@/core/forecast/freshness';
import type { Glance } from '@/core/forecast/glance';
import { formatQuantity } from '@/core/format/quantity';
import type { Place } from '@/core/places/place';
import { timingSentence } from '@/core/precipitation/sentences';
import { useApp } from '@/state/app';
import { useUnits } from '@/state/layout';
import { useNow } from '@/state/now';
import { space } from '@/theme/metrics';
import { usePlaceCaption } from '@/ui/forecast/place-caption';
import { SkyWash } from '@/ui/forecast/SkyWash';
import { WeatherGlyph } from '@/ui/glyphs/WeatherGlyph';
import { Card } from '@/ui/primitives/Card';
import { Badge } from '@/ui/primitives/Notice';
import { Skeleton } from '@/ui/primitives/States';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';
import { openPlace } from './open-place';

/** What needs attention at a place, most urgent first. */
function flagsOf({ weather, worstAlert, alertsAvailable }: Glance, nowMs: number) {
  const flags: ComponentProps<typeof Badge>[] = [];
  if (worstAlert)
    flags.push({
      label: worstAlert.event,
      icon: WarningIcon,
      tone: worstAlert.level === 'warning' ? 'danger' : 'warning',
    });
  if (weather && weather.timing.startsAt !== null)
    flags.push({ label: timingSentence(weather.timing, nowMs), icon: DropIcon, tone: 'info' });
  if (!alertsAvailable) flags.push({ label: 'Alerts unavailable' });
  if (weather && isOutdated(weather, nowMs)) flags.push({ label: 'May be outdated', tone: 'warning' });
  return flags;
}

export function GlanceCard({
  place,
  glance,
  isLoading,
}: {
  place: Place;
  glance: Glance;
  isLoading: boolean;
}) {
  const app = useApp();
  const { isLargeText } = useTheme();
  const units = useUnits();
  const nowMs = useNow();
  const caption = usePlaceCaption(place);
  const { weather } = glance;
  const degrees = (celsius?: number | null) => formatQuantity('temperature', celsius, units);
  const [now, high, low] = [degrees(weather?.tempC), degrees(weather?.maxC), degrees(weather?.minC)];
  const condition = weather ? conditionName(weather.condCode, weather.isDay) : 'Open for the forecast';
  const dryness = weather?.timing.outlook === 'dry' ? timingSentence(weather.timing, nowMs) : null;
  const flags = flagsOf(glance, nowMs);
  const readings = weather && `${now.spoken}, high ${high.spoken}, low ${low.spoken}`;
  const spoken = [place.name, caption, condition, readings, dryness, ...flags.map(({ label }) => label)];

  return (
    <Card
      aria-label={spoken.filter(Boolean).join('. ')}
      onPress={() => openPlace(app, place)}
      style={styles.card}
    >
      {weather && <SkyWash condCode={weather.condCode} isDay={weather.isDay} />}
      <View style={isLargeText ? styles.stack : styles.row}>
        <View style={!isLargeText && styles.words}>
          <Text variant="value">{place.name}</Text>
          <Text variant="caption">{caption}</Text>
          {!weather && isLoading ? (
            <Skeleton height={19} width="60%" />
          ) : (
            <Text variant="small">{dryness ?? condition}</Text>
          )}
        </View>
        <View style={styles.row}>
          {weather && <WeatherGlyph condCode={weather.condCode} isDay={weather.isDay} size={46} />}
          <View style={!isLargeText && styles.figures}>
            <Text variant="title" weight="extrabold">
              {now.text}
            </Text>
            <Text variant="caption" weight="semibold" tone="highText">
              H {high.text}{' '}
              <Text variant="caption" weight="semibold" tone="lowText">
                L {low.text}
              </Text>
            </Text>
          </View>
        </View>
      </View>
      {flags.length > 0 && (
        <View style={styles.flags}>
          {flags.map((flag) => (
            <Badge key={flag.label} {...flag} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  stack: { gap: space.sm },
  words: { flex: 1 },
  figures: { minWidth: 70, alignItems: 'flex-end' },
  flags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
