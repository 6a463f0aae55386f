import { router } from 'expo-router';
import { placeOrFirst } from '@/core/places/place-list';
import type { RuleDraft } from '@/core/rules/draft';
import { usePlaces } from '@/state/places';
import { usePushState } from '@/state/push';
import { Notice } from '@/ui/primitives/Notice';
import { ChoicePills } from '@/ui/primitives/ChoicePills';
import { Row, RowGroup } from '@/ui/primitives/Row';

const LEADS = [0, 1, 3, 12, 24].map((value) => ({ value, label: value === 0 ? 'Off' : `${value} h` }));

export function NoticeFields({
  draft,
  onChange,
}: {
  draft: RuleDraft;
  onChange(changes: Partial<RuleDraft>): void;
}) {
  const places = usePlaces();
  const { status } = usePushState();
  const notifies = draft.noticeHours > 0;
  return (
    <>
      <RowGroup title="Notification" footer="Once for each window, and not in the place’s quiet hours.">
        <Row title="Tell me ahead by">
          <ChoicePills
            label="Tell me ahead by"
            options={LEADS}
            value={draft.noticeHours}
            onChange={(noticeHours) => onChange({ noticeHours })}
          />
        </Row>
        {notifies && places.length > 1 && (
          <Row title="For">
            <ChoicePills
              label="Place to notify for"
              options={places.map(({ id, name }) => ({ value: id, label: name }))}
              value={placeOrFirst(places, draft.placeId)?.id ?? null}
              onChange={(placeId) => onChange({ placeId })}
            />
          </Row>
        )}
      </RowGroup>
      {notifies && status !== 'on' && status !== 'checking' && (
        <Notice
          tone="warning"
          message="Notifications are not on, so this rule can only mark its hours."
          action={{ label: 'Open Alerts settings', onPress: () => router.push('/settings/alerts') }}
        />
      )}
    </>
  );
}
