import { Client } from 'pg';
import { errorCode } from '@/server/platform/error-code';
import { StartupError } from '@/server/platform/startup-error';

const UNREACHABLE = [
  'ECONNREFUSED',
  'ECONNRESET',
  'ENOTFOUND',
  'EAI_AGAIN',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'EPIPE',
];
/** SQLSTATE: connection faults, a server shutting down or starting, and too many clients. */
const UNAVAILABLE_STATE = /^(08|57P|53300)/;
const LOST_CONNECTION =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered)/;

/** Whether PostgreSQL is away, so that trying again shortly may work. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = errorCode(error);
  return (
    UNREACHABLE.includes(code) ||
    UNAVAILABLE_STATE.test(code) ||
    LOST_CONNECTION.test(error.message) ||
    ('syscall' in error && error.syscall === 'connect') ||
    isDatabaseUnavailable(error.cause)
  );
}

const ADDRESS_FORM = 'postgres://user:password@host:5432/name';

/** Turns the faults that a newcomer meets into one line that says what to do. */
export function explainDatabaseError(error: unknown, url: string): unknown {
  const code = errorCode(error);
  if (code === 'ERR_INVALID_URL') {
    return new StartupError(`DATABASE_URL is not an address. Write it as ${ADDRESS_FORM}.`);
  }
  const { host, port, user, database } = new Client(url);
  if (isDatabaseUnavailable(error)) {
    return new StartupError(
      `PostgreSQL does not answer at ${host}:${port}. Start it, or set DATABASE_URL to a running server.`,
    );
  }
  if (code.startsWith('28') && !user)
    return new StartupError(`DATABASE_URL names no user. Write it as ${ADDRESS_FORM}.`);
  if (code.startsWith('28') || (error instanceof Error && error.message.startsWith('SASL'))) {
    return new StartupError(
      `PostgreSQL refused the login of "${user}". Check the user and password in DATABASE_URL, or make the role: sudo -u postgres createuser --createdb ${user}`,
    );
  }
  if (code === '3D000') {
    return new StartupError(`PostgreSQL has no database "${database}". Make it with: createdb ${database}`);
  }
  if (code === '42501') {
    return new StartupError(
      `The PostgreSQL role "${user}" may not create databases. Allow it with: sudo -u postgres psql -c 'ALTER ROLE "${user}" CREATEDB'`,
    );
  }
  return error;
}
