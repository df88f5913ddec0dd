// Keeps one whole build of the app, so that it opens with no server. Only that build's own files are ever
// stored or answered: the API and the server's pages pass by untouched.

declare const self: ServiceWorkerGlobalScope;
/** Filled in by scripts/build/offline.ts. The same version is written into the build's page. */
declare const BUILD: { version: string; files: string[] };

const CACHE_PREFIX = 'app-';
const CACHE = CACHE_PREFIX + BUILD.version;
const PAGE = '/';
const PATIENCE_MS = 1500;

/** The page last opened belongs to a newer build, whose files must not be mixed with these. */
let superseded = false;

async function storeBuild(): Promise<void> {
  const cache = await caches.open(CACHE);
  await cache.addAll([PAGE, ...BUILD.files].map((path) => new Request(path, { cache: 'no-cache' })));
  await self.skipWaiting();
}

async function dropOtherBuilds(): Promise<void> {
  const others = (await caches.keys()).filter((name) => name.startsWith(CACHE_PREFIX) && name !== CACHE);
  await Promise.all(others.map((name) => caches.delete(name)));
  await self.clients.claim();
}

async function stored(path: string): Promise<Response> {
  return (await caches.match(path, { cacheName: CACHE, ignoreVary: true })) ?? fetch(path);
}

/** The server's page comes first, so that an update shows at the very next launch. */
async function openPage(): Promise<Response> {
  const fresh = await fetch(PAGE, { signal: AbortSignal.timeout(PATIENCE_MS) }).catch(() => null);
  const text = fresh?.ok ? await fresh.text().catch(() => null) : null;
  superseded = text !== null && !text.includes(BUILD.version);
  return superseded ? new Response(text, fresh!) : stored(PAGE);
}

self.addEventListener('install', (event) => event.waitUntil(storeBuild()));
self.addEventListener('activate', (event) => event.waitUntil(dropOtherBuilds()));
self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin !== self.location.origin || event.request.method !== 'GET') return;
  if (pathname === PAGE) event.respondWith(openPage());
  else if (!superseded && BUILD.files.includes(pathname)) event.respondWith(stored(pathname));
});

export {};
