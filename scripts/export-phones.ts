import { projectPath } from '@/server/platform/paths';
import { runCommand } from '@/server/platform/startup-error';
import { runExpo } from './export-app';

await runCommand(async () => {
  // Hermes' compiler has no build for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await runExpo(projectPath(''), [
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    '--output-dir',
    'dist/phones',
    ...bytecode,
  ]);
  console.log('The iOS and Android bundles are in dist/phones');
});
