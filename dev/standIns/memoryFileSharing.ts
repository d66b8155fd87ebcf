import type { FileSharing, SharedFile } from '~/services/export/fileSharing';

export interface MemoryFileSharing extends FileSharing {
  /** The files shared since the last `deleteTemporaryFiles`, oldest first. */
  sharedFiles: SharedFile[];
  /** While true, `shareFile` rejects. */
  isFailing: boolean;
}

export function createMemoryFileSharing(): MemoryFileSharing {
  const fileSharing: MemoryFileSharing = {
    sharedFiles: [],
    isFailing: false,
    async shareFile(file) {
      if (fileSharing.isFailing) throw new Error(`Simulated failure to share name=${file.name}`);
      fileSharing.sharedFiles.push(file);
    },
    async deleteTemporaryFiles() {
      fileSharing.sharedFiles = [];
    },
  };
  return fileSharing;
}
