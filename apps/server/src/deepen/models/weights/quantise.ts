/** ggml's tensor formats. The quantised ones store blocks of 32 weights behind one half-precision scale. */
export interface Format {
  id: number;
  bytesFor(weights: number): number;
  encode(weights: Float32Array): Uint8Array;
}

const BLOCK = 32;

export const F32: Format = {
  id: 0,
  bytesFor: (weights) => weights * 4,
  encode: (weights) => new Uint8Array(weights.buffer, weights.byteOffset, weights.byteLength),
};

export const Q8_0 = blockFormat(8, 34, (weights, start, out, at) => {
  const scale = Math.abs(peakOf(weights, start)) / 127;
  const inverse = scale && 1 / scale;
  out.setFloat16(at, scale, true);
  for (let i = 0; i < BLOCK; i++) out.setInt8(at + 2 + i, Math.round(weights[start + i]! * inverse));
});

/** The level that a block's largest weight is sent to. llama.cpp's own converter only ever tries -8. */
const PEAK_LEVELS = [-8, -7.4, -8.6, -7];

export const Q4_0 = blockFormat(2, 18, (weights, start, out, at) => {
  const peak = peakOf(weights, start);
  let best = { fit: 0, inverse: 0, scale: 0 };
  for (const peakLevel of PEAK_LEVELS) {
    const inverse = peak && peakLevel / peak;
    let along = 0;
    let levels = 0;
    for (let i = start; i < start + BLOCK; i++) {
      const level = nibble(weights[i]! * inverse) - 8;
      along += weights[i]! * level;
      levels += level * level;
    }
    // With these levels, least squares gives the scale along / levels, and its error falls as `fit` rises.
    const fit = levels && (along * along) / levels;
    if (fit > best.fit) best = { fit, inverse, scale: along / levels };
  }
  out.setFloat16(at, best.scale, true);
  for (let i = 0; i < BLOCK / 2; i++) {
    const low = nibble(weights[start + i]! * best.inverse);
    const high = nibble(weights[start + i + BLOCK / 2]! * best.inverse);
    out.setUint8(at + 2 + i, low | (high << 4));
  }
});

function nibble(level: number): number {
  return Math.min(15, (level + 8.5) | 0);
}

/** The weight of a block that is furthest from zero, with its sign. */
function peakOf(weights: Float32Array, start: number): number {
  let peak = 0;
  for (let i = start; i < start + BLOCK; i++) if (Math.abs(weights[i]!) > Math.abs(peak)) peak = weights[i]!;
  return peak;
}

function blockFormat(
  id: number,
  blockBytes: number,
  encodeBlock: (weights: Float32Array, start: number, out: DataView, at: number) => void,
): Format {
  const bytesFor = (weights: number): number => (weights / BLOCK) * blockBytes;
  return {
    id,
    bytesFor,
    encode(weights) {
      const out = new DataView(new ArrayBuffer(bytesFor(weights.length)));
      for (let start = 0; start < weights.length; start += BLOCK)
        encodeBlock(weights, start, out, bytesFor(start));
      return new Uint8Array(out.buffer);
    },
  };
}
