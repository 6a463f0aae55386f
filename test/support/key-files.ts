import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const asPem = {
  publicKeyEncoding: { type: 'spki', format: 'pem' },
  privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
} as const;

export const newRsaKeys = () => generateKeyPairSync('rsa', { modulusLength: 2048, ...asPem });
export const newEcKeys = () => generateKeyPairSync('ec', { namedCurve: 'P-256', ...asPem });

/** A temporary folder for keys that a server process reads. */
export function createKeyFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'petrel-keys-'));
  return {
    write(name: string, text: string) {
      writeFileSync(join(folder, name), text);
      return join(folder, name);
    },
    remove: () => rmSync(folder, { recursive: true, force: true }),
  };
}
