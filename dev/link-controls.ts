import { getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';

import type { LocalAdSlot } from './local-ad-slot';
import { ACCOUNT_STATES, type LocalBilling, STORE_MODES } from './local-billing';

function readOption<Value extends string>(
  url: string,
  name: string,
  allowedValues: readonly Value[],
): Value | undefined {
  const input = new URL(url).searchParams.get(name);
  const value = allowedValues.find((allowedValue) => allowedValue === input);
  if (input !== null && value === undefined) {
    console.error(`Ignored ${name}=${input}: expected one of ${allowedValues.join(', ')}`);
  }
  return value;
}

/** Applies the query of each link that opens the app. docs/purchases.md lists the parameters. */
export function installLinkControls(billing: LocalBilling, adSlot: LocalAdSlot): void {
  const applyLink = (url: string | null): void => {
    if (!url) return;
    const banner = readOption(url, 'banner', ['sample', 'none']);
    const mode = readOption(url, 'store', STORE_MODES);
    const accountState = readOption(url, 'owns', ACCOUNT_STATES);
    if (banner) adSlot.showsSample = banner === 'sample';
    if (mode) billing.mode = mode;
    if (accountState) billing.setAccountState(accountState);
  };
  applyLink(getLinkingURL());
  // In a browser, expo-linking's own listener would fire on every window message.
  Linking.addEventListener('url', ({ url }) => applyLink(url));
}
