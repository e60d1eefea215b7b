import {copyFile, mkdir, stat} from 'node:fs/promises';
import path from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';

import {assertFileSize} from '@domain/fileSize';
import type {ExportedFile, FileTransfer, TransferResult} from '@services/FileTransfer';

export interface NodeFileTransfer extends FileTransfer {
  /** The path of each shared or saved file, oldest first. */
  exportedFilePaths: string[];
  /** Sets the file that `pickFile` returns. Until then, `pickFile` reports a cancellation. */
  setPickedFilePath(filePath: string): void;
}

/** Shares and saves by copying into `outputDirectory`. */
export function createNodeFileTransfer(outputDirectory: string): NodeFileTransfer {
  const exportedFilePaths: string[] = [];
  let pickedFilePath: string | null = null;

  async function copyToOutputDirectory({uri, name}: ExportedFile): Promise<TransferResult> {
    const filePath = path.join(outputDirectory, name);
    await mkdir(outputDirectory, {recursive: true});
    await copyFile(fileURLToPath(uri), filePath);
    exportedFilePaths.push(filePath);
    return 'completed';
  }

  return {
    exportedFilePaths,
    setPickedFilePath(filePath) {
      pickedFilePath = filePath;
    },
    async pickFile(maxByteCount) {
      if (pickedFilePath === null) {
        return null;
      }
      const {size: byteCount} = await stat(pickedFilePath);
      assertFileSize(byteCount, maxByteCount);
      return {
        uri: pathToFileURL(pickedFilePath).href,
        name: path.basename(pickedFilePath),
        byteCount,
      };
    },
    shareFile: copyToOutputDirectory,
    saveFile: copyToOutputDirectory,
  };
}
