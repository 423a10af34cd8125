import { addEventListener, configure } from '@react-native-community/netinfo';

import { createObservable, type Unsubscribe } from '@/domain/observable';
import type { Network, NetworkStatus } from '@/domain/ports/network';

function monitorConnection(onChange: (status: NetworkStatus) => void): void {
  // By default netinfo requests a URL every minute: Google's on iOS, the page's in a browser.
  configure({ reachabilityShouldRun: () => false });
  addEventListener(({ isConnected }) => {
    if (isConnected !== null) onChange(isConnected ? 'online' : 'offline');
  });
}

/** Monitoring starts once, at the first subscription: a second `configure` drops every listener. */
export function createNetwork(): Network {
  const status = createObservable<NetworkStatus>('unknown');
  let isMonitoring = false;
  const subscribe = (listener: () => void): Unsubscribe => {
    const unsubscribe = status.subscribe(listener);
    if (!isMonitoring) {
      isMonitoring = true;
      monitorConnection(status.set);
    }
    return unsubscribe;
  };
  return { status: { get: status.get, subscribe } };
}
