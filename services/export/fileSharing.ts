export interface SharedFile {
  name: string;
  mimeType: string;
  /** The iOS Uniform Type Identifier that corresponds to `mimeType`. */
  uniformTypeId: string;
  /** Written as UTF-8. */
  content: string;
}

export interface FileSharing {
  /** Opens the share sheet. Also resolves when the user dismisses the sheet. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the temporary copies that `shareFile` left on the device. */
  deleteTemporaryFiles(): Promise<void>;
}
