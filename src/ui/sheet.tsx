import { createLazyComponent } from './create-lazy-component';

/**
 * A bottom sheet, open for as long as it is mounted. Keep form state in its children.
 * It brings Reanimated and Gesture Handler with it, which the first screen must not load.
 */
export const Sheet = createLazyComponent(() => import('./sheet-panel'));
