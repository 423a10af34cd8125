import '@expo/metro-runtime';

import { createPorts } from '@/platform/create-ports';
import { enableOfflineUse } from '@/platform/offline-use';
import { registerApp } from '@/platform/register-app';
import { createApp } from '@/shell/create-app';
import { createStorage } from '@/storage/create-storage';

const dependencies = { storage: createStorage(), ports: createPorts() };

registerApp(() => createApp(dependencies, require.context('./src/app'), enableOfflineUse));
