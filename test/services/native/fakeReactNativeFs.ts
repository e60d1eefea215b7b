/** react-native-fs over a temporary directory, with the stricter behavior of the two platforms. */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

// The space fails any call that passes a percent-encoded URI as a path.
export const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'spentiment files-'));
export const DocumentDirectoryPath = `${rootDirectory}/Documents`;
export const CachesDirectoryPath = `${rootDirectory}/Caches`;
export const TemporaryDirectoryPath = `${rootDirectory}/tmp/`;

export const fakeReactNativeFs = {
  DocumentDirectoryPath,
  CachesDirectoryPath,
  TemporaryDirectoryPath,
  mkdir: jest.fn(async directory => fs.mkdirSync(directory, {recursive: true})),
  exists: async filePath => fs.existsSync(filePath),
  unlink: async filePath => fs.rmSync(filePath, {recursive: true}),
  readdir: fs.promises.readdir,
  readDir: async directory =>
    fs.readdirSync(directory).map(name => ({name, path: path.join(directory, name)})),
  readFile: fs.promises.readFile,
  writeFile: fs.promises.writeFile,
  appendFile: fs.promises.appendFile,
  read: async (filePath, length, position, encoding) =>
    fs.readFileSync(filePath).toString(encoding, position, position + length),
  async moveFile(sourcePath, destinationPath) {
    fs.copyFileSync(sourcePath, destinationPath, fs.constants.COPYFILE_EXCL);
    fs.rmSync(sourcePath);
  },
};
