import { generateKeyPairSync, type KeyPairKeyObjectResult } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const asPem = ({ publicKey, privateKey }: KeyPairKeyObjectResult) => ({
  publicKey: String(publicKey.export({ type: 'spki', format: 'pem' })),
  privateKey: String(privateKey.export({ type: 'pkcs8', format: 'pem' })),
});

export const newRsaKeys = () => asPem(generateKeyPairSync('rsa', { modulusLength: 2048 }));
export const newEcKeys = () => asPem(generateKeyPairSync('ec', { namedCurve: 'P-256' }));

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
