import { expect, test } from 'vitest';
import { Q4_0, Q8_0 } from './quantise.ts';

const weights = Float32Array.from({ length: 3200 }, (_, i) => Math.sin(i * i) * Math.cos(i / 3) * 0.05);

/** Reads blocks as ggml does: a half-precision scale, then 32 levels. */
function decode(
  bytes: Uint8Array,
  blockBytes: number,
  level: (view: DataView, at: number, i: number) => number,
) {
  const view = new DataView(bytes.buffer);
  return Array.from({ length: (bytes.length / blockBytes) * 32 }, (_, i) => {
    const at = Math.floor(i / 32) * blockBytes;
    return view.getFloat16(at, true) * level(view, at + 2, i % 32);
  });
}
const decodeQ4 = (bytes: Uint8Array) =>
  decode(
    bytes,
    18,
    (view, at, i) => (i < 16 ? view.getUint8(at + i) & 15 : view.getUint8(at + i - 16) >> 4) - 8,
  );
const decodeQ8 = (bytes: Uint8Array) => decode(bytes, 34, (view, at, i) => view.getInt8(at + i));
const relativeError = (decoded: number[]) =>
  Math.hypot(...decoded.map((value, i) => value - weights[i]!)) / Math.hypot(...weights);

test('weights come back within the precision of their format', () => {
  expect(relativeError(decodeQ4(Q4_0.encode(weights)))).toBeLessThan(0.08);
  expect(relativeError(decodeQ8(Q8_0.encode(weights)))).toBeLessThan(0.005);
});

test('a block of zeros stays zeros', () => {
  const zeros = new Float32Array(32);
  expect([...decodeQ4(Q4_0.encode(zeros)), ...decodeQ8(Q8_0.encode(zeros))].map(Math.abs)).toEqual(
    Array(64).fill(0),
  );
});
