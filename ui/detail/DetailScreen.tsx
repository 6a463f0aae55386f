import { router, useLocalSearchParams } from 'expo-router';
import { TOPIC_IDS, TOPICS } from '@/core/cards/topics';
import { CARD_TYPES } from '@/core/layout/layout';
import { useCanUse } from '@/state/premium';
import type { CardDefinition } from '@/ui/cards/definition';
import { CARDS } from '@/ui/cards/registry';
import { NotFoundScreen } from '@/ui/chrome/NotFoundScreen';
import { Card } from '@/ui/primitives/Card';
import { Lock } from '@/ui/primitives/Lock';
import { RANGES } from './ranges';
import { TopicPills } from './TopicPills';
import { TopicView } from './TopicView';
import { WeatherScreen } from './WeatherScreen';

function CardsOwnDetail({ card: { title, premium, detail, LockedPicture } }: { card: CardDefinition }) {
  const lockedFeature = useCanUse(premium ?? null) ? undefined : premium;
  if (!('View' in detail)) return <NotFoundScreen />;
  return (
    <WeatherScreen title={title}>
      {(weather) =>
        lockedFeature ? (
          <Card>
            {LockedPicture && <LockedPicture />}
            <Lock feature={lockedFeature} />
          </Card>
        ) : (
          <detail.View {...weather} />
        )
      }
    </WeatherScreen>
  );
}

export function DetailScreen() {
  const params = useLocalSearchParams<{ subject: string; range?: string }>();
  const id = TOPIC_IDS.find((known) => known === params.subject);
  const type = CARD_TYPES.find((known) => known === params.subject);
  if (!id) return type ? <CardsOwnDetail card={CARDS[type]} /> : <NotFoundScreen />;

  return (
    <WeatherScreen
      title={TOPICS[id].name}
      width="dashboard"
      pinned={<TopicPills value={id} onChange={(subject) => router.setParams({ subject })} />}
    >
      {(weather) => (
        <TopicView
          {...weather}
          id={id}
          range={RANGES.find(({ value }) => value === params.range)?.value ?? 'day'}
          onRangeChange={(range) => router.setParams({ range })}
        />
      )}
    </WeatherScreen>
  );
}
