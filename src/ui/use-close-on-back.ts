/** On Android, Modal reports the Back button by itself. */
export function useCloseOnBack(): void {}
