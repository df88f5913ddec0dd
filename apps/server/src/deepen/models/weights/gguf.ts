import type { Format } from './quantise.ts';

export type GgufValue = string | boolean | { u32: number } | { f32: number } | string[] | Int32Array;

export interface GgufTensor {
  name: string;
  /** Slowest-changing dimension first, as in safetensors. */
  shape: number[];
  format: Format;
}

const ALIGNMENT = 32;
const TYPE = { u32: 4, i32: 5, f32: 6, bool: 7, string: 8, array: 9 };

/** Everything in a GGUF version 3 file before its tensors, which follow in order, each followed by its `padding`. */
export function ggufHeader(metadata: Record<string, GgufValue>, tensors: GgufTensor[]): Buffer {
  const entries = Object.entries(metadata);
  const parts = [Buffer.from('GGUF'), u32(3), u64(tensors.length), u64(entries.length)];
  for (const [key, value] of entries) parts.push(text(key), Buffer.concat(typed(value)));
  let offset = 0;
  for (const { name, shape, format } of tensors) {
    parts.push(text(name), u32(shape.length), ...shape.toReversed().map(u64), u32(format.id), u64(offset));
    const bytes = format.bytesFor(shape.reduce((a, b) => a * b));
    offset += bytes + padding(bytes).length;
  }
  const header = Buffer.concat(parts);
  return Buffer.concat([header, padding(header.length)]);
}

export function padding(afterBytes: number): Buffer {
  return Buffer.alloc((ALIGNMENT - (afterBytes % ALIGNMENT)) % ALIGNMENT);
}

function typed(value: GgufValue): Buffer[] {
  if (typeof value === 'string') return [u32(TYPE.string), text(value)];
  if (typeof value === 'boolean') return [u32(TYPE.bool), Buffer.of(Number(value))];
  if (Array.isArray(value)) return [u32(TYPE.array), u32(TYPE.string), u64(value.length), ...value.map(text)];
  if (value instanceof Int32Array) return [u32(TYPE.array), u32(TYPE.i32), u64(value.length), bytesOf(value)];
  return 'u32' in value
    ? [u32(TYPE.u32), u32(value.u32)]
    : [u32(TYPE.f32), bytesOf(Float32Array.of(value.f32))];
}

function text(value: string): Buffer {
  const bytes = Buffer.from(value);
  return Buffer.concat([u64(bytes.length), bytes]);
}

function u32(value: number): Buffer {
  return bytesOf(Uint32Array.of(value));
}

function u64(value: number): Buffer {
  return bytesOf(BigUint64Array.of(BigInt(value)));
}

function bytesOf(numbers: ArrayBufferView): Buffer {
  return Buffer.from(numbers.buffer);
}
