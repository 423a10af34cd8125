import {
  combineObservables,
  combineUnsubscribes,
  createObservable,
  deriveObservable,
  type Observable,
  type Unsubscribe,
} from '@/domain/observable';
import type { AdSlot, Banner } from '@/domain/ports/ad-slot';
import type { Ports } from '@/domain/ports/ports';
import { entitlementTable } from '@/storage/reader-tables';
import type { Store } from '@/storage/store';
import { SINGLETON_KEY } from '@/storage/table';

export class AdService {
  /** Null while offline, once ads are removed, and when no ad could be loaded. */
  readonly banner: Observable<Banner | null>;
  private readonly areAdsAllowed: Observable<boolean>;
  private readonly loadedBanner = createObservable<Banner | null>(null);

  constructor(
    store: Store,
    private readonly adSlot: AdSlot,
    private readonly ports: Pick<Ports, 'device' | 'network'>,
  ) {
    this.areAdsAllowed = deriveObservable(
      combineObservables(ports.network.status, store.observeRow(entitlementTable, SINGLETON_KEY)),
      ([status, entitlement]) => status === 'online' && !entitlement?.adsRemoved,
    );
    this.banner = deriveObservable(
      combineObservables(this.areAdsAllowed, this.loadedBanner),
      ([areAdsAllowed, banner]) => (areAdsAllowed ? banner : null),
    );
  }

  start(): Unsubscribe {
    const loadBanner = (): void => void this.loadBanner();
    loadBanner();
    return combineUnsubscribes([
      this.areAdsAllowed.subscribe(loadBanner),
      this.ports.device.subscribeToForeground(loadBanner),
    ]);
  }

  private async loadBanner(): Promise<void> {
    if (!this.areAdsAllowed.get()) return;
    try {
      this.loadedBanner.set(await this.adSlot.load());
    } catch {
      this.loadedBanner.set(null);
    }
  }
}
