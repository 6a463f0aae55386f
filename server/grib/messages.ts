import { gunzipSync } from 'node:zlib';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/core/time';
import { readGridDefinition, type GridDefinition } from './grid-definition';
import { ensure, Section } from './section';

/** A message whose headers have been read. Its values are still packed. */
export interface GribMessage extends GridDefinition {
  bytes: Buffer;
  referenceTime: number;
  /** From the reference time to the field's time, or to the start of its interval. */
  leadMs: number;
  representation: Section;
  bitmap: Section;
  data: Section;
}

const LARGEST_MESSAGE_BYTES = 128 * 2 ** 20;
const INDICATOR_BYTES = 16;
const MOST_STRAY_BYTES = 3;
const END_MARK = '7777';
const GZIP_MAGIC = '\x1f\x8b';

/** Code table 4.4. */
const TIME_UNITS_MS: Record<number, number> = { 0: MINUTE_MS, 1: HOUR_MS, 2: DAY_MS, 13: SECOND_MS };

function unzipped(file: Buffer): Buffer {
  if (file.toString('latin1', 0, 2) !== GZIP_MAGIC) return file;
  try {
    const statedLength = file.readUInt32LE(file.length - 4);
    ensure(statedLength <= LARGEST_MESSAGE_BYTES, 'too large');
    return gunzipSync(file, { maxOutputLength: statedLength });
  } catch {
    ensure(false, 'the gzip wrapping is cut short, corrupt or too large');
  }
}

function sectionsOf(message: Buffer): (number: number) => Section {
  const sections = new Map<number, Section>();
  const end = message.length - END_MARK.length;
  for (let at = INDICATOR_BYTES; at < end;) {
    const length = message.readUInt32BE(at);
    ensure(length >= 5 && at + length <= end, "a section's length is wrong");
    const number = message[at + 4]!;
    ensure(!sections.has(number), 'several fields in one message are not supported');
    sections.set(number, new Section(message.subarray(at, (at += length))));
  }
  return (number) => {
    const section = sections.get(number);
    ensure(section, `section ${number} is missing`);
    return section;
  };
}

function readReferenceTime(identification: Section): number {
  const [month, ...rest] = [15, 16, 17, 18, 19].map((octet) => identification.unsigned(octet));
  return Date.UTC(identification.unsigned(13, 2), month! - 1, ...rest);
}

function readLeadMs(product: Section): number {
  const template = product.unsigned(8, 2);
  // The aerosol template puts 24 octets of its own before the time.
  ensure(template <= 15 || template === 48, `product template 4.${template} is not supported`);
  const octet = template === 48 ? 42 : 18;
  const unitMs = TIME_UNITS_MS[product.unsigned(octet)];
  ensure(unitMs, `time unit ${product.unsigned(octet)} is not supported`);
  return product.signed(octet + 1, 4) * unitMs;
}

function readFirstMessage(rest: Buffer): GribMessage {
  ensure(rest.toString('latin1', 0, 4) === 'GRIB', 'a message does not start with GRIB');
  ensure(rest.length >= INDICATOR_BYTES, 'the message is cut short');
  ensure(rest[7] === 2, `edition ${rest[7]} is not supported`);
  const length = Number(rest.readBigUInt64BE(8));
  ensure(length <= LARGEST_MESSAGE_BYTES, `a message of ${length} bytes is too large`);
  ensure(length <= rest.length, `the message is cut short, at ${rest.length} of ${length} bytes`);
  const bytes = rest.subarray(0, length);
  ensure(
    bytes.subarray(-END_MARK.length).toString('latin1') === END_MARK,
    'a message does not end with 7777',
  );
  const section = sectionsOf(bytes);
  return {
    ...readGridDefinition(section(3)),
    bytes,
    referenceTime: readReferenceTime(section(1)),
    leadMs: readLeadMs(section(4)),
    representation: section(5),
    bitmap: section(6),
    data: section(7),
  };
}

/** The messages of a file or a byte range, which may be gzipped. A few stray bytes may follow each. */
export function readMessages(file: Uint8Array): [GribMessage, ...GribMessage[]] {
  let rest = unzipped(Buffer.from(file.buffer, file.byteOffset, file.length));
  const messages: [GribMessage, ...GribMessage[]] = [readFirstMessage(rest)];
  for (;;) {
    rest = rest.subarray(messages.at(-1)!.bytes.length);
    if (rest.length <= MOST_STRAY_BYTES) return messages;
    rest = rest.subarray(Math.max(0, rest.subarray(0, MOST_STRAY_BYTES + 4).indexOf('GRIB')));
    messages.push(readFirstMessage(rest));
  }
}
