import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {parseArgs} from 'node:util';

import {importBackup} from '@useCases/backup/importBackup';

import {createImportRequest} from '../node/createImportRequest';
import {createNodeServices} from '../node/createNodeServices';

const USAGE = 'Usage: npm run --silent inspect:archive -- FILE';

async function inspectArchive(): Promise<void> {
  const [filePath, ...otherArguments] = parseArgs({allowPositionals: true}).positionals;
  if (filePath === undefined || otherArguments.length > 0) {
    throw new Error(USAGE);
  }
  const request = await createImportRequest(filePath);
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'spentiment-archive-'));
  const services = await createNodeServices(dataDirectory);
  try {
    await importBackup(services, request);
    const rowCounts = await services.repository.backup.countRows();
    const photoFileNames = await services.fileStorage.listPhotoFileNames();
    console.log(JSON.stringify({...rowCounts, photos: photoFileNames.length}, null, 2));
  } finally {
    await services.repository.close();
    await rm(dataDirectory, {recursive: true});
  }
}

inspectArchive().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
