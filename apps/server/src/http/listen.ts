import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';
import { CannotStart, describeFailure } from '../failure.ts';

/** Long enough for a question that is being written to arrive. */
const DRAIN_MS = 15_000;

/** What every reply carries unless its route says otherwise. */
const HEADERS = new Map([
  ['Cache-Control', 'no-store'],
  ['X-Content-Type-Options', 'nosniff'],
  ['Referrer-Policy', 'no-referrer'],
]);

export interface Listener {
  url: string;
  /** Until this is called, every request gets 503. */
  serve(app: Hono): void;
  /** Stops taking connections and lets the requests in flight finish. */
  close(): Promise<void>;
}

export async function listen(host: string, port: number): Promise<Listener> {
  let handle: RequestListener = (_, response) => response.writeHead(503).end();
  const server = createServer(
    // Keep-alive outlasts the usual 60 s of load balancers, so that they close an idle connection first.
    {
      headersTimeout: 10_000,
      requestTimeout: 30_000,
      connectionsCheckingInterval: 5_000,
      keepAliveTimeout: 65_000,
    },
    (request, response) => handle(request, response.setHeaders(HEADERS)),
  );
  try {
    // The default address is shown by name, because a browser makes no passkey for a numeric one.
    await once(server.listen(port, host === 'localhost' ? '127.0.0.1' : host), 'listening');
  } catch (error) {
    throw new CannotStart(
      (error as NodeJS.ErrnoException).code === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop what is using it, or set PORT to another.`
        : `Cannot listen on HOST ${host} and PORT ${port} (${describeFailure(error)}).`,
    );
  }

  return {
    url: `http://${host.includes(':') ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`,
    serve(app) {
      handle = getRequestListener(app.fetch);
    },
    async close() {
      const closing = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
      await once(server.close(), 'close');
      clearInterval(closing);
      clearTimeout(deadline);
    },
  };
}
