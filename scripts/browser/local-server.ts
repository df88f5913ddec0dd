import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { SERVER_MAIN } from '../paths.ts';

export interface LocalServer {
  url: string;
  /** Everything the server has printed. */
  output(): string;
  stop(): Promise<void>;
  /** Starts it again at the same address with the same data, unless it is running. */
  start(): Promise<void>;
  /** Stops it and removes its data. */
  dispose(): Promise<void>;
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Resolves true once the server at `url` is healthy, or false once `running` says that it never will be. */
export async function becomesHealthy(url: string, running: () => boolean): Promise<boolean> {
  while (running()) {
    const reply = await fetch(`${url}/health`).catch(() => null);
    if (reply?.ok) return true;
    await setTimeout(50);
  }
  return false;
}

/** The real server in its own process, on a free loopback port, with the stand-in model and empty data. */
export async function startLocalServer(settings: Record<string, string>): Promise<LocalServer> {
  const port = await freePort();
  const dataDir = await mkdtemp(join(tmpdir(), 'journal-server-'));
  const url = `http://127.0.0.1:${port}`;
  // The developer's own settings (a database, a mail server, a model key) are not inherited.
  const env = {
    HOST: '127.0.0.1',
    PORT: String(port),
    DATA_DIR: dataDir,
    TRY_OUT: '1',
    MODEL: 'stand-in',
    DAILY_CEILING: '1000000',
    ...settings,
  };
  let output = '';
  let running: { kill(): void; closed: Promise<unknown> } | null = null;

  async function start(): Promise<void> {
    if (running) return;
    const child = spawn(process.execPath, [SERVER_MAIN], { env, stdio: ['ignore', 'pipe', 'pipe'] });
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
    running = { kill: () => child.kill(), closed: once(child, 'close').then(() => (running = null)) };
    if (!(await becomesHealthy(url, () => running !== null))) {
      throw new Error(`The server did not start.\n${output}`);
    }
  }

  async function stop(): Promise<void> {
    running?.kill();
    await running?.closed;
  }

  await start();
  return {
    url,
    output: () => output,
    start,
    stop,
    async dispose() {
      await stop();
      await rm(dataDir, { recursive: true });
    },
  };
}
