import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

const withoutCoordinates = (text: string) => text.replace(/(?<![\d.])-?\d{1,3}\.\d{2,}(?![\d.]*\.\d)/g, '#');

/** A failed query's own message lists its parameters, so only its cause is shown. */
const shownPart = (error: unknown) => (error instanceof DrizzleQueryError ? error.cause : error);

/** An error's message, safe to log or publish. */
export function describeError(error: unknown): string {
  const shown = shownPart(error);
  return withoutCoordinates(shown instanceof Error ? shown.message : String(shown));
}

function serializeError(error: unknown) {
  const shown = shownPart(error);
  const frames = shown instanceof Error ? shown.stack?.match(/(?<=^ +at ).*/gm) : undefined;
  return { message: describeError(error), frames };
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
