import * as fileSystem from '@dr.pogodin/react-native-fs';

import type {FileStorage} from '../FileStorage';
import {encodePhoto} from './encodePhoto';
import {createDataDirectory, DATA_DIRECTORY, joinPath, toFilePath, toFileUri} from './filePaths';

const PHOTO_DIRECTORY = `${DATA_DIRECTORY}/photos`;

/** On Android, react-native-share can share only from the cache directory. */
const EXPORT_DIRECTORY = `${fileSystem.CachesDirectoryPath}/exports`;

/**
 * The names under which libraries copy the user's files into the cache and temporary directories.
 * Other entries, such as the fonts that expo-asset unpacks, may be in use.
 */
const LIBRARY_COPY_PATTERNS = [
  /^ImageManipulator$/,
  // The image picker on Android.
  /^rn_image_picker_lib_temp_/,
  // A UUID: the document picker, and the image picker on iOS.
  /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/i,
  // The system document picker on iOS.
  /-Inbox$/,
];

function getPhotoPath(fileName: string): string {
  return joinPath(PHOTO_DIRECTORY, fileName);
}

async function createPhotoDirectory(): Promise<void> {
  await createDataDirectory();
  await fileSystem.mkdir(PHOTO_DIRECTORY);
}

async function deleteIfExists(path: string): Promise<void> {
  if (await fileSystem.exists(path)) {
    await fileSystem.unlink(path);
  }
}

function isLibraryCopy(fileName: string): boolean {
  return LIBRARY_COPY_PATTERNS.some(pattern => pattern.test(fileName));
}

/** The image picker's copy of a photo still has its location metadata. */
async function deletePickerCopy(sourceUri: string): Promise<void> {
  if (isLibraryCopy(sourceUri.slice(sourceUri.lastIndexOf('/') + 1))) {
    await deleteIfExists(toFilePath(sourceUri));
  }
}

async function deleteLibraryCopies(directory: string): Promise<void> {
  for (const entry of await fileSystem.readDir(directory)) {
    if (isLibraryCopy(entry.name)) {
      await fileSystem.unlink(entry.path);
    }
  }
}

export const nativeFileStorage: FileStorage = {
  async storePhoto(sourceUri, fileName) {
    const photoPath = getPhotoPath(fileName);
    const encodedUri = await encodePhoto(sourceUri).finally(() => deletePickerCopy(sourceUri));
    await createPhotoDirectory();
    // On iOS, moveFile rejects when the destination exists.
    await deleteIfExists(photoPath);
    await fileSystem.moveFile(toFilePath(encodedUri), photoPath);
  },

  getPhotoUri: fileName => toFileUri(getPhotoPath(fileName)),

  async listPhotoFileNames() {
    await createPhotoDirectory();
    return fileSystem.readdir(PHOTO_DIRECTORY);
  },

  readPhotoBase64: async fileName => fileSystem.readFile(getPhotoPath(fileName), 'base64'),

  async writePhotoBase64(fileName, base64) {
    await createPhotoDirectory();
    await fileSystem.writeFile(getPhotoPath(fileName), base64, 'base64');
  },

  deletePhoto: async fileName => deleteIfExists(getPhotoPath(fileName)),

  async createTemporaryFile(fileName) {
    const path = joinPath(EXPORT_DIRECTORY, fileName);
    await fileSystem.mkdir(EXPORT_DIRECTORY);
    await fileSystem.writeFile(path, '', 'base64');
    return toFileUri(path);
  },

  appendBase64: (fileUri, base64) => fileSystem.appendFile(toFilePath(fileUri), base64, 'base64'),

  readBase64: (fileUri, byteOffset, byteCount) =>
    fileSystem.read(toFilePath(fileUri), byteCount, byteOffset, 'base64'),

  async deleteTemporaryFiles() {
    await deleteIfExists(EXPORT_DIRECTORY);
    await deleteLibraryCopies(fileSystem.CachesDirectoryPath);
    await deleteLibraryCopies(fileSystem.TemporaryDirectoryPath);
  },
};
