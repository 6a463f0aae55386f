import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { registerTaskAsync as registerPushTask, type NotificationTaskPayload } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import type { Services } from '@/services/services';
import type { App } from '@/state/app';
import { refreshInBackground } from '@/state/background-refresh';
import { applyLivePush } from '@/state/live-driver';
import { currentWidgetContent } from '@/state/widgets';

const BACKGROUND_JOB = 'petrel-refresh';
const PUSH_TASK = 'petrel-silent-push';
const REFRESH_EVERY_MINUTES = 30;

/** Called while the entry module loads, as the system requires of tasks. */
export function defineBackgroundTasks(openApp: () => Promise<App>, { widgets }: Services): void {
  defineTask(BACKGROUND_JOB, async () =>
    (await refreshInBackground(await openApp())) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
  defineTask<NotificationTaskPayload>(PUSH_TASK, async ({ data: push }) => {
    if ('data' in push) await applyLivePush(await openApp(), push.data);
  });
  widgets.serve(async () => currentWidgetContent(await openApp()));

  // Either is refused where the user has turned background activity off.
  void Promise.allSettled([
    registerTaskAsync(BACKGROUND_JOB, { minimumInterval: REFRESH_EVERY_MINUTES }),
    registerPushTask(PUSH_TASK),
  ]);
}
