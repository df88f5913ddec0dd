import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, globSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import pg from 'pg';
import { vi } from 'vitest';

/** The folder of PostgreSQL's programs: POSTGRES_BIN, then PATH, then where Debian puts them. */
export const POSTGRES_BIN =
  process.env.POSTGRES_BIN ||
  [...(process.env.PATH ?? '').split(delimiter), ...globSync('/usr/lib/postgresql/*/bin')].find((folder) =>
    existsSync(join(folder, 'initdb')),
  );

/** A throwaway PostgreSQL on a free loopback port. */
export async function startPostgres(bin: string) {
  const folder = mkdtempSync(join(tmpdir(), 'journal-postgres-'));
  // PostgreSQL refuses to run as root.
  const nobody = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  const user = process.getuid?.() === 0 ? { uid: nobody('-u'), gid: nobody('-g') } : undefined;
  if (user) chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder };
  const setUp = ['-D', folder, '-U', 'journal', '--auth=trust', '--no-sync', '--no-locale', '-E', 'UTF8'];
  execFileSync(join(bin, 'initdb'), setUp, options);

  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  const server = spawn(
    join(bin, 'postgres'),
    ['-D', folder, '-h', '127.0.0.1', '-p', String(port), '-k', ''],
    {
      ...options,
      stdio: 'ignore',
    },
  );

  const urlOf = (database: string) => `postgres://journal@127.0.0.1:${port}/${database}`;
  async function query(sql: string) {
    const client = new pg.Client(urlOf('postgres'));
    await client.connect();
    await client.query(sql).finally(() => client.end());
  }
  await vi.waitFor(() => query('select 1'), 30_000);

  let databases = 0;
  return {
    query,
    async createDatabase(): Promise<string> {
      const name = `journal_${++databases}`;
      await query(`create database ${name}`);
      return urlOf(name);
    },
    async stop() {
      server.kill('SIGQUIT');
      await once(server, 'close');
      rmSync(folder, { recursive: true });
    },
  };
}
