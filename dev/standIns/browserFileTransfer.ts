import {assertFileSize} from '@domain/fileSize';
import type {ExportedFile, FileTransfer, TransferResult} from '@services/FileTransfer';

import {chooseBrowserFile} from './chooseBrowserFile';
import {getBlob, type MemoryFileStorage} from './memoryFileStorage';

/** Picks with the browser's file dialog, and shares and saves by download. */
export function createBrowserFileTransfer({temporaryFiles}: MemoryFileStorage): FileTransfer {
  async function downloadFile({uri, name}: ExportedFile): Promise<TransferResult> {
    const href = URL.createObjectURL(getBlob(temporaryFiles, uri));
    Object.assign(document.createElement('a'), {href, download: name}).click();
    return 'completed';
  }

  return {
    async pickFile(maxByteCount) {
      const file = await chooseBrowserFile();
      if (!file) {
        return null;
      }
      assertFileSize(file.size, maxByteCount);
      const uri = `memory:///${crypto.randomUUID()}/${file.name}`;
      temporaryFiles.set(uri, file);
      return {uri, name: file.name, byteCount: file.size};
    },
    shareFile: downloadFile,
    saveFile: downloadFile,
  };
}
