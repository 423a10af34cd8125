import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from '@/domain/ports/files';

export function createFiles(): Files {
  return {
    async exportJsonFile(fileName, json) {
      // Left in the cache: on Android, the receiving app can read it after shareAsync resolves.
      const file = new File(Paths.cache, fileName);
      file.create({ overwrite: true });
      file.write(json);
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    },

    async pickFile(maxByteCount) {
      // No MIME type filter: messaging apps and cloud drives rename files and change their type.
      const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
      if (!asset) return { status: 'cancelled' };
      const cachedFile = new File(asset.uri);
      try {
        // Some Android document providers leave `asset.size` null.
        if (cachedFile.size > maxByteCount) return { status: 'too-large' };
        return { status: 'picked', bytes: await cachedFile.bytes() };
      } finally {
        cachedFile.delete();
      }
    },
  };
}
