// The test entry: the real routes and shell, with fake ports handed in.
import { act, configure, render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import type { Language } from '@/domain/language';
import { createApp } from '@/shell/create-app';
import { Store } from '@/storage/store';
import type { Transaction } from '@/storage/transaction';
import { runAfterPaint } from '@/ui/run-after-paint';

import { createFakePorts } from './fake-ports';
import { createMemoryStorage } from './memory-storage';

configure({ asyncUtilTimeout: 20_000 });

const routes = getMockContext('src/app');
// Transforms the screens and large lazy modules now, so a cold Babel cache causes no test timeout.
routes.keys().forEach((key) => routes(key));
jest.requireActual('@/ui/sheet-panel');
jest.requireActual('arktype');

// Timers are real, so animations and database writes update the screen outside act().
beforeAll(() => Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));

interface RenderOptions<PortOverrides> {
  /** The path of the link that launches the app. */
  route?: string;
  /** The language of the default fake device. */
  language?: Language;
  ports?: PortOverrides;
  /** Pass the storage of an unmounted app to restart it. */
  storage?: ReturnType<typeof createMemoryStorage>;
  /** Writes rows before the app starts. */
  seed?: (transaction: Transaction) => void;
}

function setLaunchUrl(url: string) {
  // expo-router reads the first on iOS, and the second on Android.
  jest.spyOn(jest.requireMock('expo-linking'), 'getLinkingURL').mockReturnValue(url);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
}

/** Resolves once the first screen is showing and the background work has started. */
export async function renderApp<PortOverrides extends object>({
  route = '/',
  language = 'en',
  ports: portOverrides,
  storage = createMemoryStorage(),
  seed,
}: RenderOptions<PortOverrides> = {}) {
  const fakePorts = createFakePorts();
  fakePorts.device.language = language;
  const ports = { ...fakePorts, ...portOverrides };
  const connection = await storage.openReaderDatabase();
  if (seed) await new Store(connection).write(seed);
  setLaunchUrl(`hisnalmuslim://${route}`);

  const App = createApp({ storage, ports }, routes);
  const { unmount } = render(<App />);
  await screen.findAllByRole('heading');
  await act(() => new Promise<void>((resolve) => runAfterPaint(resolve)));
  return { ports, storage, connection, unmount };
}
