import { createPublicKey, sign, X509Certificate } from 'node:crypto';
import { DAY_MS, toIso } from '@/core/time';
import { newEcKeys } from './key-files';

function der(tag: number, ...contents: (Buffer | string)[]): Buffer {
  const body = Buffer.concat(contents.map((part) => Buffer.from(part)));
  const size = body.length;
  const length = size < 128 ? [size] : size < 256 ? [0x81, size] : [0x82, size >> 8, size & 0xff];
  return Buffer.concat([Buffer.from([tag, ...length]), body]);
}

const sequence = (...parts: Buffer[]) => der(0x30, ...parts);
const oid = (hex: string) => der(0x06, Buffer.from(hex, 'hex'));
const integer = (value: number) => der(0x02, Buffer.of(value));
const utcTime = (timeMs: number) => der(0x17, `${toIso(timeMs).replace(/\D/g, '').slice(2, 14)}Z`);

const ECDSA_WITH_SHA256 = sequence(oid('2a8648ce3d040302'));
const COMMON_NAME = oid('550403');
const ALTERNATIVE_NAME = oid('551d11');
const X509_V3 = der(0xa0, integer(2));

/** A new self-signed certificate for 127.0.0.1. Node reads certificates but does not make them. */
export function newLoopbackCertificate() {
  const { publicKey, privateKey } = newEcKeys();
  const name = sequence(der(0x31, sequence(COMMON_NAME, der(0x0c, 'Petrel tests'))));
  const loopback = sequence(ALTERNATIVE_NAME, der(0x04, sequence(der(0x87, Buffer.of(127, 0, 0, 1)))));
  const validity = sequence(utcTime(Date.now() - DAY_MS), utcTime(Date.now() + DAY_MS));
  const keyInfo = createPublicKey(publicKey).export({ type: 'spki', format: 'der' });
  const extensions = der(0xa3, sequence(loopback));
  const claims = sequence(X509_V3, integer(1), ECDSA_WITH_SHA256, name, validity, name, keyInfo, extensions);
  const signature = der(0x03, Buffer.of(0), sign('sha256', claims, privateKey));
  return {
    key: privateKey,
    cert: new X509Certificate(sequence(claims, ECDSA_WITH_SHA256, signature)).toString(),
  };
}
