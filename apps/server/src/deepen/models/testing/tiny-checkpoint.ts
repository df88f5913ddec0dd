import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { convertToGguf } from '../weights/convert.ts';
import type { Checkpoint } from '../weights/default-model.ts';
import { scratchFolder } from './asker.ts';

const WIDTH = 64;
const SPECIAL = ['<|endoftext|>', '<|im_start|>', '<|im_end|>'];
const CHAT_TEMPLATE =
  "{% for message in messages %}{{ '<|im_start|>' + message['role'] + '\n' + message['content'] + '<|im_end|>\n' }}" +
  "{% endfor %}{% if add_generation_prompt %}{{ '<|im_start|>assistant\n' }}{% endif %}";

/** One token for each byte, in GPT-2's spelling, and one merge, since llama.cpp insists on having some. */
function tokens(): string[] {
  let unprintable = 256;
  const bytes = Array.from({ length: 256 }, (_, byte) => {
    const printable = (byte > 32 && byte < 127) || (byte > 160 && byte !== 173);
    return String.fromCodePoint(printable ? byte : unprintable++);
  });
  return [...SPECIAL, ...bytes, 'Ġt'];
}

function safetensors(vocabulary: number): Buffer {
  const square = ['q', 'k', 'v', 'o'].map((part) => `self_attn.${part}_proj`);
  square.push('mlp.gate_proj', 'mlp.up_proj', 'mlp.down_proj');
  const shapes: [string, number[]][] = [
    ['embed_tokens', [vocabulary, WIDTH]],
    ['norm', [WIDTH]],
    ['layers.0.input_layernorm', [WIDTH]],
    ['layers.0.post_attention_layernorm', [WIDTH]],
    ...square.map((name): [string, number[]] => [`layers.0.${name}`, [WIDTH, WIDTH]]),
  ];
  let end = 0;
  const index = shapes.map(([name, shape]) => {
    const data_offsets = [end, (end += 2 * shape.reduce((a, b) => a * b))];
    return [`model.${name}.weight`, { dtype: 'BF16', shape, data_offsets }];
  });
  const floats = Float32Array.from({ length: end / 2 }, (_, i) => Math.sin(i * i) / 4);
  const weights = Uint16Array.from(new Uint32Array(floats.buffer), (bits) => bits >>> 16);
  const header = Buffer.from(JSON.stringify(Object.fromEntries(index)));
  return Buffer.concat([
    Buffer.from(BigUint64Array.of(BigInt(header.length)).buffer),
    header,
    Buffer.from(weights.buffer),
  ]);
}

/** A one-layer model with meaningless weights, in the files that the default model is published as. */
export function tinyCheckpoint(): { checkpoint: Checkpoint; contents: Map<string, Buffer> } {
  const vocab = tokens();
  const json = (value: unknown) => Buffer.from(JSON.stringify(value));
  const contents = new Map([
    [
      'config.json',
      json({
        hidden_size: WIDTH,
        intermediate_size: WIDTH,
        max_position_embeddings: 8192,
        num_attention_heads: 1,
        num_key_value_heads: 1,
        num_hidden_layers: 1,
        rms_norm_eps: 1e-5,
        rope_theta: 10_000,
        bos_token_id: 1,
        eos_token_id: 2,
      }),
    ],
    [
      'tokenizer.json',
      json({
        added_tokens: SPECIAL.map((_, id) => ({ id })),
        model: { vocab: Object.fromEntries(vocab.map((token, id) => [token, id])), merges: ['Ġ t'] },
      }),
    ],
    ['tokenizer_config.json', json({ chat_template: CHAT_TEMPLATE })],
    ['model.safetensors', safetensors(vocab.length)],
  ]);
  const files = [...contents].map(([name, bytes]) => ({
    name,
    bytes: bytes.length,
    sha256: createHash('sha256').update(bytes).digest('hex'),
  }));
  return { checkpoint: { repository: 'test/tiny', revision: 'a'.repeat(40), files }, contents };
}

export async function tinyGguf(): Promise<string> {
  const folder = scratchFolder();
  for (const [name, bytes] of tinyCheckpoint().contents) writeFileSync(join(folder, name), bytes);
  const file = join(folder, 'tiny.gguf');
  await convertToGguf(folder, file, { signal: new AbortController().signal, onProgress: () => {} });
  return file;
}
