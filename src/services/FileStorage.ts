/** Content crosses this interface as base64, the only encoding that the native side passes through. */
export interface FileStorage {
  /**
   * Stores the image at `sourceUri` in the photo directory as an upright JPEG of at most 1600 px,
   * without metadata. Rejects when `sourceUri` cannot be decoded.
   */
  storePhoto(sourceUri: string, fileName: string): Promise<void>;
  /** Returns a URI that image views and the text recognizer can load. */
  getPhotoUri(fileName: string): string;
  listPhotoFileNames(): Promise<string[]>;
  readPhotoBase64(fileName: string): Promise<string>;
  writePhotoBase64(fileName: string, base64: string): Promise<void>;
  /** Resolves also when the photo does not exist. */
  deletePhoto(fileName: string): Promise<void>;

  /** Creates or truncates a file in the temporary directory and returns its URI. */
  createTemporaryFile(fileName: string): Promise<string>;
  appendBase64(fileUri: string, base64: string): Promise<void>;
  /** Reads `byteCount` bytes from `byteOffset`. The range must be non-empty and inside the file. */
  readBase64(fileUri: string, byteOffset: number, byteCount: number): Promise<string>;
  /** Deletes exported files and the copies that the pickers made. */
  deleteTemporaryFiles(): Promise<void>;
}
