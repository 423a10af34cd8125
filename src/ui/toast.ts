import Toast from 'react-native-toast-message';

export interface ToastContent {
  readonly message: string;
  readonly isError?: boolean;
  /** Clears a BottomBar that sits on top of the tab bar. */
  readonly isRaised?: boolean;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

/**
 * An error, or a toast with an action, stays until it is dismissed or the route changes. Toasts
 * are drawn below an open sheet, so a sheet shows its own errors in its content.
 */
export function showToast(content: ToastContent): void {
  Toast.show({ props: content, autoHide: !content.isError && !content.action });
}

export function hideToast(): void {
  Toast.hide();
}
