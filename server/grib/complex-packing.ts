import { BitReader } from './bits';
import { ensure, type Section } from './section';

/** Stands for a point that the message marks as missing. */
export const MISSING_CODE = -(2 ** 31);

/** Checks that the groups hold exactly `count` values and that all their bits are there. */
function readGroups(header: Section, reader: BitReader, count: number) {
  const groups = header.unsigned(32, 4);
  const [baseBits, widthBits, lengthBits] = [header.unsigned(20), header.unsigned(37), header.unsigned(47)];
  ensure(groups <= count, 'there are more groups than values');
  reader.expect(groups * (baseBits + widthBits + lengthBits));
  const bases = reader.list(groups, baseBits);
  const widths = reader.list(groups, widthBits);
  const lengths = reader.list(groups, lengthBits);

  const [leastWidth, leastLength, lengthStep] = [
    header.unsigned(36),
    header.unsigned(38, 4),
    header.unsigned(42),
  ];
  let total = 0;
  let bits = 0;
  for (let group = 0; group < groups; group++) {
    const length = group === groups - 1 ? header.unsigned(43, 4) : leastLength + lengths[group]! * lengthStep;
    const width = leastWidth + widths[group]!;
    lengths[group] = length;
    widths[group] = width;
    total += length;
    bits += length * width;
  }
  ensure(total === count, `the groups hold ${total} values, not ${count}`);
  reader.expect(bits);
  return { bases, widths, lengths, baseBits };
}

function unpackGroups(header: Section, reader: BitReader, count: number): Int32Array {
  // The highest one or two numbers that a group's width can hold may stand for missing points.
  const markers = header.unsigned(23);
  ensure(markers <= 2, `missing value management ${markers} is not supported`);
  const { bases, widths, lengths, baseBits } = readGroups(header, reader, count);
  const codes = new Int32Array(count);
  for (let group = 0, start = 0; group < bases.length; start += lengths[group++]!) {
    const base = bases[group]!;
    const width = widths[group]!;
    const end = start + lengths[group]!;
    reader.fill(codes, start, end, width, base);
    if (markers === 0) continue;
    const firstMarker = (width === 0 ? 2 ** baseBits : base + 2 ** width) - markers;
    for (let index = start; index < end; index++)
      if (codes[index]! >= firstMarker) codes[index] = MISSING_CODE;
  }
  return codes;
}

function undoDifferences(codes: Int32Array, firstValues: number[], leastDifference: number): void {
  const order = firstValues.length;
  let last = 0;
  let beforeLast = 0;
  for (let index = 0, seen = 0; index < codes.length; index++) {
    if (codes[index] === MISSING_CODE) continue;
    const predicted = order === 1 ? last : 2 * last - beforeLast;
    beforeLast = last;
    last = (seen < order ? firstValues[seen++]! : codes[index]! + leastDifference + predicted) | 0;
    codes[index] = last;
  }
}

/** Templates 5.2 and 5.3: groups of values, each with its own base and width, after spatial differencing in 5.3. */
export function unpackComplex(header: Section, data: Section, count: number): Int32Array {
  if (header.unsigned(32, 4) === 0) return new Int32Array(count);
  if (header.unsigned(10, 2) === 2) return unpackGroups(header, new BitReader(data.from(6)), count);

  const [order, octets] = [header.unsigned(48), header.unsigned(49)];
  ensure(order === 1 || order === 2, `differencing of order ${order} is not supported`);
  ensure(octets >= 1 && octets <= 4, 'the first values have an impossible width');
  const firstValues = Array.from({ length: order }, (_, index) => data.signed(6 + index * octets, octets));
  const leastDifference = data.signed(6 + order * octets, octets);
  const codes = unpackGroups(header, new BitReader(data.from(6 + (order + 1) * octets)), count);
  undoDifferences(codes, firstValues, leastDifference);
  return codes;
}
