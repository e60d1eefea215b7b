import {assertFileSize} from '@domain/fileSize';
import {stat} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import Share from 'react-native-share';

import type {ExportedFile, FileTransfer, PickedFile, TransferResult} from '../FileTransfer';
import {toFilePath} from './filePaths';

/** A document provider's display name is optional and need not be a valid file name. */
const LOCAL_COPY_NAME = 'document';

/** The document picker reports cancellation as a rejection. */
function ignoreCancellation(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

async function copyToCache(documentUri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{uri: documentUri, fileName: LOCAL_COPY_NAME}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return copy.localUri;
}

async function pickDocument(maxByteCount: number): Promise<PickedFile> {
  const [document] = await pick();
  const name = document.name ?? LOCAL_COPY_NAME;
  if (document.size === 0) {
    // On Android, keepLocalCopy fails for an empty file. It has no byte range to read.
    return {uri: document.uri, name, byteCount: 0};
  }
  assertFileSize(document.size ?? 0, maxByteCount);

  const uri = await copyToCache(document.uri);
  // A cloud provider may report no size, or an outdated one.
  const {size: byteCount} = await stat(toFilePath(uri));
  assertFileSize(byteCount, maxByteCount);
  return {uri, name, byteCount};
}

async function saveDocument(file: ExportedFile): Promise<TransferResult> {
  const [document] = await saveDocuments({
    sourceUris: [file.uri],
    fileName: file.name,
    mimeType: file.mimeType,
    copy: true,
  });
  if (document.error) {
    throw new Error(`saveDocuments failed: ${document.error}`);
  }
  return 'completed';
}

export const nativeFileTransfer: FileTransfer = {
  pickFile: maxByteCount => pickDocument(maxByteCount).catch(ignoreCancellation),

  async shareFile(file) {
    const {success} = await Share.open({url: file.uri, type: file.mimeType, failOnCancel: false});
    return success ? 'completed' : 'cancelled';
  },

  async saveFile(file) {
    const result = await saveDocument(file).catch(ignoreCancellation);
    return result ?? 'cancelled';
  },
};
