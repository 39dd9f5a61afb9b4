import type { PlanarPoint } from '../projection';
import type { EncodedPoints } from './datasetFormat';
import { createCorruptDatasetError } from './streetDatasetError';

/** The length of the equator. */
const MAX_COORDINATE_METERS = 40_075_000;

export interface PointColumns {
  xs: Int32Array;
  ys: Int32Array;
}

interface ColumnConstraints {
  /** The column's path in the file, for error messages. */
  name: string;
  length?: number;
  min?: number;
  max: number;
}

export function getPoint(points: PointColumns, index: number): PlanarPoint {
  return { x: points.xs[index]!, y: points.ys[index]! };
}

export function assertLength(name: string, length: number, expectedLength = length): void {
  if (length !== expectedLength) {
    throw createCorruptDatasetError(`${name} must have ${expectedLength} values, has ${length}`);
  }
}

function createValueError({ name, min = 0, max }: ColumnConstraints, index: number): Error {
  return createCorruptDatasetError(`${name}[${index}] must be an integer from ${min} to ${max}`);
}

export function decodeIntegers(values: number[], constraints: ColumnConstraints): Int32Array {
  const { name, length, min = 0, max } = constraints;
  assertLength(name, values.length, length);
  for (let index = 0; index < values.length; index++) {
    const value = values[index];
    if (typeof value !== 'number' || value % 1 !== 0 || value < min || value > max) {
      throw createValueError(constraints, index);
    }
  }
  return new Int32Array(values);
}

/** Each of `deltas` is the difference from the previous value; `constraints` apply to the sums. */
export function decodeDeltas(deltas: number[], constraints: ColumnConstraints): Int32Array {
  const { name, length, min = 0, max } = constraints;
  assertLength(name, deltas.length, length);
  const values = new Int32Array(deltas.length);
  let value = 0;
  for (let index = 0; index < deltas.length; index++) {
    const delta = deltas[index];
    if (typeof delta !== 'number' || delta % 1 !== 0) throw createValueError(constraints, index);
    value += delta;
    if (value < min || value > max) throw createValueError(constraints, index);
    values[index] = value;
  }
  return values;
}

/** Turns row sizes into offsets: row `i` spans `offsets[i]` up to `offsets[i + 1]`. */
export function decodeOffsets(
  counts: number[],
  { name, length, total }: { name: string; length?: number; total: number },
): Int32Array {
  const validCounts = decodeIntegers(counts, { name, length, max: total });
  const offsets = new Int32Array(counts.length + 1);
  let sum = 0;
  for (let index = 0; index < counts.length; index++) {
    sum += validCounts[index]!;
    offsets[index + 1] = sum;
  }
  if (sum !== total) throw createCorruptDatasetError(`${name} must sum to ${total}, not ${sum}`);
  return offsets;
}

export function decodePoints(
  { xs, ys }: EncodedPoints,
  { name, length = xs.length }: { name: string; length?: number },
): PointColumns {
  const constraints = { length, min: -MAX_COORDINATE_METERS, max: MAX_COORDINATE_METERS };
  return {
    xs: decodeDeltas(xs, { name: `${name}.xs`, ...constraints }),
    ys: decodeDeltas(ys, { name: `${name}.ys`, ...constraints }),
  };
}
