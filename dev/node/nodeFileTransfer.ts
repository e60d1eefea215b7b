import {copyFile, mkdir, stat} from 'node:fs/promises';
import path from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';

import {assertFileSize} from '@domain/fileSize';
import type {ExportedFile, FileTransfer, PickedFile, TransferResult} from '@services/FileTransfer';

export interface NodeFileTransfer extends FileTransfer {
  /** The path of each shared or saved file, oldest first. */
  exportedFilePaths: string[];
  /** Sets the file that `pickFile` returns. Until then, `pickFile` reports a cancellation. */
  setPickedFilePath(filePath: string): void;
}

/** Rejects with AppError `fileTooLarge` above `maxByteCount`, as the document picker does. */
export async function describeFile(filePath: string, maxByteCount: number): Promise<PickedFile> {
  const {size: byteCount} = await stat(filePath);
  assertFileSize(byteCount, maxByteCount);
  return {uri: pathToFileURL(filePath).href, name: path.basename(filePath), byteCount};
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
    pickFile: async maxByteCount =>
      pickedFilePath === null ? null : describeFile(pickedFilePath, maxByteCount),
    shareFile: copyToOutputDirectory,
    saveFile: copyToOutputDirectory,
  };
}
