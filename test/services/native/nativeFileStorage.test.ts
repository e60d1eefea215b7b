import fs from 'node:fs';
import {pathToFileURL} from 'node:url';

import {encodePhoto} from '@services/native/encodePhoto';
import {nativeFileStorage} from '@services/native/nativeFileStorage';

import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  fakeReactNativeFs,
  rootDirectory,
  TemporaryDirectoryPath,
} from './fakeReactNativeFs';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeReactNativeFs').fakeReactNativeFs);
jest.mock('@services/native/encodePhoto', () => ({encodePhoto: jest.fn()}));

function mockEncodedPhoto(base64) {
  const encodedPath = `${CachesDirectoryPath}/encoded.jpg`;
  fs.writeFileSync(encodedPath, base64, 'base64');
  encodePhoto.mockResolvedValue(pathToFileURL(encodedPath).href);
}

beforeEach(() => {
  jest.clearAllMocks();
  fs.mkdirSync(CachesDirectoryPath, {recursive: true});
  fs.mkdirSync(TemporaryDirectoryPath, {recursive: true});
});

afterEach(() => fs.rmSync(rootDirectory, {recursive: true}));

describe('photos', () => {
  it('stores the encoded image', async () => {
    mockEncodedPhoto('AQID');

    await nativeFileStorage.storePhoto('file:///picked.heic', 'a.jpg');

    expect(await nativeFileStorage.readPhotoBase64('a.jpg')).toBe('AQID');
  });

  it("deletes the picker's copy of the original", async () => {
    const sourcePath = `${CachesDirectoryPath}/rn_image_picker_lib_temp_1.jpg`;
    fs.writeFileSync(sourcePath, 'original');
    mockEncodedPhoto('AQID');

    await nativeFileStorage.storePhoto(pathToFileURL(sourcePath).href, 'a.jpg');

    expect(fs.existsSync(sourcePath)).toBe(false);
  });

  it('replaces a photo that has the same fileName', async () => {
    await nativeFileStorage.writePhotoBase64('a.jpg', 'AAAA');
    mockEncodedPhoto('AQID');

    await nativeFileStorage.storePhoto('file:///picked.heic', 'a.jpg');

    expect(await nativeFileStorage.readPhotoBase64('a.jpg')).toBe('AQID');
  });

  it('keeps the stored photo when its replacement cannot be decoded', async () => {
    await nativeFileStorage.writePhotoBase64('a.jpg', 'AAAA');
    encodePhoto.mockRejectedValue(new Error('Cannot decode'));

    await expect(nativeFileStorage.storePhoto('file:///a.txt', 'a.jpg')).rejects.toThrow('decode');

    expect(await nativeFileStorage.readPhotoBase64('a.jpg')).toBe('AAAA');
  });

  it('excludes the parent directory from iCloud backups', async () => {
    await nativeFileStorage.writePhotoBase64('a.jpg', 'AQID');

    expect(fakeReactNativeFs.mkdir).toHaveBeenCalledWith(`${DocumentDirectoryPath}/data`, {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  it('returns a percent-encoded file URI', () => {
    const expectedUri = pathToFileURL(`${DocumentDirectoryPath}/data/photos/a.jpg`).href;

    expect(nativeFileStorage.getPhotoUri('a.jpg')).toBe(expectedUri);
  });

  it('lists no photos on a new installation', async () => {
    expect(await nativeFileStorage.listPhotoFileNames()).toEqual([]);
  });

  it('deletes only the named photo', async () => {
    await nativeFileStorage.writePhotoBase64('a.jpg', 'AQID');
    await nativeFileStorage.writePhotoBase64('b.jpg', 'AQID');

    await nativeFileStorage.deletePhoto('a.jpg');

    expect(await nativeFileStorage.listPhotoFileNames()).toEqual(['b.jpg']);
  });

  it('resolves when the photo to delete does not exist', async () => {
    await expect(nativeFileStorage.deletePhoto('a.jpg')).resolves.toBeUndefined();
  });

  it.each(['../x', '..', '.', '', 'a/b.jpg'])('rejects the fileName %j', async fileName => {
    await expect(nativeFileStorage.writePhotoBase64(fileName, 'AQID')).rejects.toThrow(
      'fileName must be a single path segment',
    );
  });
});

describe('temporary files', () => {
  it.each(['backup.json', 'José 100% #1?.json'])('reads a byte range of %s', async fileName => {
    const uri = await nativeFileStorage.createTemporaryFile(fileName);
    await nativeFileStorage.appendBase64(uri, btoa('abc'));
    await nativeFileStorage.appendBase64(uri, btoa('defg'));

    expect(atob(await nativeFileStorage.readBase64(uri, 2, 3))).toBe('cde');
  });

  it('truncates an existing file', async () => {
    const uri = await nativeFileStorage.createTemporaryFile('backup.json');
    await nativeFileStorage.appendBase64(uri, btoa('abc'));

    await nativeFileStorage.createTemporaryFile('backup.json');

    expect(fs.readFileSync(`${CachesDirectoryPath}/exports/backup.json`, 'utf8')).toBe('');
  });

  it('deletes exported files', async () => {
    await nativeFileStorage.createTemporaryFile('backup.json');

    await nativeFileStorage.deleteTemporaryFiles();

    expect(fs.readdirSync(CachesDirectoryPath)).toEqual([]);
  });

  it.each([
    ['rn_image_picker_lib_temp_1.jpg', CachesDirectoryPath],
    ['ImageManipulator', CachesDirectoryPath],
    ['3f2b8c1e-7a44-4d0b-9c55-0e6f1a2b3c4d', CachesDirectoryPath],
    ['3F2B8C1E-7A44-4D0B-9C55-0E6F1A2B3C4D.jpg', TemporaryDirectoryPath],
    ['app.spentiment-Inbox', TemporaryDirectoryPath],
  ])('deletes the library copy %s', async (name, directory) => {
    fs.writeFileSync(`${directory}/${name}`, '');

    await nativeFileStorage.deleteTemporaryFiles();

    expect(fs.readdirSync(directory)).toEqual([]);
  });

  it('keeps the assets that expo-asset unpacked', async () => {
    fs.writeFileSync(`${CachesDirectoryPath}/ExponentAsset-1.ttf`, '');

    await nativeFileStorage.deleteTemporaryFiles();

    expect(fs.readdirSync(CachesDirectoryPath)).toEqual(['ExponentAsset-1.ttf']);
  });
});
