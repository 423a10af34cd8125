import { DatabaseLockedError } from '@/storage/storage';

// A reloading page can ask for the lock before its previous instance has released it.
const LOCK_TIMEOUT_MS = 1500;

const CONTENTION_ERROR_NAMES = ['AbortError', 'TimeoutError'];

/**
 * Holds the lock `name` for the life of the page, since two tabs would overwrite each other's
 * database. The returned signal aborts when another tab takes the lock over.
 */
export function acquireTabLock(name: string, shouldTakeOver: boolean): Promise<AbortSignal> {
  const controller = new AbortController();
  const requestLock = (options: LockOptions): Promise<AbortSignal> =>
    new Promise((resolve, reject) => {
      navigator.locks
        .request(name, options, async (lock) => {
          if (!lock) return resolve(requestLock({ signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }));
          resolve(controller.signal);
          await new Promise(() => {});
        })
        .catch((cause: DOMException) => {
          // A browser that blocks site data rejects with SecurityError, with no other tab involved.
          if (!CONTENTION_ERROR_NAMES.includes(cause.name)) return reject(cause);
          const error = new DatabaseLockedError(`Lock "${name}" is held by another tab`);
          controller.abort(error);
          reject(error);
        });
    });
  // The timeout starts only once the lock is known to be held, so a slow start cannot trip it.
  return requestLock(shouldTakeOver ? { steal: true } : { ifAvailable: true });
}
