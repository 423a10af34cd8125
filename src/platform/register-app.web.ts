import { registerRootComponent } from 'expo';
import type { ComponentType } from 'react';

export function registerApp(createRootComponent: () => ComponentType): void {
  // Libraries capture stack traces as they load. If the bundle's top level is on such a stack, V8
  // parses the whole bundle a second time to find that frame's position.
  queueMicrotask(() => registerRootComponent(createRootComponent()));
}
