import { isIPv4, isIPv6 } from 'node:net';

/**
 * The network that a request came from. Each proxy appends its own peer to X-Forwarded-For, so only the last
 * `proxyHops` entries can be believed; whatever stands before them was written by the client.
 */
export function clientNetwork(peer: string, forwardedFor: string | undefined, proxyHops: number): string {
  const chain = [...(forwardedFor?.split(',') ?? []), peer];
  return networkOf(chain.at(-1 - proxyHops)?.trim() ?? peer) ?? networkOf(peer) ?? 'unknown';
}

/** One subscriber holds a whole IPv6 /64, so it counts as one address. Some proxies append a port. */
function networkOf(entry: string): string | undefined {
  const v4 = entry.replace(/^::ffff:/i, '').replace(/:\d+$/, '');
  if (isIPv4(v4)) return v4;

  const v6 = /^\[(.*)\]/.exec(entry)?.[1] ?? entry;
  if (!isIPv6(v6)) return undefined;
  const [head = [], tail = []] = v6.split('::').map((half) => (half ? half.split(':') : []));
  const groups = [...head, ...Array<string>(8 - head.length - tail.length).fill('0'), ...tail];
  return groups
    .slice(0, 4)
    .map((group) => parseInt(group, 16))
    .join(':');
}
