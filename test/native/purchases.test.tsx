import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { mock } from 'jest-mock-extended';
import { Linking } from 'react-native';

import type { AdSlot } from '@/domain/ports/ad-slot';

import { installLinkControls } from '../../dev/link-controls';
import { LocalAdSlot } from '../../dev/local-ad-slot';
import { LocalBilling } from '../../dev/local-billing';
import { FakeClock } from '../support/fake-ports';
import { renderApp } from '../support/render-app';

test('a subscription bought in Arabic shows its expiry date', async () => {
  const billing = new LocalBilling(new FakeClock());
  await renderApp({ language: 'ar', ports: { billing } });
  fireEvent.press(screen.getByTestId('tab-settings'));
  fireEvent.press(await screen.findByText('إزالة الإعلانات'));
  fireEvent.press(await screen.findByText('اشتراك'));
  expect(await screen.findByText('مدفوع حتى ٧ فبراير ٢٠٢٧')).toBeOnTheScreen();
});

test('a banner that throws leaves the Index working', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const BrokenBanner = () => {
    throw new Error('ad failed to render');
  };
  const adSlot = mock<AdSlot>();
  adSlot.load.mockResolvedValue({ element: <BrokenBanner /> });
  await renderApp({ ports: { adSlot } });
  await waitFor(() => expect(String(consoleError.mock.calls)).toContain('ad failed to render'));
  expect(screen.getByTestId('search-input')).toBeOnTheScreen();
  expect(screen.queryByTestId('ad-banner')).toBeNull();
  consoleError.mockRestore();
});

test('a deep link controls the local store and ad slot of a running app', async () => {
  const addEventListener = jest.spyOn(Linking, 'addEventListener');
  const billing = new LocalBilling(new FakeClock());
  const adSlot = new LocalAdSlot();
  installLinkControls(billing, adSlot);
  const [, openLink] = addEventListener.mock.lastCall!;
  openLink({ url: 'hisnalmuslim://paywall?banner=sample&store=cancel' });
  expect(await billing.purchase('monthly')).toBe('cancelled');
  expect(await adSlot.load()).not.toBeNull();
});
