/** Caches every file of the app, and asks the browser not to evict them or the database. */
export function enableOfflineUse(): void {
  // Some private windows and embedded browsers lack these APIs.
  navigator.serviceWorker?.register('/service-worker.js').catch(console.error);
  navigator.storage?.persist?.().catch(console.error);
}
