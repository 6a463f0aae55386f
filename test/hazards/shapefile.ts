import { zipSync } from 'fflate';

const FIELD_BYTES = 16;

function shapes(points) {
  const file = Buffer.alloc(100 + points.length * 28);
  file.writeInt32BE(9994, 0);
  file.writeInt32BE(file.length / 2, 24);
  file.writeInt32LE(1, 32);
  points.forEach(({ geometry: { coordinates } }, index) => {
    const record = file.subarray(100 + index * 28);
    record.writeInt32BE(index + 1, 0);
    record.writeInt32BE(10, 4);
    record.writeInt32LE(1, 8);
    coordinates.forEach((degrees, axis) => record.writeDoubleLE(degrees, 12 + axis * 8));
  });
  return file;
}

function attributes(rows) {
  const fields = Object.entries(rows[0]);
  const header = Buffer.alloc(33 + fields.length * 32);
  header.writeUInt32LE(rows.length, 4);
  header.writeUInt16LE(header.length, 8);
  header.writeUInt16LE(1 + fields.length * FIELD_BYTES, 10);
  fields.forEach(([name, value], index) => {
    const field = header.subarray(32 + index * 32);
    field.write(name.toUpperCase());
    field.write(typeof value === 'number' ? 'N' : 'C', 11);
    field[16] = FIELD_BYTES;
  });
  header[header.length - 1] = 0x0d;
  const text = rows.flatMap((row) => [
    ' ',
    ...fields.map(([name]) => String(row[name]).padEnd(FIELD_BYTES).slice(0, FIELD_BYTES)),
  ]);
  return Buffer.concat([header, Buffer.from(text.join(''))]);
}

/** GeoJSON points as a zipped shapefile. */
export const zipPoints = (name: string, points) =>
  zipSync({
    [`${name}.shp`]: shapes(points),
    [`${name}.dbf`]: attributes(points.map(({ properties }) => properties)),
  });
