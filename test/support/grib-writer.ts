import { PNG } from 'pngjs';
import { wrapDegrees } from '@/core/geo';
import type { GridGeometry } from '@/server/grids/geometry';

/** A field to write. NaN is missing. */
export interface SampleField {
  geometry: GridGeometry;
  values: ArrayLike<number>;
  decimals?: number;
  packing?: 'simple' | 'complex' | 'differenced' | 'png';
  /** Which of PNG's five line filters to use. */
  pngFilter?: number;
  leadHours?: number;
}

type Entry = [octet: number, length: number, value: number];

/** A section with numbers at the octets that the WMO's tables give. Negative ones get a sign bit. */
function section(number: number, headerLength: number, entries: Entry[], body: Uint8Array = Buffer.alloc(0)) {
  const bytes = Buffer.concat([Buffer.alloc(headerLength), body]);
  for (const [octet, length, value] of [[1, 4, bytes.length], [5, 1, number], ...entries] as Entry[]) {
    bytes.writeUIntBE(
      Math.round(Math.abs(value)) + (value < 0 ? 2 ** (8 * length - 1) : 0),
      octet - 1,
      length,
    );
  }
  return bytes;
}

function gridSection({ projection, columns, rows, first, columnStep, rowStep }: GridGeometry) {
  const angle = (octet: number, degrees: number): Entry => [octet, 4, degrees * 1e6];
  const corner = (octet: number, lat: number, lon: number) => [
    angle(octet, lat),
    angle(octet + 4, wrapDegrees(lon)),
  ];
  // prettier-ignore
  const size: Entry[] = [[7, 4, columns * rows], [15, 1, 6], [31, 4, columns], [35, 4, rows]];
  const scan = rowStep > 0 ? 64 : 0;
  if (projection.kind !== 'lambert') {
    const last = corner(56, first.lat + (rows - 1) * rowStep, first.lon + (columns - 1) * columnStep);
    return section(3, 72, [...size, ...corner(47, first.lat, first.lon), ...last, [72, 1, scan]]);
  }
  // prettier-ignore
  return section(3, 81, [
    ...size, [13, 2, 30], ...corner(39, first.lat, first.lon), [47, 1, 8], angle(52, wrapDegrees(projection.centreLon)),
    [56, 4, columnStep * 1000], [60, 4, Math.abs(rowStep) * 1000], [65, 1, scan],
    angle(66, projection.trueLats[0]), angle(70, projection.trueLats[1]),
  ]);
}

function packBits(numbers: number[], widthAt: (index: number) => number): Buffer {
  const digits = numbers.map((number, index) =>
    widthAt(index) ? number.toString(2).padStart(widthAt(index), '0') : '',
  );
  return Buffer.from(
    (digits.join('').match(/.{1,8}/g) ?? []).map((byte) => parseInt(byte.padEnd(8, '0'), 2)),
  );
}

const GROUP_LENGTH = 5;

/** Groups of five, with missing points marked in the data, after second differences if `order` is 2. */
function complexData(codes: number[], order: 0 | 2) {
  const known = codes.filter((code) => !Number.isNaN(code));
  const differences = known.map((code, at) =>
    order ? code - 2 * known[at - 1]! + known[at - 2]! || 0 : code,
  );
  const least = Math.min(0, ...differences);
  const stored = codes.map((code) => (Number.isNaN(code) ? NaN : differences.shift()! - least));
  const groups = Array.from({ length: Math.ceil(codes.length / GROUP_LENGTH) }, (_, group) => {
    const present = stored.slice(group * GROUP_LENGTH, (group + 1) * GROUP_LENGTH).filter(Number.isFinite);
    if (present.length === 0) return { base: 2 ** 20 - 1, width: 0 };
    const [base, spread] = [Math.min(...present), Math.max(...present) - Math.min(...present)];
    const isConstant = spread === 0 && present.length === GROUP_LENGTH;
    return { base, width: isConstant ? 0 : Math.ceil(Math.log2(spread + 2)) };
  });
  const groupAt = (index: number) => groups[Math.floor(index / GROUP_LENGTH)]!;
  const offsets = stored.map((code, at) =>
    Number.isNaN(code) ? 2 ** groupAt(at).width - 1 : code - groupAt(at).base,
  );
  // prettier-ignore
  const entries: Entry[] = [
    [10, 2, order ? 3 : 2], [20, 1, 20], [23, 1, 1], [32, 4, groups.length], [37, 1, 5], [38, 4, GROUP_LENGTH],
    [43, 4, codes.length % GROUP_LENGTH || GROUP_LENGTH], [48, 1, order], [49, 1, 3],
  ];
  const data = Buffer.concat([
    packBits(order ? [...known.slice(0, 2), 2 ** 23 - least] : [], () => 24),
    packBits(
      groups.map(({ base }) => base),
      () => 20,
    ),
    packBits(
      groups.map(({ width }) => width),
      () => 5,
    ),
    packBits(offsets, (at) => groupAt(at).width),
  ]);
  return { entries, data };
}

