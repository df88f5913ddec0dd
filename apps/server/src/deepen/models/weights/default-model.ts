import { createHash } from 'node:crypto';
import { constants, createReadStream, existsSync } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { ModelUnavailable } from '../question-model.ts';
import { convertToGguf } from './convert.ts';

export interface Checkpoint {
  repository: string;
  revision: string;
  files: readonly { name: string; bytes: number; sha256: string }[];
}

/** Apache-2.0. The makers' own weights, which are converted here and not fetched as somebody's GGUF. */
export const DEFAULT_CHECKPOINT: Checkpoint = {
  repository: 'HuggingFaceTB/SmolLM2-1.7B-Instruct',
  revision: '31b70e2e869a7173562077fd711b654946d38674',
  files: [
    {
      name: 'config.json',
      bytes: 908,
      sha256: '994f50b16abb4ae00880baefe03c10260b5bd608d2bf586f7056ca05a534feea',
    },
    {
      name: 'tokenizer.json',
      bytes: 2_104_556,
      sha256: '9ca9acddb6525a194ec8ac7a87f24fbba7232a9a15ffa1af0c1224fcd888e47c',
    },
    {
      name: 'tokenizer_config.json',
      bytes: 3764,
      sha256: '4ec77d44f62efeb38d7e044a1db318f6a939438425312dfa333b8382dbad98df',
    },
    {
      name: 'model.safetensors',
      bytes: 3_422_777_952,
      sha256: 'f55217be716b6a997b97b9d8d7eb6fad02e00858f5010ec24f64603c3a98a0e8',
    },
  ],
};

interface FetchOptions {
  cacheDir: string;
  hub: string;
  say(line: string): void;
  signal: AbortSignal;
}

/** The path of the checkpoint's GGUF file in the cache, downloading, checking and converting it the first time. */
export async function fetchModel(
  checkpoint: Checkpoint,
  { cacheDir, hub, say, signal }: FetchOptions,
): Promise<string> {
  const { repository, revision, files } = checkpoint;
  const name = `${repository.split('/')[1]}-${revision.slice(0, 8)}-q4_0`;
  const target = join(cacheDir, `${name}.gguf`);
  if (existsSync(target)) return target;

  const total = files.reduce((sum, file) => sum + file.bytes, 0);
  say(
    `Downloading ${repository} once (${(total / 1e9).toFixed(1)} GB, under a third of it kept) into ${cacheDir}`,
  );
  const staging = join(cacheDir, `${name}.partial`);
  await mkdir(staging, { recursive: true });

  const showDownload = progressBar('Downloading', say);
  let before = 0;
  for (const file of files) {
    const path = join(staging, file.name);
    const url = `${hub.replace(/\/$/, '')}/${repository}/resolve/${revision}/${file.name}`;
    await download(url, path, file.bytes, signal, (bytes) => showDownload((before + bytes) / total));
    before += file.bytes;
    if ((await sha256(path, signal)) !== file.sha256) {
      await rm(path);
      throw new ModelUnavailable(`${file.name} did not match its pinned SHA-256 and was discarded`);
    }
  }

  // The file takes its final name only when whole, so one that has the name can be trusted.
  const converted = join(staging, `${process.pid}.gguf`);
  await convertToGguf(staging, converted, { signal, onProgress: progressBar('Converting ', say) });
  await rename(converted, target);
  await rm(staging, { recursive: true, force: true });
  return target;
}

/** Carries on from whatever an earlier, interrupted start left in the file. */
async function download(
  url: string,
  path: string,
  bytes: number,
  signal: AbortSignal,
  onProgress: (bytes: number) => void,
): Promise<void> {
  await using file = await open(path, constants.O_CREAT | constants.O_WRONLY);
  const { size } = await file.stat();
  if (size >= bytes) return;
  const response = await fetch(url, { signal, headers: size > 0 ? { range: `bytes=${size}-` } : {} });
  if (!response.ok || !response.body)
    throw new ModelUnavailable(`${new URL(url).host} answered ${response.status}`);
  let position = response.status === 206 ? size : 0;
  for await (const chunk of response.body) {
    position += (await file.write(chunk, 0, chunk.length, position)).bytesWritten;
    if (position > bytes) return;
    onProgress(position);
  }
}

async function sha256(path: string, signal: AbortSignal): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash, { signal });
  return hash.digest('hex');
}

/** One line for each tenth, which reads as well in a log file as in a terminal. */
function progressBar(label: string, say: (line: string) => void): (fraction: number) => void {
  let shown = 0;
  return (fraction) => {
    const tenths = Math.floor(fraction * 10);
    if (tenths <= shown) return;
    shown = tenths;
    say(`${label} [${'##'.repeat(tenths).padEnd(20, '.')}] ${tenths * 10}%`);
  };
}
