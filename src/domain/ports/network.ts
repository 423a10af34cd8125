import type { Observable } from '@/domain/observable';

export type NetworkStatus = 'unknown' | 'online' | 'offline';

export interface Network {
  /** `unknown` until shortly after the first subscription. */
  readonly status: Observable<NetworkStatus>;
}
