import {stat} from '@dr.pogodin/react-native-fs';
import {keepLocalCopy, pick, saveDocuments} from '@react-native-documents/picker';
import {nativeFileTransfer} from '@services/native/nativeFileTransfer';
import Share from 'react-native-share';

jest.mock('@dr.pogodin/react-native-fs', () => ({stat: jest.fn()}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const CANCELLATION = Object.assign(new Error('user canceled'), {code: 'OPERATION_CANCELED'});
const DOCUMENT = {uri: 'content://downloads/7', name: 'March/April.csv', size: 40};
const EXPORTED_FILE = {
  uri: 'file:///cache/a%20b.json',
  name: 'a b.json',
  mimeType: 'application/json',
};

beforeEach(() => jest.resetAllMocks());

describe('pickFile', () => {
  beforeEach(() => {
    pick.mockResolvedValue([DOCUMENT]);
    keepLocalCopy.mockResolvedValue([{status: 'success', localUri: 'file:///cache/1/document'}]);
    stat.mockResolvedValue({size: 40});
  });

  it('returns the local copy with the display name of the document', async () => {
    expect(await nativeFileTransfer.pickFile(40)).toEqual({
      uri: 'file:///cache/1/document',
      name: 'March/April.csv',
      byteCount: 40,
    });
  });

  it('returns null when the user cancels', async () => {
    pick.mockRejectedValue(CANCELLATION);

    expect(await nativeFileTransfer.pickFile(40)).toBeNull();
  });

  it('rejects an oversized document before copying it', async () => {
    await expect(nativeFileTransfer.pickFile(39)).rejects.toMatchObject({code: 'fileTooLarge'});

    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  it('rejects an oversized copy when the provider reports no size', async () => {
    pick.mockResolvedValue([{...DOCUMENT, size: null}]);

    await expect(nativeFileTransfer.pickFile(39)).rejects.toMatchObject({code: 'fileTooLarge'});
  });

  it('returns byteCount 0 for an empty document, which Android cannot copy', async () => {
    pick.mockResolvedValue([{...DOCUMENT, size: 0}]);
    keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'No data was copied'}]);

    expect(await nativeFileTransfer.pickFile(40)).toMatchObject({byteCount: 0});
  });

  it('rejects when the copy resolves with an error status', async () => {
    keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'ENOSPC'}]);

    await expect(nativeFileTransfer.pickFile(40)).rejects.toThrow('ENOSPC');
  });
});

describe('shareFile', () => {
  it('passes the file URI and its MIME type', async () => {
    Share.open.mockResolvedValue({success: true, message: 'OK'});

    await nativeFileTransfer.shareFile(EXPORTED_FILE);

    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/a%20b.json',
      type: 'application/json',
      failOnCancel: false,
    });
  });

  it.each([
    [{success: true, message: 'OK'}, 'completed'],
    [{success: false, dismissedAction: true, message: 'CANCELED'}, 'cancelled'],
  ])('maps %j to %s', async (response, expectedResult) => {
    Share.open.mockResolvedValue(response);

    expect(await nativeFileTransfer.shareFile(EXPORTED_FILE)).toBe(expectedResult);
  });
});

describe('saveFile', () => {
  beforeEach(() => saveDocuments.mockResolvedValue([{uri: 'content://downloads/8', error: null}]));

  it('requests a copy, because iOS otherwise moves the file', async () => {
    await nativeFileTransfer.saveFile(EXPORTED_FILE);

    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///cache/a%20b.json'],
      fileName: 'a b.json',
      mimeType: 'application/json',
      copy: true,
    });
  });

  it('returns completed when the document was written', async () => {
    expect(await nativeFileTransfer.saveFile(EXPORTED_FILE)).toBe('completed');
  });

  it('returns cancelled when the user cancels', async () => {
    saveDocuments.mockRejectedValue(CANCELLATION);

    expect(await nativeFileTransfer.saveFile(EXPORTED_FILE)).toBe('cancelled');
  });

  it('rejects when the response holds a write error', async () => {
    saveDocuments.mockResolvedValue([{uri: 'content://downloads/8', error: 'No output stream'}]);

    await expect(nativeFileTransfer.saveFile(EXPORTED_FILE)).rejects.toThrow('No output stream');
  });
});
