import { availableParallelism, homedir } from 'node:os';
import { join } from 'node:path';
import type { Processor } from '@journal/core/api/deepen.ts';
import * as v from 'valibot';

const MODELS = ['local', 'anthropic', 'openai', 'openai-compatible', 'stand-in'] as const;
const REASONING = ['provider-default', 'none', 'minimal', 'low'] as const;

export interface LocalSettings {
  model: 'local';
  /** The operator's own GGUF file, used in place of the default download. */
  file: string | undefined;
  cacheDir: string;
  hub: string;
  threads: number;
  careLine: boolean;
}

export type HostedSettings = {
  name: string;
  reasoning: (typeof REASONING)[number];
  careLine: boolean;
} & (
  | { model: 'anthropic' | 'openai'; key: string; url: string | undefined }
  | { model: 'openai-compatible'; key: string | undefined; url: string }
);

export type ModelSettings = (LocalSettings | HostedSettings | { model: 'stand-in' }) & {
  tryOut: boolean;
  processor: Processor;
};

const OWN_SERVER: Processor = {
  name: "this app's own server",
  keeps: 'It reads your words only to write a question, stores none of them, and passes them to nobody else.',
};

const PROVIDERS = {
  anthropic: {
    name: 'Anthropic',
    keeps: 'Our server stores none of your words. Anthropic may keep them for a time, under its API terms.',
  },
  openai: {
    name: 'OpenAI',
    keeps: 'Our server stores none of your words. OpenAI may keep them for up to 30 days to check for abuse.',
  },
} satisfies Record<string, Processor>;

const NEEDED = 'must be set for this MODEL';
const Address = v.pipe(
  v.string(),
  v.check(
    (text) => /^https?:$/.test(URL.parse(text)?.protocol ?? ''),
    'must be an address that starts with http:// or https://',
  ),
);
const THREADS = 'must be a whole number from 1 to 256';
const MODEL_CARE = v.optional(v.picklist(['on', 'off'], 'must be on or off'), 'off');
const hosted = {
  MODEL_NAME: v.string(),
  MODEL_REASONING: v.optional(v.picklist(REASONING, `must be one of ${REASONING.join(', ')}`), 'none'),
  MODEL_CARE,
  MODEL_PROCESSOR: v.optional(v.pipe(v.string(), v.maxLength(200, 'must be at most 200 characters'))),
  MODEL_KEEPS: v.optional(v.string()),
};

// Every message is our own, because valibot's would quote the value, which may be a key.
const Environment = v.variant(
  'MODEL',
  [
    v.object({ MODEL: v.literal('stand-in') }),
    v.object({
      MODEL: v.literal('local'),
      MODEL_FILE: v.optional(v.string()),
      MODEL_CARE,
      MODEL_CACHE_DIR: v.optional(v.string()),
      HF_ENDPOINT: v.optional(Address, 'https://huggingface.co'),
      MODEL_THREADS: v.optional(
        v.pipe(v.string(), v.digits(THREADS), v.toNumber(), v.minValue(1, THREADS), v.maxValue(256, THREADS)),
      ),
    }),
    v.object(
      {
        MODEL: v.picklist(['anthropic', 'openai']),
        ...hosted,
        MODEL_API_KEY: v.string(),
        MODEL_URL: v.optional(Address),
      },
      NEEDED,
    ),
    v.object(
      {
        MODEL: v.literal('openai-compatible'),
        ...hosted,
        MODEL_API_KEY: v.optional(v.string()),
        MODEL_URL: Address,
      },
      NEEDED,
    ),
  ],
  `must be one of ${MODELS.join(', ')}`,
);

export function readModelSettings(
  env: Record<string, string | undefined>,
  tryOut: boolean,
): { settings: ModelSettings } | { problems: string[] } {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const parsed = v.safeParse(Environment, { MODEL: 'local', ...given });
  if (!parsed.success) {
    return {
      problems: [...new Set(parsed.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}.`))],
    };
  }
  const read = parsed.output;

  if (read.MODEL === 'stand-in') {
    if (!tryOut) return { problems: ['MODEL=stand-in is only for trying the app out, not for production.'] };
    return { settings: { model: 'stand-in', tryOut, processor: OWN_SERVER } };
  }
  if (read.MODEL === 'local') {
    const local: LocalSettings = {
      model: 'local',
      file: read.MODEL_FILE,
      cacheDir: read.MODEL_CACHE_DIR ?? join(userCacheDir(given), 'guided-reflection-journal'),
      hub: read.HF_ENDPOINT,
      threads: read.MODEL_THREADS ?? defaultThreads(),
      careLine: read.MODEL_CARE === 'on',
    };
    return { settings: { ...local, tryOut, processor: OWN_SERVER } };
  }

  // Words sent to another address reach someone else, so the provider's own name no longer stands.
  const known = read.MODEL === 'openai-compatible' || read.MODEL_URL ? undefined : PROVIDERS[read.MODEL];
  const name =
    read.MODEL_PROCESSOR ?? known?.name ?? `the model service at ${URL.parse(read.MODEL_URL ?? '')?.host}`;
  const keeps =
    read.MODEL_KEEPS ??
    known?.keeps ??
    'Our server stores none of your words. What that service keeps is set by its own terms.';
  const common = {
    name: read.MODEL_NAME,
    reasoning: read.MODEL_REASONING,
    careLine: read.MODEL_CARE === 'on',
    tryOut,
    processor: { name, keeps },
  };
  return {
    settings:
      read.MODEL === 'openai-compatible'
        ? { ...common, model: read.MODEL, key: read.MODEL_API_KEY, url: read.MODEL_URL }
        : { ...common, model: read.MODEL, key: read.MODEL_API_KEY, url: read.MODEL_URL },
  };
}

/** One thread more than there are free cores makes llama.cpp several times slower, so larger hosts keep half. */
function defaultThreads(): number {
  const cores = availableParallelism();
  return cores <= 2 ? cores : Math.min(8, Math.max(2, Math.floor(cores / 2)));
}

function userCacheDir(env: Record<string, string | undefined>): string {
  if (process.platform === 'darwin') return join(homedir(), 'Library', 'Caches');
  return env.XDG_CACHE_HOME ?? env.LOCALAPPDATA ?? join(homedir(), '.cache');
}
