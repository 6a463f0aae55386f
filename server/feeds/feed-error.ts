import * as z from 'zod';
import type { ReadReply } from './fetcher';

export interface FeedFailure {
  kind: 'timeout' | 'unreachable' | 'status' | 'invalid' | 'budget';
  /** Never holds the URL, which may hold a person's position. */
  message: string;
  status?: number;
  retryAfterMs?: number;
}

export class FeedError extends Error {
  constructor(readonly failure: FeedFailure) {
    super(failure.message);
  }
}

export const hasStatus = (error: unknown, status: number): boolean =>
  error instanceof FeedError && error.failure.status === status;

function faultOf(error: unknown): string {
  const issue = error instanceof z.ZodError ? error.issues[0] : undefined;
  if (issue) return `${issue.path.join('.')}: ${issue.message}`;
  if (error instanceof SyntaxError) return 'it is cut short or in another format';
  return error instanceof Error ? error.message : String(error);
}

export const describeFault = (error: unknown): string => faultOf(error).slice(0, 200);

/** Reads a body, reporting whatever the reader throws as an invalid reply. */
export async function readOrFail<T>(body: Buffer, read: ReadReply<T>): Promise<T> {
  try {
    return await read(body);
  } catch (error) {
    if (error instanceof FeedError) throw error;
    throw new FeedError({ kind: 'invalid', message: `Unreadable reply: ${describeFault(error)}` });
  }
}
