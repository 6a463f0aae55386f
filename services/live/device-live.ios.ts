import { addPushToStartTokenListener, createLiveActivity } from 'expo-widgets';
import { LIVE_ACTIVITY_NAME } from '@/core/live/content';
import { PrecipitationActivity } from '@/targets/ios/PrecipitationActivity';
import { activityProps } from '@/targets/ios/props';
import type { LiveService, LiveTokens } from './live';

const LOOK_EVERY_MS = 3000;

export function createDeviceLive(): LiveService {
  const activities = createLiveActivity(LIVE_ACTIVITY_NAME, PrecipitationActivity);
  let report: (tokens: LiveTokens) => void = () => {};
  let followedId: string | null | undefined;

  /** The one activity, whoever started it. Any other is ended. */
  function current() {
    const [activity, ...others] = activities.getInstances();
    // Either call rejects if the activity has gone meanwhile.
    void Promise.allSettled(others.map((other) => other.end('immediate')));
    const id = activity?.getId() ?? null;
    if (id !== followedId) {
      followedId = id;
      activity?.addPushTokenListener(({ pushToken }) => report({ activityToken: pushToken }));
      const token = activity?.getPushToken().catch(() => null) ?? Promise.resolve(null);
      void token.then((activityToken) => report({ activityToken }));
    }
    return activity;
  }

  return {
    isShowing: () => current() !== undefined,
    async show(content) {
      const [props, staleDate] = [activityProps(content), new Date(content.staleAt)];
      const activity = current();
      if (activity) return activity.update(props, staleDate);
      activities.start(props, content.url, staleDate);
      current();
    },
    async end() {
      await current()?.end('immediate');
      current();
    },
    onTokens(listener) {
      report = listener;
      addPushToStartTokenListener(({ activityPushToStartToken }) =>
        report({ startToken: activityPushToStartToken }),
      );
      current();
      // A start by push wakes a suspended app for some seconds, but raises no event.
      setInterval(current, LOOK_EVERY_MS);
    },
  };
}
