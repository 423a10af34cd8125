import type { Prayer } from '@/domain/book/occasion';
import type { City } from '@/domain/cities/city';
import { findNearestCity } from '@/domain/cities/nearest-city';
import type { Observable } from '@/domain/observable';
import type { LocatorFailure } from '@/domain/ports/locator';
import type { Ports } from '@/domain/ports/ports';
import { createDefaultPrayerSettings, relocateSettings } from '@/domain/prayer/default-settings';
import {
  addOffset,
  createDeviceLocation,
  type PrayerLocation,
  type PrayerSettings,
} from '@/domain/prayer/prayer-settings';
import { loadCityAsset } from '@/storage/city-asset';
import { prayerSettingsTable } from '@/storage/reader-tables';
import type { Store } from '@/storage/store';
import { SINGLETON_KEY } from '@/storage/table';

export class PrayerService {
  /** Undefined until the reader sets a location. */
  readonly settings: Observable<PrayerSettings | undefined>;
  private cities: readonly City[] | undefined;
  // A position can take seconds to arrive, and must not overwrite a later choice.
  private latestRequestId = 0;

  constructor(
    private readonly store: Store,
    private readonly ports: Pick<Ports, 'clock' | 'locator'>,
  ) {
    this.settings = store.observeRow(prayerSettingsTable, SINGLETON_KEY);
  }

  async loadCities(): Promise<readonly City[]> {
    return (this.cities ??= await loadCityAsset());
  }

  selectCity({ latitude, longitude, timeZone, name }: City): Promise<void> {
    this.latestRequestId += 1;
    return this.saveLocation({ latitude, longitude, timeZone, name });
  }

  /** Changes nothing unless it resolves with `saved`. */
  async locateDevice(): Promise<'saved' | 'superseded' | LocatorFailure> {
    const requestId = ++this.latestRequestId;
    const result = await this.ports.locator.requestPosition();
    if (requestId !== this.latestRequestId) return 'superseded';
    if (result.status !== 'located') return result.status;
    await this.saveLocation(
      createDeviceLocation(result.coordinates, this.ports.clock.getTimeZone()),
    );
    return 'saved';
  }

  removeLocation(): Promise<void> {
    this.latestRequestId += 1;
    return this.store.write((transaction) =>
      transaction.remove(prayerSettingsTable, SINGLETON_KEY),
    );
  }

  updateSettings(changes: Partial<Omit<PrayerSettings, 'location'>>): Promise<void> {
    return this.transformSettings((settings) => ({ ...settings, ...changes }));
  }

  adjustOffset(prayer: Prayer, deltaMinutes: number): Promise<void> {
    return this.transformSettings((settings) => addOffset(settings, prayer, deltaMinutes));
  }

  private async saveLocation(location: PrayerLocation): Promise<void> {
    // The country comes from the bundled list, because geocoding would send the position away.
    const cities = await this.loadCities();
    const getCountryCode = (position: PrayerLocation): string =>
      findNearestCity(cities, position).country.code;
    const countryCode = getCountryCode(location);
    await this.store.write((transaction) => {
      const previous = transaction.get(prayerSettingsTable, SINGLETON_KEY);
      const settings = previous
        ? relocateSettings(previous, location, {
            from: getCountryCode(previous.location),
            to: countryCode,
          })
        : createDefaultPrayerSettings(location, countryCode);
      transaction.put(prayerSettingsTable, settings);
    });
  }

  private transformSettings(
    transform: (settings: PrayerSettings) => PrayerSettings,
  ): Promise<void> {
    return this.store.write((transaction) => {
      const settings = transaction.get(prayerSettingsTable, SINGLETON_KEY);
      if (settings) transaction.put(prayerSettingsTable, transform(settings));
    });
  }
}
