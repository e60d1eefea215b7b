import {fromBase64} from '@exodus/bytes/base64.js';

import {createDamagedError} from './archiveErrors';
import {isAscii} from './archiveFormat';
import {identifyArchive} from './identifyArchive';

const BLOCK_BYTE_COUNT = 384 * 1024;
const UTF_16_BYTE_ORDER_MARK = '\xff\xfe';

export interface ArchiveSource {
  byteCount: number;
  readBase64(byteOffset: number, byteCount: number): Promise<string>;
}

/** Returns the next block of text, or null at the end of the file. */
export type ReadTextBlock = () => Promise<string | null>;

/** Rejects unless `source` starts like an archive. It may be UTF-8, or UTF-16 as Windows saves it. */
export async function openTextBlocks({
  byteCount,
  readBase64,
}: ArchiveSource): Promise<ReadTextBlock> {
  const readBlock = (offset: number) =>
    readBase64(offset, Math.min(BLOCK_BYTE_COUNT, byteCount - offset));

  const firstBlock = byteCount === 0 ? '' : await readBlock(0);
  const encoding = atob(firstBlock).startsWith(UTF_16_BYTE_ORDER_MARK) ? 'utf-16le' : 'utf-8';
  identifyArchive(new TextDecoder(encoding).decode(fromBase64(firstBlock)));

  const decoder = new TextDecoder(encoding, {fatal: true, ignoreBOM: true});
  let byteOffset = 0;

  function decodeBlock(base64: string): string {
    const binaryText = atob(base64);
    if (encoding === 'utf-8' && isAscii(binaryText)) {
      return binaryText;
    }
    try {
      return decoder.decode(fromBase64(base64), {stream: true});
    } catch {
      throw createDamagedError(`the block at byteOffset ${byteOffset} is not valid ${encoding}`);
    }
  }

  return async () => {
    if (byteOffset >= byteCount) {
      return null;
    }
    const text = decodeBlock(await readBlock(byteOffset));
    byteOffset += BLOCK_BYTE_COUNT;
    return text;
  };
}
