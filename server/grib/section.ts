/** A message that is cut short, corrupt, too large, or of a kind that our feeds do not use. */
export class GribError extends Error {}

export function ensure(condition: unknown, fault: string): asserts condition {
  if (!condition) throw new GribError(`Unreadable GRIB2: ${fault}`);
}

/** One section of a message. Octets are counted from 1, as in the WMO's tables. */
export class Section {
  constructor(readonly bytes: Buffer) {}

  unsigned(octet: number, length = 1): number {
    ensure(octet + length - 1 <= this.bytes.length, `section ${this.bytes[4]} is too short`);
    return this.bytes.readUIntBE(octet - 1, length);
  }

  /** GRIB's signed integers are a sign bit and a magnitude. */
  signed(octet: number, length: number): number {
    const signBit = 2 ** (8 * length - 1);
    const raw = this.unsigned(octet, length);
    return raw >= signBit ? signBit - raw : raw;
  }

  float(octet: number): number {
    return new Float32Array(Uint32Array.of(this.unsigned(octet, 4)).buffer)[0]!;
  }

  from(octet: number): Buffer {
    return this.bytes.subarray(octet - 1);
  }
}
