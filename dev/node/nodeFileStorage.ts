import {
  appendFile,
  copyFile,
  mkdir,
  open,
  readdir,
  readFile,
  rm,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';

import type {FileStorage} from '@services/FileStorage';

/** Keeps photos in `dataDirectory`/photos and temporary files in `dataDirectory`/temporary. */
export async function createNodeFileStorage(dataDirectory: string): Promise<FileStorage> {
  const photoDirectory = path.join(dataDirectory, 'photos');
  const temporaryDirectory = path.join(dataDirectory, 'temporary');
  const getPhotoPath = (fileName: string) => path.join(photoDirectory, fileName);
  await mkdir(photoDirectory, {recursive: true});

  return {
    storePhoto: (sourceUri, fileName) => copyFile(fileURLToPath(sourceUri), getPhotoPath(fileName)),
    getPhotoUri: fileName => pathToFileURL(getPhotoPath(fileName)).href,
    listPhotoFileNames: () => readdir(photoDirectory),
    readPhotoBase64: fileName => readFile(getPhotoPath(fileName), 'base64'),
    writePhotoBase64: (fileName, base64) => writeFile(getPhotoPath(fileName), base64, 'base64'),
    deletePhoto: fileName => rm(getPhotoPath(fileName), {force: true}),

    async createTemporaryFile(fileName) {
      const filePath = path.join(temporaryDirectory, fileName);
      await mkdir(temporaryDirectory, {recursive: true});
      await writeFile(filePath, '');
      return pathToFileURL(filePath).href;
    },

    appendBase64: (fileUri, base64) => appendFile(fileURLToPath(fileUri), base64, 'base64'),

    async readBase64(fileUri, byteOffset, byteCount) {
      const file = await open(fileURLToPath(fileUri));
      try {
        const {buffer, bytesRead} = await file.read(
          Buffer.alloc(byteCount),
          0,
          byteCount,
          byteOffset,
        );
        return buffer.toString('base64', 0, bytesRead);
      } finally {
        await file.close();
      }
    },

    deleteTemporaryFiles: () => rm(temporaryDirectory, {recursive: true, force: true}),
  };
}
