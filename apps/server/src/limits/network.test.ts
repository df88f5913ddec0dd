import { expect, test } from 'vitest';
import { tally, times } from '../testing/client.ts';
import { advance, tryOutServer } from '../testing/world.ts';
import { clientNetwork } from './network.ts';

test.each([
  ['no proxy, so the header is not believed', '192.0.2.1', '198.51.100.9', 0, '192.0.2.1'],
  ['one proxy', '192.0.2.1', 'invented, 198.51.100.9', 1, '198.51.100.9'],
  ['two proxies', '192.0.2.1', 'invented, 198.51.100.9, 192.0.2.2', 2, '198.51.100.9'],
  ['a proxy that adds the port', '192.0.2.1', '198.51.100.9:50123', 1, '198.51.100.9'],
  ['a missing header', '192.0.2.1', undefined, 1, '192.0.2.1'],
  ['junk in the header', '192.0.2.1', 'junk', 1, '192.0.2.1'],
  ['IPv4 inside IPv6', '::ffff:192.0.2.1', undefined, 0, '192.0.2.1'],
])('%s', (_, peer, header, hops, expected) => {
  expect(clientNetwork(peer, header, hops)).toBe(expected);
});

test('every spelling of every address in an IPv6 /64 is one network', () => {
  const of = (address: string) => clientNetwork('192.0.2.1', address, 1);
  const same = ['2001:db8::1', '2001:0DB8:0:0:aaaa:bbbb:cccc:dddd', '[2001:db8::2]:443', '2001:db8::'];
  expect(new Set(same.map(of))).toEqual(new Set([of('2001:db8:0:0::9')]));
  expect(of('2001:db8:0:1::1')).not.toBe(of('2001:db8::1'));
  expect(of('2001:db8::1')).not.toBe('192.0.2.1');
});

test('minting is limited for each client behind a proxy, whatever it writes in the header itself', async () => {
  advance(0);
  const { post } = await tryOutServer({ LIMIT_TOKENS: '3', PROXY_HOPS: '1' });
  const mint = (forwarded: string) =>
    post('/auth/anonymous', undefined, { headers: { 'x-forwarded-for': forwarded } });
  expect(tally(await times(8, (n) => mint(`203.0.113.${n}, 198.51.100.9`)))).toEqual({ 200: 3, 429: 5 });
  expect((await mint('198.51.100.10')).status).toBe(200);
});
