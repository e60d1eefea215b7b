import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import type {FileStorage} from '@services/FileStorage';

/** Blobs by file name or URI. */
export interface MemoryFileStorage extends FileStorage {
  photos: Map<string, Blob>;
  temporaryFiles: Map<string, Blob>;
}

export function getBlob(files: Map<string, Blob>, key: string): Blob {
  const blob = files.get(key);
  if (!blob) {
    throw new Error(`ENOENT: no file ${key}`);
  }
  return blob;
}

async function encodeBlob(blob: Blob): Promise<string> {
  return toBase64(new Uint8Array(await blob.arrayBuffer()));
}

/** `loadPhoto` returns the bytes to store for a picked image. */
export function createMemoryFileStorage(
  loadPhoto: (sourceUri: string) => Promise<Blob>,
): MemoryFileStorage {
  const photos = new Map<string, Blob>();
  const temporaryFiles = new Map<string, Blob>();
  const objectUrls = new WeakMap<Blob, string>();

  return {
    photos,
    temporaryFiles,
    async storePhoto(sourceUri, fileName) {
      photos.set(fileName, await loadPhoto(sourceUri));
    },
    getPhotoUri(fileName) {
      const blob = photos.get(fileName) ?? new Blob([]);
      const objectUrl = objectUrls.get(blob) ?? URL.createObjectURL(blob);
      objectUrls.set(blob, objectUrl);
      return objectUrl;
    },
    listPhotoFileNames: async () => [...photos.keys()],
    readPhotoBase64: async fileName => encodeBlob(getBlob(photos, fileName)),
    async writePhotoBase64(fileName, base64) {
      photos.set(fileName, new Blob([fromBase64(base64)]));
    },
    async deletePhoto(fileName) {
      photos.delete(fileName);
    },
    async createTemporaryFile(fileName) {
      const fileUri = `memory:///${fileName}`;
      temporaryFiles.set(fileUri, new Blob([]));
      return fileUri;
    },
    async appendBase64(fileUri, base64) {
      temporaryFiles.set(fileUri, new Blob([getBlob(temporaryFiles, fileUri), fromBase64(base64)]));
    },
    async readBase64(fileUri, byteOffset, byteCount) {
      const blob = getBlob(temporaryFiles, fileUri);
      if (byteCount < 1 || byteOffset + byteCount > blob.size) {
        throw new RangeError(`Cannot read ${byteCount} bytes at ${byteOffset} of ${blob.size}`);
      }
      return encodeBlob(blob.slice(byteOffset, byteOffset + byteCount));
    },
    deleteTemporaryFiles: async () => temporaryFiles.clear(),
  };
}
