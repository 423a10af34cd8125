import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createPorts } from '@/platform/create-ports';
import { enableOfflineUse } from '@/platform/offline-use';
import { createApp } from '@/shell/create-app';
import { createStorage } from '@/storage/create-storage';

const dependencies = { storage: createStorage(), ports: createPorts() };

registerRootComponent(createApp(dependencies, require.context('./src/app'), enableOfflineUse));
