import '@expo/metro-runtime';

import { createPorts } from '@/platform/create-ports';
import type { AppDependencies } from '@/services/launcher';
import { registerApp } from '@/platform/register-app';
import { createApp } from '@/shell/create-app';
import { createStorage } from '@/storage/create-storage';

import { installLinkControls } from './link-controls';
import { LocalAdSlot } from './local-ad-slot';
import { LocalBilling } from './local-billing';

const storage = createStorage();
const ports = createPorts();
const billing = new LocalBilling(ports.clock);
const adSlot = new LocalAdSlot();
installLinkControls(billing, adSlot);

const dependencies: AppDependencies = {
  storage: {
    ...storage,
    async openReaderDatabase(options) {
      const connection = await storage.openReaderDatabase(options);
      billing.loadSavedPurchase(connection);
      return connection;
    },
  },
  ports: { ...ports, billing, adSlot },
};

registerApp(() => createApp(dependencies, require.context('../src/app')));
