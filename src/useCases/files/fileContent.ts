import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import type {FileStorage} from '@services/FileStorage';
import type {PickedFile} from '@services/FileTransfer';

export async function readFileBytes(
  fileStorage: FileStorage,
  {uri, byteCount}: PickedFile,
): Promise<Uint8Array> {
  return fromBase64(byteCount === 0 ? '' : await fileStorage.readBase64(uri, 0, byteCount));
}

export function appendUtf8Text(
  fileStorage: FileStorage,
  fileUri: string,
  text: string,
): Promise<void> {
  return fileStorage.appendBase64(fileUri, toBase64(utf8fromStringLoose(text)));
}
