import { registerRootComponent } from 'expo';
import type { ComponentType } from 'react';

export function registerApp(createRootComponent: () => ComponentType): void {
  registerRootComponent(createRootComponent());
}
