import {
  AndroidImportance,
  AndroidNotificationVisibility,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { SEVERITIES, type Severity } from '@/core/alerts/severity';
import { androidChannelId } from '@/core/push/message';

const CHANNELS: Record<Severity, { name: string; importance: AndroidImportance }> = {
  extreme: { name: 'Extreme alerts', importance: AndroidImportance.MAX },
  severe: { name: 'Severe alerts', importance: AndroidImportance.HIGH },
  moderate: { name: 'Moderate alerts', importance: AndroidImportance.DEFAULT },
  minor: { name: 'Minor alerts and rain', importance: AndroidImportance.DEFAULT },
};

/** One Android channel a severity, so that each can have its own sound and pass through Do Not Disturb. */
export const createChannels = () =>
  Promise.all(
    SEVERITIES.map((severity) =>
      setNotificationChannelAsync(androidChannelId(severity), {
        ...CHANNELS[severity],
        lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
      }),
    ),
  );
