import {DocumentDirectoryPath, mkdir} from '@dr.pogodin/react-native-fs';

const FILE_URI_PREFIX = 'file://';

/** Holds the database and the photos. */
export const DATA_DIRECTORY = `${DocumentDirectoryPath}/data`;

/** Creates DATA_DIRECTORY if it is missing, and excludes all that it holds from iCloud backups. */
export function createDataDirectory(): Promise<void> {
  return mkdir(DATA_DIRECTORY, {NSURLIsExcludedFromBackupKey: true});
}

/** Throws when `fileName` would resolve to anything but a direct child of `directory`. */
export function joinPath(directory: string, fileName: string): string {
  if (['', '.', '..'].includes(fileName) || fileName.includes('/')) {
    throw new Error('fileName must be a single path segment');
  }
  return `${directory}/${fileName}`;
}

export function toFileUri(path: string): string {
  return FILE_URI_PREFIX + path.split('/').map(encodeURIComponent).join('/');
}

/** react-native-fs accepts a `file://` URI but does not percent-decode it. */
export function toFilePath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(FILE_URI_PREFIX, ''));
}