function packCodes(codes: number[], { geometry, packing = 'simple', pngFilter = 1 }: SampleField) {
  if (packing === 'complex' || packing === 'differenced')
    return complexData(codes, packing === 'complex' ? 0 : 2);
  const present = Buffer.from(new Uint16Array(codes.filter((code) => !Number.isNaN(code))).buffer);
  const bitmap =
    present.length < 2 * codes.length
      ? packBits(
          codes.map((code) => Number(code >= 0)),
          () => 1,
        )
      : undefined;
  // prettier-ignore
  const entries: Entry[] = [[6, 4, present.length / 2], [10, 2, packing === 'png' ? 41 : 0], [20, 1, 16]];
  if (packing === 'simple') return { entries, bitmap, data: present.swap16() };
  const image = Object.assign(new PNG(), { width: geometry.columns, height: geometry.rows, data: present });
  const grey = { colorType: 0, inputColorType: 0, bitDepth: 16, filterType: pngFilter } as const;
  return { entries, data: PNG.sync.write(image, grey) };
}

/** One GRIB2 message. */
export function writeGrib(field: SampleField): Buffer {
  const { values, decimals = 1 } = field;
  const scaled = Array.from(values, (value) => Math.round(value * 10 ** decimals));
  const reference = scaled.reduce((least, value) => (value < least ? value : least), Infinity);
  const packed = packCodes(
    scaled.map((value) => value - reference),
    field,
  );
  return wrapInGrib(field, { ...packed, reference });
}

/** One GRIB2 message around values that are already packed. */
export function wrapInGrib(
  { geometry, decimals = 1, leadHours = 0 }: Omit<SampleField, 'values'>,
  { reference, bitmap, ...packed }: { reference: number; entries: Entry[]; data: Buffer; bitmap?: Buffer },
): Buffer {
  const cells = geometry.columns * geometry.rows;
  const representation = section(5, 49, [[6, 4, cells], [18, 2, decimals], ...packed.entries]);
  representation.writeFloatBE(reference, 11);
  // prettier-ignore
  const message = Buffer.concat([
    Buffer.from('GRIB\0\0\0\x02\0\0\0\0\0\0\0\0'),
    section(1, 21, [[13, 2, 2027], [15, 1, 1], [16, 1, 7], [17, 1, 12]]),
    gridSection(geometry),
    section(4, 34, [[18, 1, 1], [19, 4, leadHours]]),
    representation,
    section(6, 6, [[6, 1, bitmap ? 0 : 255]], bitmap),
    section(7, 5, [], packed.data),
    Buffer.from('7777'),
  ]);
  message.writeUInt32BE(message.length, 12);
  return message;
}

/** Where a section starts in a message. */
function sectionOffset(message: Buffer, number: number): number {
  let at = 16;
  while (message[at + 4] !== number) at += message.readUInt32BE(at);
  return at;
}

/** A copy of a message with one number of one section changed. */
export function patchGrib(message: Buffer, number: number, [octet, length, value]: Entry): Buffer {
  const copy = Buffer.from(message);
  copy.writeUIntBE(value, sectionOffset(message, number) + octet - 1, length);
  return copy;
}
