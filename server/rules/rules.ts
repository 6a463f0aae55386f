import { inArray, lt, sql } from 'drizzle-orm';
import type { TimeSpan } from '@/core/cards/series';
import { placePath } from '@/core/links';
import { ruleSentence, windowWords } from '@/core/rules/sentences';
import { followWindows, remember } from '@/core/rules/told';
import { DAY_MS, floorTo, MINUTE_MS } from '@/core/time';
import type { Platform } from '@/server/platform/platform';
import type { Notice } from '@/server/push/notice';
import type { Push } from '@/server/push/push';
import { windowFinder, type Finding, type RuleWeather } from './find-windows';
import { toldWindows } from './tables';
import { watchesByCell, watchesOf } from './watches';

export const RULES_JOB = 'rules';
const CHECK_EVERY_MS = 15 * MINUTE_MS;
const ROWS_A_WRITE = 2000;

const subjectOf = ({ rule, place }: Finding) => `${rule.id}:${place.id}`;

function noticeOf(finding: Finding, window: TimeSpan, told: TimeSpan | undefined, nowMs: number): Notice {
  const { device, rule, place, zoneAt } = finding;
  return {
    device,
    places: [place],
    // Named after the window before it, so that a pass cut short before its record does not tell it twice.
    key: `rule:${rule.id}:${told?.toMs ?? `first:${floorTo(nowMs, DAY_MS)}`}`,
    expiresAt: window.toMs,
    compose: () => ({
      type: 'alert',
      severity: 'minor',
      title: `${rule.name} in ${place.name}`,
      body: `${windowWords(window, nowMs, zoneAt, device.units)}. ${ruleSentence(rule, device.units)}`,
      path: placePath(place.id),
    }),
  };
}

/** Notifies ahead of each rule's next window, once, however the forecast shifts it. */
export async function createRules(
  platform: Platform,
  { push, ...weather }: RuleWeather & { push: Push },
): Promise<void> {
  const { db, clock, jobs } = platform;
  await platform.migrate('rules');

  async function record(rows: (typeof toldWindows.$inferSelect)[]) {
    const update = {
      target: [toldWindows.deviceId, toldWindows.subject],
      set: { fromMs: sql`excluded.from_at`, toMs: sql`excluded.to_at` },
    };
    while (rows.length > 0)
      await db.insert(toldWindows).values(rows.splice(0, ROWS_A_WRITE)).onConflictDoUpdate(update);
  }

  async function tell(findings: Finding[], nowMs: number) {
    const withWindows = findings.filter(({ windows }) => windows.length > 0);
    const deviceIds = [...new Set(withWindows.map(({ device }) => device.id))];
    const rows = await db.select().from(toldWindows).where(inArray(toldWindows.deviceId, deviceIds));
    const kept = new Map(rows.map((row) => [row.deviceId + row.subject, row]));

    const changes = withWindows.flatMap((finding) => {
      const [deviceId, subject] = [finding.device.id, subjectOf(finding)];
      const told = kept.get(deviceId + subject);
      const followed = followWindows(finding.rule, finding.windows, told, nowMs);
      if (!followed) return [];
      const row = { deviceId, subject, ...remember(followed.window, nowMs) };
      if (row.fromMs === told?.fromMs && row.toMs === told.toMs) return [];
      return { row, notice: followed.isNews ? noticeOf(finding, followed.window, told, nowMs) : undefined };
    });
    const notices = changes.flatMap(({ notice }) => notice ?? []);
    const outcomes = await push.notify(notices);
    const held = new Set(notices.filter((_, index) => outcomes[index] === 'held'));
    await record(changes.filter(({ notice }) => !notice || !held.has(notice)).map(({ row }) => row));
  }

  push.onReview(async (devices) => {
    const nowMs = clock.now();
    const watches = devices.flatMap((device) => watchesOf(device, nowMs));
    if (watches.length > 0) await tell(await windowFinder(weather, nowMs)(watches), nowMs);
  });
  jobs.every(RULES_JOB, CHECK_EVERY_MS, async (stopping) => {
    const nowMs = clock.now();
    const findWindows = windowFinder(weather, nowMs);
    for await (const watches of watchesByCell(push, nowMs)) {
      if (stopping.aborted) return;
      await tell(await findWindows(watches), nowMs);
    }
  });
  jobs.cron('rules-forget', '41 3 * * *', () =>
    db.delete(toldWindows).where(lt(toldWindows.toMs, clock.now() - 2 * DAY_MS)),
  );
}
