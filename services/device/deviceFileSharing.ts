import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from '~/services/export/fileSharing';

export function createDeviceFileSharing(): FileSharing {
  const exportDirectory = new Directory(Paths.cache, 'exports');

  return {
    // The file is not deleted after `shareAsync`: on Android the receiving app may read it later.
    async shareFile({ name, mimeType, uniformTypeId, content }) {
      exportDirectory.create({ idempotent: true });
      const file = new File(exportDirectory, name);
      file.create({ overwrite: true });
      // Bytes are written so that no native string conversion can drop a byte order mark.
      file.write(new TextEncoder().encode(content));
      await shareAsync(file.uri, { mimeType, UTI: uniformTypeId });
    },

    async deleteTemporaryFiles() {
      if (exportDirectory.exists) exportDirectory.delete();
    },
  };
}
