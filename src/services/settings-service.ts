import { deriveObservable, type Observable } from '@/domain/observable';
import type { Device } from '@/domain/ports/device';
import { resolveSettings, type Settings } from '@/domain/settings/settings';
import { settingsTable } from '@/storage/reader-tables';
import type { Store } from '@/storage/store';
import { SINGLETON_KEY } from '@/storage/table';

export class SettingsService {
  readonly current: Observable<Settings>;

  constructor(
    private readonly store: Store,
    device: Device,
  ) {
    const deviceLanguage = device.getLanguage();
    this.current = deriveObservable(store.observeRow(settingsTable, SINGLETON_KEY), (row) =>
      resolveSettings(row?.overrides ?? {}, deviceLanguage),
    );
  }

  updateSettings(changes: Partial<Settings>): Promise<void> {
    return this.store.write((transaction) => {
      const row = transaction.get(settingsTable, SINGLETON_KEY);
      transaction.put(settingsTable, { overrides: { ...row?.overrides, ...changes } });
    });
  }
}
