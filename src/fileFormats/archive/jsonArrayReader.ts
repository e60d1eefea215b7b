import {parseJson} from '../parseJson';
import {assertRecordLength, createDamagedError, createTruncatedError} from './archiveErrors';
import type {ReadTextBlock} from './textBlocks';

/** Returns the index after the object that starts `text`, or -1 when `text` ends inside it. */
function findObjectEnd(text: string): number {
  let depth = 0;
  let isInString = false;
  for (let index = 0; index < text.length; index += 1) {
    const character = text[index];
    if (character === '"') {
      isInString = !isInString;
    } else if (isInString) {
      index += character === '\\' ? 1 : 0;
    } else if (character === '{') {
      depth += 1;
    } else if (character === '}') {
      depth -= 1;
      if (depth === 0) {
        return index + 1;
      }
    }
  }
  return -1;
}

/** Reads a JSON array of objects one at a time, in any formatting, without holding the file. */
export function createJsonArrayReader(readTextBlock: ReadTextBlock) {
  let buffer = '';
  let objectCount = 0;
  let hasOneObjectPerLine = true;

  /** Returns false at the end of the file. */
  async function extendBuffer(): Promise<boolean> {
    assertRecordLength(buffer.length);
    const text = await readTextBlock();
    buffer += text ?? '';
    return text !== null;
  }

  /** Consumes white space, which includes a byte order mark, and returns the next character. */
  async function peekCharacter(): Promise<string | undefined> {
    do {
      buffer = buffer.trimStart();
    } while (buffer === '' && (await extendBuffer()));
    return buffer[0];
  }

  async function expectCharacter(expectedCharacter: string): Promise<void> {
    const character = await peekCharacter();
    if (character === undefined) {
      throw createTruncatedError();
    }
    if (character !== expectedCharacter) {
      throw createDamagedError(`expected '${expectedCharacter}' after record ${objectCount}`);
    }
  }

  async function consumeCharacter(expectedCharacter: string): Promise<void> {
    await expectCharacter(expectedCharacter);
    buffer = buffer.slice(1);
  }

  /** Consumes and returns the JSON before `endIndex`. Returns undefined when it is not JSON. */
  function consumeJson(endIndex: number): unknown {
    const value = parseJson(buffer.slice(0, endIndex));
    if (value !== undefined) {
      buffer = buffer.slice(endIndex);
    }
    return value;
  }

  /** The fast path, for the layout that the app writes. The first object is in the first block. */
  async function readLineObject(): Promise<unknown> {
    let canExtend = objectCount > 1;
    while (canExtend && !buffer.includes('\n')) {
      canExtend = await extendBuffer();
    }
    return consumeJson(buffer.lastIndexOf('}', buffer.indexOf('\n')) + 1);
  }

  async function scanObject(): Promise<unknown> {
    let endIndex = findObjectEnd(buffer);
    while (endIndex === -1) {
      if (!(await extendBuffer())) {
        throw createTruncatedError();
      }
      endIndex = findObjectEnd(buffer);
    }
    return consumeJson(endIndex);
  }

  return {
    async readObject(): Promise<unknown> {
      await consumeCharacter(objectCount === 0 ? '[' : ',');
      await expectCharacter('{');
      objectCount += 1;
      const lineObject = hasOneObjectPerLine ? await readLineObject() : undefined;
      hasOneObjectPerLine = lineObject !== undefined;
      const object = lineObject ?? (await scanObject());
      if (object === undefined) {
        throw createDamagedError(`record ${objectCount} is not valid JSON`);
      }
      return object;
    },

    /** Rejects unless the array and the file end here. */
    async readEnd(): Promise<void> {
      await consumeCharacter(']');
      if ((await peekCharacter()) !== undefined) {
        throw createDamagedError('text follows the end record');
      }
    },
  };
}
