import { getDocumentAsync } from 'expo-document-picker';

import type { Files } from '@/domain/ports/files';

import { downloadFile } from './download-file';

export function createFiles(): Files {
  return {
    async exportJsonFile(fileName, json) {
      downloadFile(new File([json], fileName, { type: 'application/json' }));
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
