/** Does nothing on a phone, where there is no page to close or reload. */
export const useUnloadWarning: (isEnabled: boolean) => void = () => {};
