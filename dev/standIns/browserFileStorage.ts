import {limitSize} from '@ocr/geometry';
import {MAX_IMAGE_SIDE} from '@ocr/OcrRuntime';
import {get as getStoredValue, set as setStoredValue} from 'idb-keyval';

import {createMemoryFileStorage, type MemoryFileStorage} from './memoryFileStorage';

const PHOTOS_KEY = 'photos';

async function encodeJpeg(sourceUri: string): Promise<Blob> {
  const image = new Image();
  image.src = sourceUri;
  await image.decode();
  const {width, height} = limitSize(image, MAX_IMAGE_SIDE);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  return canvas.convertToBlob({type: 'image/jpeg', quality: 0.85});
}

/** Keeps files in memory. When `isPersistent`, the photos are also copied to IndexedDB. */
export async function createBrowserFileStorage({
  isPersistent,
}: {
  isPersistent: boolean;
}): Promise<MemoryFileStorage> {
  const storage = createMemoryFileStorage(encodeJpeg);
  if (!isPersistent) {
    return storage;
  }
  const storedPhotos = await getStoredValue<Map<string, Blob>>(PHOTOS_KEY);
  storedPhotos?.forEach((blob, fileName) => storage.photos.set(fileName, blob));
  const persistPhotos = () => setStoredValue(PHOTOS_KEY, storage.photos);
  return {
    ...storage,
    storePhoto: (...args) => storage.storePhoto(...args).then(persistPhotos),
    writePhotoBase64: (...args) => storage.writePhotoBase64(...args).then(persistPhotos),
    deletePhoto: (...args) => storage.deletePhoto(...args).then(persistPhotos),
  };
}
