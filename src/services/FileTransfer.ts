/** A local copy that `FileStorage.readBase64` can read. */
export interface PickedFile {
  uri: string;
  name: string;
  byteCount: number;
}

/** A file created with `FileStorage.createTemporaryFile`. */
export interface ExportedFile {
  uri: string;
  name: string;
  mimeType: string;
}

export type ExportMethod = 'shareFile' | 'saveFile';
export type TransferResult = 'completed' | 'cancelled';

export interface FileTransfer {
  /**
   * Opens the document picker for any file type. Returns null when the user cancels. Rejects with
   * AppError `fileTooLarge`, before copying, when the file has more than `maxByteCount` bytes.
   */
  pickFile(maxByteCount: number): Promise<PickedFile | null>;
  /** Opens the share sheet. */
  shareFile(file: ExportedFile): Promise<TransferResult>;
  /** Opens the system's save dialog. */
  saveFile(file: ExportedFile): Promise<TransferResult>;
}
