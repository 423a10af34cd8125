import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createNetwork } from '@/platform/network';

test('the network port follows the connection without making a request', async () => {
  // As on iOS, the native module reports no reachability of its own.
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
  const { status } = createNetwork();

  await new Promise<void>((resolve) => status.subscribe(resolve));
  expect(status.get()).toBe('online');
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'none', isConnected: false });
  expect(status.get()).toBe('offline');
  expect(fetchSpy).not.toHaveBeenCalled();
});
