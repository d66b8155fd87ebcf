import type { FileSharing } from '~/services/export/fileSharing';

/** Downloads each file in the browser preview, which has no share sheet. */
export function createBrowserFileSharing(): FileSharing {
  const objectUrls: string[] = [];

  return {
    async shareFile({ name, mimeType, content }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
      link.download = name;
      link.click();
      objectUrls.push(link.href);
    },
    async deleteTemporaryFiles() {
      objectUrls.splice(0).forEach((objectUrl) => URL.revokeObjectURL(objectUrl));
    },
  };
}
