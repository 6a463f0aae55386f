import { randomUUID } from 'node:crypto';
import { Client } from 'pg';
import { SECOND_MS } from '@/core/time';
import type { Logger } from '@/server/platform/log';
import { connectionTo, type Database } from './connection';

/** Tells every process that something changed, so that it drops what it remembers. */
export interface Signals {
  /** This process's listeners have finished when the promise resolves. */
  send(topic: string): Promise<void>;
  /** Tells this process alone. */
  deliver(topic: string): Promise<void>;
  /** Also called after a lost connection, when signals may have been missed. */
  on(topic: string, listener: () => unknown): void;
  close(): Promise<void>;
}

const CHANNEL = 'petrel';

export async function createSignals(url: string, db: Database, log: Logger): Promise<Signals> {
  const processId = randomUUID();
  const listeners = new Map<string, (() => unknown)[]>();
  let client: Client | undefined;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  async function deliver(topic: string) {
    const outcomes = await Promise.allSettled(
      (listeners.get(topic) ?? []).map(async (listener) => listener()),
    );
    for (const outcome of outcomes) {
      if (outcome.status === 'rejected')
        log.error({ err: outcome.reason, topic }, 'a signal listener failed');
    }
  }

  function listenAgainSoon() {
    clearTimeout(retry);
    if (!closed) retry = setTimeout(listen, SECOND_MS);
  }

  async function listen() {
    void client?.end();
    client = new Client(connectionTo(url));
    client.on('error', listenAgainSoon);
    client.on('notification', ({ payload = '' }) => {
      if (!payload.startsWith(processId)) void deliver(payload.slice(processId.length));
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      await Promise.all([...listeners.keys()].map(deliver));
    } catch {
      listenAgainSoon();
    }
  }

  await listen();
  return {
    deliver,
    async send(topic) {
      await Promise.all([
        deliver(topic),
        db.$client.query('select pg_notify($1, $2)', [CHANNEL, processId + topic]),
      ]);
    },
    on: (topic, listener) => void listeners.set(topic, [...(listeners.get(topic) ?? []), listener]),
    async close() {
      closed = true;
      clearTimeout(retry);
      await client?.end();
    },
  };
}
