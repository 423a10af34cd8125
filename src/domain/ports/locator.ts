import type { Coordinates } from '@/domain/cities/nearest-city';

/** Excludes the time that the reader spends on the permission prompt. */
export const LOCATOR_TIMEOUT_MS = 15_000;

export const LOCATOR_FAILURES = ['denied', 'unavailable'] as const;

export type LocatorFailure = (typeof LOCATOR_FAILURES)[number];

export type LocatorResult =
  | { readonly status: 'located'; readonly coordinates: Coordinates }
  | { readonly status: LocatorFailure };

export interface Locator {
  /** Asks for permission if needed, then reads the coarse position once. Never rejects. */
  requestPosition(): Promise<LocatorResult>;
}
