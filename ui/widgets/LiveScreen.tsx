import { useQuery } from '@tanstack/react-query';
import { BellSimpleZIcon } from 'phosphor-react-native/src/icons/BellSimpleZ';
import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import { liveContent } from '@/core/live/content';
import { liveVerdict } from '@/core/live/verdict';
import type { Place } from '@/core/places/place';
import { firstMinuteOf } from '@/core/precipitation/minutes';
import { precipitationTiming } from '@/core/precipitation/timing';
import { useApp } from '@/state/app';
import { useUnits } from '@/state/layout';
import { setLiveEnabled, useLiveEnabled } from '@/state/live';
import { minutesQuery } from '@/state/minutes';
import { useNow } from '@/state/now';
import { useActivePlace } from '@/state/places';
import { useCanUse } from '@/state/premium';
import { useDataSetName } from '@/ui/chrome/DataSetBadge';
import { ExampleShower } from '@/ui/nowcast/ExampleShower';
import { Card } from '@/ui/primitives/Card';
import { Lock } from '@/ui/primitives/Lock';
import { Notice } from '@/ui/primitives/Notice';
import { Row, RowGroup, ToggleRow } from '@/ui/primitives/Row';
import { Screen } from '@/ui/primitives/Screen';
import { Skeleton } from '@/ui/primitives/States';
import { LivePreview } from './LivePreview';

const WHERE = {
  ios: 'On the Lock Screen and in the Dynamic Island',
  android: 'As an ongoing notification',
  web: 'On your phone’s Lock Screen. A browser shows only the preview.',
};

function Preview({ place }: { place: Place }) {
  const app = useApp();
  const { data: nextHour, isError, refetch } = useQuery(minutesQuery(app, place));
  const [nowMs, units] = [Math.max(useNow(), nextHour ? firstMinuteOf(nextHour) : 0), useUnits()];
  if (!nextHour && !isError) return <Skeleton height={150} />;

  const verdict = nextHour && liveVerdict(precipitationTiming(nextHour, nowMs), nowMs);
  if (nextHour && verdict === 'show') {
    return (
      <LivePreview
        content={liveContent(nextHour, { place, units, zone: app.services.system.region().timeZone }, nowMs)}
      />
    );
  }
  if (isError)
    return (
      <Notice
        tone="warning"
        message={`The next hour in ${place.name} could not be loaded.`}
        action={{ label: 'Try again', onPress: refetch }}
      />
    );
  if (verdict === 'end')
    return (
      <Notice
        tone="neutral"
        message={`Radar shows no rain or snow due in ${place.name}, so nothing is showing.`}
      />
    );
  return (
    <Notice
      tone="warning"
      message={`Petrel has no fresh radar for ${place.name}, so it cannot count down there.`}
    />
  );
}

export function LiveScreen() {
  const app = useApp();
  const [enabled, place, isUnlocked] = [useLiveEnabled(), useActivePlace(), useCanUse('live-precipitation')];
  return (
    <Screen title="Live precipitation" subtitle={useDataSetName() ?? undefined}>
      {isUnlocked ? (
        <RowGroup>
          <ToggleRow
            title="Show live precipitation"
            detail={WHERE[app.services.system.platform]}
            value={enabled}
            onChange={(value) => setLiveEnabled(app, value)}
          />
        </RowGroup>
      ) : (
        <Card>
          <ExampleShower />
          <Lock feature="live-precipitation" />
        </Card>
      )}
      {isUnlocked && enabled && place && <Preview place={place} />}
      <RowGroup title="How it works">
        <Row
          icon={TimerIcon}
          title="Starts and ends by itself"
          detail="It appears when rain or snow is due within an hour at the place you last viewed, and leaves when the next hour is dry."
        />
        <Row
          icon={BroadcastIcon}
          title="Follows the radar"
          detail="It updates every five minutes where US radar reaches. With Petrel closed, it needs notifications."
        />
        <Row
          icon={BellSimpleZIcon}
          title="Keeps quiet hours"
          detail="It does not start during a place’s quiet hours."
        />
      </RowGroup>
    </Screen>
  );
}
