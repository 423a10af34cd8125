import type { TextSharing } from '@/domain/ports/text-sharing';

// The reader closed the share sheet, or tapped again while it was opening.
const HARMLESS_ERROR_NAMES = ['AbortError', 'InvalidStateError'];

export function createTextSharing(): TextSharing {
  return {
    canShare: () => typeof navigator.share === 'function',
    async shareText(text) {
      try {
        await navigator.share({ text });
      } catch (error) {
        if (!(error instanceof DOMException && HARMLESS_ERROR_NAMES.includes(error.name)))
          throw error;
      }
    },
    copyText: (text) => navigator.clipboard.writeText(text),
  };
}
