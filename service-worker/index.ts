// A new version takes over at once, but never reloads a page. An open page keeps running its own
// version, whose files stay cached, and the next reload or launch gets the new one.
import { PrecacheController, type PrecacheEntry, PrecacheRoute } from 'workbox-precaching';
import { RangeRequestsPlugin } from 'workbox-range-requests';
import { NavigationRoute, registerRoute } from 'workbox-routing';

import { openNotification } from './open-notification';

declare const self: ServiceWorkerGlobalScope;
/** Defined by scripts/build-service-worker.ts. */
declare const PRECACHE_ENTRIES: PrecacheEntry[];

// Safari requests the tap sound in byte ranges.
const precache = new PrecacheController({ plugins: [new RangeRequestsPlugin()] });
precache.addToCacheList(PRECACHE_ENTRIES);

/** Deletes the files of other versions, unless a page or a newer worker may need them. */
async function deleteUnusedFiles(navigation: FetchEvent): Promise<void> {
  const pages = await self.clients.matchAll({ includeUncontrolled: true });
  const isOnlyPage = pages.every(({ id }) => id === navigation.resultingClientId);
  const { installing, waiting } = self.registration;
  if (isOnlyPage && !installing && !waiting) await precache.activate(navigation);
}

self.addEventListener('install', (event) => {
  event.waitUntil(precache.install(event).then(() => self.skipWaiting()));
});
// Claiming lets the page of the first visit load its lazy chunks offline.
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('fetch', (event) => {
  if (event.request.mode === 'navigate') event.waitUntil(deleteUnusedFiles(event));
});
self.addEventListener('notificationclick', (event) => {
  event.waitUntil(openNotification(event.notification));
});

registerRoute(new PrecacheRoute(precache));
registerRoute(new NavigationRoute(precache.createHandlerBoundToURL('/index.html')));
// Serves the files of an earlier version.
registerRoute(
  ({ sameOrigin }) => sameOrigin,
  async ({ request }) => (await caches.match(request)) ?? fetch(request),
);
