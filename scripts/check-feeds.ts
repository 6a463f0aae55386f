import { MINUTE_MS } from '@/core/time';
import { createDirectFetcher } from '@/server/feeds/direct-fetcher';
import { feedSettings, type FeedCheck } from '@/server/feeds/fetcher';
import { createFeedHttp } from '@/server/feeds/http';
import { describeError } from '@/server/platform/log';
import { loadEnvironment, readSettings } from '@/server/platform/settings';
import { runCommand } from '@/server/platform/startup-error';
import { officialFeedChecks } from '@/server/sources/official';

async function outcomeOf(check: FeedCheck): Promise<string> {
  try {
    const { issuedAt, records, skipped } = await check.run();
    const age = issuedAt === null ? 'undated' : `${Math.round((Date.now() - issuedAt) / MINUTE_MS)} min old`;
    return `ok      ${records} records, ${age}${skipped ? `, ${skipped} unreadable` : ''}`;
  } catch (error) {
    process.exitCode = 1;
    return `FAILED  ${describeError(error)}`;
  }
}

await runCommand(async () => {
  const http = createFeedHttp(readSettings(feedSettings, loadEnvironment()));
  for (const check of officialFeedChecks(createDirectFetcher(http))) {
    console.log(`${check.name.padEnd(28)} ${await outcomeOf(check)}`);
  }
});
