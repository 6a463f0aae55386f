import { execFileSync } from 'node:child_process';
import { runCommand, StartupError } from '@/server/platform/startup-error';

await runCommand(async () => {
  const [subject, name, ...more] = process.argv.slice(2);
  if (!subject || !name)
    throw new StartupError('Usage: npm run db:generate -- <folder in server/> <migration name> [--custom]');
  const options = {
    dialect: 'postgresql',
    casing: 'snake_case',
    schema: `server/${subject}/tables.ts`,
    out: `server/db/migrations/${subject}`,
    name,
  };
  const flags = Object.entries(options).map(([flag, value]) => `--${flag}=${value}`);
  execFileSync('drizzle-kit', ['generate', ...flags, ...more], { stdio: 'inherit' });
});
