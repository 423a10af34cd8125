import { useEffect } from 'react';

/**
 * Makes the browser's Back close the topmost Modal instead of leaving the screen. Where the
 * Navigation API is missing or cannot cancel the traversal, Back leaves the screen as usual.
 */
export function useCloseOnBack(): void {
  useEffect(() => {
    const handleNavigate = (event: NavigateEvent): void => {
      const isUserTraversal = event.navigationType === 'traverse' && event.userInitiated;
      if (!isUserTraversal || !event.cancelable || event.defaultPrevented) return;
      event.preventDefault();
      // react-native-web tracks which Modal is topmost, and sends Escape only to that one.
      document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));
    };
    window.navigation?.addEventListener('navigate', handleNavigate);
    return () => window.navigation?.removeEventListener('navigate', handleNavigate);
  }, []);
}
