/** An installed app already holds all of its files, and the system does not evict its database. */
export function enableOfflineUse(): void {}
