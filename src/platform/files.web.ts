import { getDocumentAsync } from 'expo-document-picker';

import type { Files } from '@/domain/ports/files';

// Safari reads the object URL only after the reader has allowed the download.
const OBJECT_URL_LIFETIME_MS = 60_000;

export function createFiles(): Files {
  return {
    async exportJsonFile(fileName, json) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
      link.download = fileName;
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
    },

    async pickFile(maxByteCount) {
      // With `base64`, the picker would read the whole file before its size is known.
      const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
      if (!asset?.file) return { status: 'cancelled' };
      URL.revokeObjectURL(asset.uri);
      if (asset.file.size > maxByteCount) return { status: 'too-large' };
      return { status: 'picked', bytes: new Uint8Array(await asset.file.arrayBuffer()) };
    },
  };
}
