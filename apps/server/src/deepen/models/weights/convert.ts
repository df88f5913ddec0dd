import { createWriteStream } from 'node:fs';
import { open, readFile, type FileHandle } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { ggufHeader, padding, type GgufTensor, type GgufValue } from './gguf.ts';
import { F32, Q4_0, Q8_0 } from './quantise.ts';

// These files are checked against pinned hashes before they get here, so their shapes are known.
interface Config {
  hidden_size: number;
  intermediate_size: number;
  max_position_embeddings: number;
  num_attention_heads: number;
  num_hidden_layers: number;
  num_key_value_heads: number;
  rms_norm_eps: number;
  rope_theta: number;
  bos_token_id: number;
  eos_token_id: number;
}
interface Tokenizer {
  added_tokens: { id: number }[];
  model: { vocab: Record<string, number>; merges: string[] };
}
type SafetensorsIndex = Record<string, { shape: number[]; data_offsets: [number, number] }>;

interface Tensor extends GgufTensor {
  /** Where its bfloat16 weights start in the safetensors file. */
  position: number;
}

const LAYER_TENSORS = {
  attn_norm: 'input_layernorm',
  attn_q: 'self_attn.q_proj',
  attn_k: 'self_attn.k_proj',
  attn_v: 'self_attn.v_proj',
  attn_output: 'self_attn.o_proj',
  ffn_norm: 'post_attention_layernorm',
  ffn_gate: 'mlp.gate_proj',
  ffn_up: 'mlp.up_proj',
  ffn_down: 'mlp.down_proj',
};
const TOKEN_TYPE = { normal: 1, control: 3 };
const MOSTLY_Q4_0 = 2;

/**
 * Turns a SmolLM2 checkpoint, as its makers publish it, into a 4-bit GGUF file. It reads one attention
 * head's worth of rows at a time, so memory stays small and the server keeps answering meanwhile.
 */
export async function convertToGguf(
  folder: string,
  target: string,
  { signal, onProgress }: { signal: AbortSignal; onProgress(fraction: number): void },
): Promise<void> {
  const readJson = async <T>(name: string): Promise<T> =>
    JSON.parse(await readFile(join(folder, name), 'utf8'));
  const config = await readJson<Config>('config.json');
  const tokenizer = await readJson<Tokenizer>('tokenizer.json');
  const { chat_template } = await readJson<{ chat_template: string }>('tokenizer_config.json');
  await using source = await open(join(folder, 'model.safetensors'));
  const tensors = await listTensors(source, config);

  async function* contents(): AsyncGenerator<Uint8Array> {
    yield ggufHeader(metadata(config, tokenizer, chat_template), tensors);
    for (const [index, tensor] of tensors.entries()) {
      yield* encodeTensor(source, tensor, config.hidden_size / config.num_attention_heads);
      onProgress((index + 1) / tensors.length);
    }
  }
  await pipeline(contents, createWriteStream(target, { flush: true }), { signal });
}

async function listTensors(source: FileHandle, config: Config): Promise<Tensor[]> {
  const indexBytes = Number((await readAt(source, 0, 8)).readBigUInt64LE());
  const index: SafetensorsIndex = JSON.parse((await readAt(source, 8, indexBytes)).toString());
  const tensor = (name: string, theirs: string): Tensor => {
    const { shape, data_offsets } = index[`model.${theirs}.weight`]!;
    // The embedding doubles as the output layer, where rounding errors pick the wrong word.
    const format = shape.length === 1 ? F32 : name === 'token_embd' ? Q8_0 : Q4_0;
    return { name: `${name}.weight`, shape, format, position: 8 + indexBytes + data_offsets[0] };
  };
  const layers = Array.from({ length: config.num_hidden_layers }, (_, layer) =>
    Object.entries(LAYER_TENSORS).map(([ours, theirs]) =>
      tensor(`blk.${layer}.${ours}`, `layers.${layer}.${theirs}`),
    ),
  );
  return [tensor('token_embd', 'embed_tokens'), ...layers.flat(), tensor('output_norm', 'norm')];
}

async function* encodeTensor(
  source: FileHandle,
  tensor: Tensor,
  headRows: number,
): AsyncGenerator<Uint8Array> {
  const width = tensor.shape.at(-1)!;
  const rows = tensor.shape.length === 1 ? 1 : tensor.shape[0]!;
  // llama.cpp rotates neighbouring rows of a head together; the checkpoint pairs its two halves.
  const rotary = /attn_[qk]\./.test(tensor.name);
  for (let first = 0; first < rows; first += headRows) {
    const count = Math.min(headRows, rows - first);
    const bytes = await readAt(source, tensor.position + first * width * 2, count * width * 2);
    const bfloats = new Uint16Array(bytes.buffer, bytes.byteOffset, count * width);
    const floats = new Uint32Array(count * width);
    for (let row = 0; row < count; row++) {
      const from = rotary ? (row >> 1) + (row & 1) * (headRows / 2) : row;
      for (let i = 0; i < width; i++) floats[row * width + i] = bfloats[from * width + i]! << 16;
    }
    yield tensor.format.encode(new Float32Array(floats.buffer));
  }
  yield padding(tensor.format.bytesFor(rows * width));
}

async function readAt(file: FileHandle, position: number, length: number): Promise<Buffer> {
  return (await file.read(Buffer.alloc(length), 0, length, position)).buffer;
}

function metadata(config: Config, tokenizer: Tokenizer, chatTemplate: string): Record<string, GgufValue> {
  const tokens: string[] = [];
  for (const [token, id] of Object.entries(tokenizer.model.vocab)) tokens[id] = token;
  const types = new Int32Array(tokens.length).fill(TOKEN_TYPE.normal);
  for (const { id } of tokenizer.added_tokens) types[id] = TOKEN_TYPE.control;
  return {
    'general.architecture': 'llama',
    'general.file_type': { u32: MOSTLY_Q4_0 },
    'llama.block_count': { u32: config.num_hidden_layers },
    'llama.context_length': { u32: config.max_position_embeddings },
    'llama.embedding_length': { u32: config.hidden_size },
    'llama.feed_forward_length': { u32: config.intermediate_size },
    'llama.attention.head_count': { u32: config.num_attention_heads },
    'llama.attention.head_count_kv': { u32: config.num_key_value_heads },
    'llama.attention.layer_norm_rms_epsilon': { f32: config.rms_norm_eps },
    'llama.rope.freq_base': { f32: config.rope_theta },
    'tokenizer.ggml.model': 'gpt2',
    'tokenizer.ggml.pre': 'smollm',
    'tokenizer.ggml.tokens': tokens,
    'tokenizer.ggml.token_type': types,
    'tokenizer.ggml.merges': tokenizer.model.merges,
    'tokenizer.ggml.bos_token_id': { u32: config.bos_token_id },
    'tokenizer.ggml.eos_token_id': { u32: config.eos_token_id },
    'tokenizer.ggml.add_bos_token': false,
    'tokenizer.chat_template': chatTemplate,
  };
}
