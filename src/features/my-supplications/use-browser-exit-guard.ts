/** Does nothing on a phone, where the router sees every way of leaving a screen. */
export const useBrowserExitGuard: (isEnabled: boolean) => void = () => {};
