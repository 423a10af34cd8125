import * as Location from 'expo-location';

import { LOCATOR_TIMEOUT_MS } from '@/domain/ports/locator';
import { requestPosition } from '@/platform/locator';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.useFakeTimers();

const { requestForegroundPermissionsAsync, getCurrentPositionAsync } = jest.mocked(Location);

beforeEach(() => {
  jest.resetAllMocks();
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
});

test('returns the position’s coordinates', async () => {
  const coords = { latitude: 21.4, longitude: 39.8 };
  getCurrentPositionAsync.mockResolvedValue({ coords });
  expect(await requestPosition()).toEqual({ status: 'located', coordinates: coords });
});

test('does not locate without permission', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await requestPosition()).toEqual({ status: 'denied' });
  expect(getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('reports a rejection as unavailable', async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  expect(await requestPosition()).toEqual({ status: 'unavailable' });
});

test('times out when no position arrives', async () => {
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const result = requestPosition();
  await jest.advanceTimersByTimeAsync(LOCATOR_TIMEOUT_MS);
  expect(await result).toEqual({ status: 'unavailable' });
});
