import { addPushToStartTokenListener, createLiveActivity } from 'expo-widgets';
import { LIVE_ACTIVITY_NAME } from '@/core/live/content';
import { PrecipitationActivity } from '@/targets/ios/PrecipitationActivity';
import { activityProps } from '@/targets/ios/props';
import type { LiveService, LiveTokens } from './live';

export function createDeviceLive(): LiveService {
  const activities = createLiveActivity(LIVE_ACTIVITY_NAME, PrecipitationActivity);
  let report: (tokens: LiveTokens) => void = () => {};
  let followedId: string | null | undefined;

  /** The one activity, whoever started it. Any other is ended. */
  function current() {
    const [activity, ...others] = activities.getInstances();
    for (const other of others) void other.end('immediate');
    const id = activity?.getId() ?? null;
    if (id !== followedId) {
      followedId = id;
      activity?.addPushTokenListener(({ pushToken }) => report({ activityToken: pushToken }));
      void Promise.resolve(activity?.getPushToken()).then((token) =>
        report({ activityToken: token ?? null }),
      );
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
    },
  };
}
