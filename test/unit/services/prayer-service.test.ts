import { searchCities } from '@/domain/cities/city-search';
import { MAX_OFFSET_MINUTES, NO_OFFSETS } from '@/domain/prayer/prayer-settings';

import { createTestServices } from '../../support/test-services';

const NEAR_LAHORE = { status: 'located', coordinates: { latitude: 31.51234, longitude: 74.31789 } };

async function createPrayerService() {
  const { services, ports, restartServices } = await createTestServices();
  const { prayer } = services;
  const selectCity = async (name) =>
    prayer.selectCity(searchCities(await prayer.loadCities(), name)[0]);
  return { prayer, ports, selectCity, restartServices };
}

test('a city is stored with its country’s defaults', async () => {
  const { selectCity, restartServices } = await createPrayerService();
  await selectCity('Cairo');
  expect(restartServices().prayer.settings.get()).toMatchObject({
    location: { timeZone: 'Africa/Cairo', name: { ar: 'القاهرة', en: 'Cairo' } },
    method: 'Egyptian',
  });
});

describe('locateDevice', () => {
  test('stores a rounded position in the device’s time zone', async () => {
    const { prayer, ports } = await createPrayerService();
    ports.locator.result = NEAR_LAHORE;
    ports.clock.timeZone = 'Asia/Karachi';
    await prayer.locateDevice();
    expect(prayer.settings.get().location).toEqual({
      latitude: 31.51,
      longitude: 74.32,
      timeZone: 'Asia/Karachi',
      name: null,
    });
  });

  test('takes the defaults of the nearest city’s country', async () => {
    const { prayer, ports } = await createPrayerService();
    ports.locator.result = NEAR_LAHORE;
    await prayer.locateDevice();
    expect(prayer.settings.get()).toMatchObject({ method: 'Karachi', asrSchool: 'hanafi' });
  });

  test.each(['denied', 'unavailable'])('keeps the settings when location is %s', async (status) => {
    const { prayer, ports, selectCity } = await createPrayerService();
    await selectCity('Cairo');
    const previous = prayer.settings.get();
    ports.locator.result = { status };
    expect(await prayer.locateDevice()).toBe(status);
    expect(prayer.settings.get()).toBe(previous);
  });

  test('a late position does not overwrite a city chosen meanwhile', async () => {
    const { prayer, ports, selectCity } = await createPrayerService();
    let resolvePosition;
    ports.locator.result = new Promise((resolve) => (resolvePosition = resolve));
    const outcome = prayer.locateDevice();
    await selectCity('Cairo');
    resolvePosition(NEAR_LAHORE);
    expect(await outcome).toBe('superseded');
    expect(prayer.settings.get().location.name.en).toBe('Cairo');
  });
});

describe('changing the location', () => {
  async function moveCustomizedSettings(destination) {
    const { prayer, selectCity } = await createPrayerService();
    await selectCity('London');
    await prayer.updateSettings({ method: 'Karachi', asrSchool: 'hanafi' });
    await prayer.adjustOffset('isha', 5);
    await selectCity(destination);
    return prayer.settings.get();
  }

  test('within a country keeps every setting', async () => {
    expect(await moveCustomizedSettings('Bradford')).toMatchObject({
      method: 'Karachi',
      asrSchool: 'hanafi',
      offsetMinutes: { isha: 5 },
    });
  });

  test('to another country keeps only the chosen Asr school', async () => {
    expect(await moveCustomizedSettings('Makkah')).toMatchObject({
      method: 'UmmAlQura',
      asrSchool: 'hanafi',
      offsetMinutes: NO_OFFSETS,
    });
  });

  test('to another country replaces a default Asr school', async () => {
    const { prayer, selectCity } = await createPrayerService();
    await selectCity('Lahore');
    await selectCity('Makkah');
    expect(prayer.settings.get().asrSchool).toBe('standard');
  });
});

describe('adjustOffset', () => {
  test('applies every one of several concurrent steps', async () => {
    const { prayer, selectCity } = await createPrayerService();
    await selectCity('Cairo');
    await Promise.all(Array.from({ length: 7 }, () => prayer.adjustOffset('fajr', -1)));
    expect(prayer.settings.get().offsetMinutes).toEqual({ ...NO_OFFSETS, fajr: -7 });
  });

  test('clamps the offset', async () => {
    const { prayer, selectCity } = await createPrayerService();
    await selectCity('Cairo');
    await prayer.adjustOffset('isha', MAX_OFFSET_MINUTES + 1);
    expect(prayer.settings.get().offsetMinutes.isha).toBe(MAX_OFFSET_MINUTES);
  });

  test('stores nothing while no location is set', async () => {
    const { prayer } = await createPrayerService();
    await prayer.adjustOffset('isha', 1);
    expect(prayer.settings.get()).toBeUndefined();
  });
});
