import {assertFileSize} from '@domain/fileSize';

export function createFakeFileTransfer({temporaryFiles}) {
  const exportedFiles = [];
  let pickedFile = null;

  async function recordExport({uri, name}) {
    exportedFiles.push({name, bytes: Buffer.from(await temporaryFiles.get(uri).arrayBuffer())});
    return 'completed';
  }

  return {
    exportedFiles,
    getLastExportedText: () => exportedFiles.at(-1).bytes.toString(),
    /** Sets the file that the picker returns. `content` is a string or a Buffer. */
    setPickedFile(name, content) {
      pickedFile = {name, blob: new Blob([content])};
    },
    async pickFile(maxByteCount) {
      if (!pickedFile) {
        return null;
      }
      const {name, blob} = pickedFile;
      assertFileSize(blob.size, maxByteCount);
      const uri = `memory:///picked/${name}`;
      temporaryFiles.set(uri, blob);
      return {uri, name, byteCount: blob.size};
    },
    shareFile: jest.fn(recordExport),
    saveFile: jest.fn(recordExport),
  };
}
