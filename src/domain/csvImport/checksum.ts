/* eslint-disable no-bitwise -- A hash function operates on bits. */
import {memoize} from '@domain/memoize';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

function hashText(text: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash;
}

/**
 * Returns a function that combines the 32-bit FNV-1a hashes of `values`. It hashes each distinct
 * value once. Stored ids derive from its result, so the algorithm must not change.
 */
export function createChecksumCalculator(): (values: readonly unknown[]) => string {
  const getTextHash = memoize(hashText);
  return values => {
    const checksum = values.reduce<number>(
      (hash, value) => Math.imul(hash ^ (value ? getTextHash(`${value}`) : 0), FNV_PRIME),
      FNV_OFFSET_BASIS,
    );
    return (checksum >>> 1).toString(16);
  };
}
