import { TargetIcon } from 'phosphor-react-native/src/icons/Target';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { METRIC_DISPLAY } from '@/core/cards/metric-display';
import { describeScore, formatError, leadSpans, nameLeadSpan, rankSources } from '@/core/cards/ranking';
import { BLEND_ID, SCORED_METRICS, type Score, type ScoredMetric } from '@/core/forecast/accuracy';
import type { Place } from '@/core/places/place';
import { useAccuracy } from '@/state/forecast-extras';
import { useUnits } from '@/state/layout';
import { radius, space } from '@/theme/metrics';
import { spokenAs } from '@/ui/cards/spoken';
import { Card, CardLabel, Divider } from '@/ui/primitives/Card';
import { ChoicePills } from '@/ui/primitives/ChoicePills';
import { EmptyState, ErrorState, LoadingState } from '@/ui/primitives/States';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';
import { SourceList } from './SourceList';
import { WeatherScreen } from './WeatherScreen';

const METRIC_OPTIONS = SCORED_METRICS.map((value) => ({ value, label: METRIC_DISPLAY[value].label }));

function ScoreRow({
  id,
  name,
  worstError,
  ...score
}: Score & { id: string; name: string; worstError: number }) {
  const { palette } = useTheme();
  const units = useUnits();
  const error = formatError(score.metric, score.meanError, units);
  const note = describeScore(score, units);
  const tone = id === BLEND_ID ? 'accent' : 'heading';
  return (
    <View testID="source-score" style={styles.score} {...spokenAs(name, `off by ${error.spoken}`, note)}>
      <View style={styles.line}>
        <Text weight="semibold" tone={tone} style={styles.name}>
          {name}
        </Text>
        <Text weight="bold" tone={tone} tabular>
          {error.text}
        </Text>
      </View>
      <View
        style={[
          styles.bar,
          {
            width: `${(100 * score.meanError) / (worstError || 1)}%`,
            backgroundColor: id === BLEND_ID ? palette.accent : palette.faint,
          },
        ]}
      />
      <Text variant="caption">{note}</Text>
    </View>
  );
}

function Ranking({ place }: { place: Place }) {
  const { data: accuracy, isError, isFetching, refetch } = useAccuracy(place);
  const [metric, setMetric] = useState<ScoredMetric>('tempC');
  const [chosenLead, setChosenLead] = useState<number>();
  if (!accuracy && isError)
    return <ErrorState title="The scores couldn’t be loaded" onRetry={refetch} retrying={isFetching} />;
  if (!accuracy) return <LoadingState label="Loading the scores" />;

  const spans = leadSpans(accuracy);
  const span = spans.find(([from]) => from === chosenLead) ?? spans[0];
  if (!span) {
    const message = `Petrel checks each forecast against what weather stations later report. None near ${place.name} has been checked yet.`;
    return <EmptyState icon={TargetIcon} title="No scores yet" message={message} />;
  }

  const ranked = rankSources(accuracy, metric, span[0]);
  const worstError = Math.max(...ranked.map(({ meanError }) => meanError));
  return (
    <>
      <Text variant="small">
        The average gap between each forecast and what stations in the region then measured. Shorter is
        better.
      </Text>
      <ChoicePills
        label="Metric"
        layout="fill"
        options={METRIC_OPTIONS}
        value={metric}
        onChange={(chosen) => setMetric(chosen)}
      />
      {ranked.map((score) => (
        <ScoreRow key={score.id} {...score} worstError={worstError} />
      ))}
      {ranked.length === 0 && <Text tone="muted">None of these forecasts has been checked yet.</Text>}
      <Divider />
      <Text variant="small" weight="semibold">
        For forecasts made {nameLeadSpan(span)} ahead
      </Text>
      {spans.length > 1 && (
        <ChoicePills
          label="How far ahead"
          layout="fill"
          options={spans.map((each) => ({ value: each[0], label: nameLeadSpan(each) }))}
          value={span[0]}
          onChange={(from) => setChosenLead(from)}
        />
      )}
    </>
  );
}

/** How far off each source, and Petrel's blend of them, has lately been near a place. */
export function SourcesScreen() {
  return (
    <WeatherScreen title="Sources">
      {({ place, outlook }) => (
        <>
          <Card>
            <CardLabel title="How far off, lately" />
            <Ranking place={place} />
          </Card>
          <Card>
            <CardLabel title="In this forecast" />
            <Text variant="small">
              Petrel leans on the sources that have been closest, and corrects those that run high or low.
              Where the record is thin, it uses fixed weights.
            </Text>
            <SourceList sources={outlook.snapshot.sources} nowMs={outlook.nowMs} />
          </Card>
        </>
      )}
    </WeatherScreen>
  );
}

const styles = StyleSheet.create({
  score: { gap: space.xs },
  line: { flexDirection: 'row', gap: space.md },
  name: { flex: 1 },
  bar: { height: 8, minWidth: 8, borderRadius: radius.pill },
});
