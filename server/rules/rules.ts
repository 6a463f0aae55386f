import { hash } from 'node:crypto';
import { inArray, lt, sql } from 'drizzle-orm';
import type { TimeSpan } from '@/core/cards/series';
import { placePath } from '@/core/links';
import { ruleSentence, windowWords } from '@/core/rules/sentences';
import { followWindows } from '@/core/rules/told';
import { DAY_MS, MINUTE_MS, toIso } from '@/core/time';
import type { Platform } from '@/server/platform/platform';
import type { Notice } from '@/server/push/notice';
import type { Push } from '@/server/push/push';
import { windowFinder, type Finding, type RuleWeather } from './find-windows';
import { toldWindows } from './tables';
import { watchesByCell, watchesOf } from './watches';

export const RULES_JOB = 'rules';
const CHECK_EVERY_MS = 15 * MINUTE_MS;

/** A rule whose terms are edited starts afresh. A new name or notice does not. */
const subjectOf = ({ rule, place }: Finding) =>
  hash('md5', JSON.stringify([{ ...rule, name: '', noticeHours: 0 }, place.id]), 'base64url');

function noticeOf(
  { device, rule, place, zoneAt }: Finding,
  subject: string,
  news: TimeSpan[],
  nowMs: number,
): Notice | undefined {
  const [first] = news;
  if (!first) return undefined;
  return {
    device,
    places: [place],
    key: `rule:${subject}:${first.fromMs}`,
    expiresAt: first.toMs,
    compose: () => ({
      type: 'alert',
      severity: 'minor',
      title: `${rule.name} in ${place.name}`,
      body: [
        ...news.map((window) => windowWords(window, nowMs, zoneAt, device.units)),
        ruleSentence(rule, device.units),
      ].join('. '),
      path: placePath(place.id),
    }),
  };
}

/** Notifies ahead of each of a rule's windows, once, however the forecast shifts it. */
export async function createRules(
  platform: Platform,
  { push, ...weather }: RuleWeather & { push: Push },
): Promise<void> {
  const { db, clock, jobs, log } = platform;
  await platform.migrate('rules');

  // The join passes over a device that was deleted during the pass.
  const record = (rows: Omit<typeof toldWindows.$inferSelect, 'writtenAt'>[], nowMs: number) =>
    db.execute(sql`
      insert into told_windows (device_id, subject, spans, written_at)
      select id, subject, spans, ${toIso(nowMs)}
      from json_to_recordset(${JSON.stringify(rows)}) as given("deviceId" uuid, subject text, spans json)
      join devices on id = "deviceId"
      on conflict (device_id, subject) do update set spans = excluded.spans, written_at = excluded.written_at`);

  async function tell(findings: Finding[], nowMs: number) {
    const withWindows = findings.filter(({ windows }) => windows.length > 0);
    const deviceIds = [...new Set(withWindows.map(({ device }) => device.id))];
    const rows = await db.select().from(toldWindows).where(inArray(toldWindows.deviceId, deviceIds));
    const kept = new Map(rows.map(({ deviceId, subject, spans }) => [deviceId + subject, spans]));

    const changes = withWindows.flatMap((finding) => {
      const [deviceId, subject] = [finding.device.id, subjectOf(finding)];
      const before = kept.get(deviceId + subject) ?? [];
      const { news, told } = followWindows(finding.rule, finding.windows, before, nowMs);
      if (JSON.stringify(told) === JSON.stringify(before)) return [];
      return { row: { deviceId, subject, spans: told }, notice: noticeOf(finding, subject, news, nowMs) };
    });
    const notices = changes.flatMap(({ notice }) => notice ?? []);
    const outcomes = await push.notify(notices);
    const held = new Set(notices.filter((_, index) => outcomes[index] === 'held'));
    await record(
      changes.filter(({ notice }) => !notice || !held.has(notice)).map(({ row }) => row),
      nowMs,
    );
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
      await findWindows(watches)
        .then((findings) => tell(findings, nowMs))
        .catch((err: unknown) => log.error({ err }, 'a batch of rules was not checked'));
    }
  });
  jobs.cron('rules-forget', '41 3 * * *', () =>
    db.delete(toldWindows).where(lt(toldWindows.writtenAt, clock.now() - 3 * DAY_MS)),
  );
}
