import {parseArgs} from 'node:util';

import {importBackup} from '@useCases/backup/importBackup';

import {createImportRequest} from '../node/createImportRequest';
import {runWithTemporaryServices} from '../node/temporaryDirectory';

const USAGE = 'Usage: npm run --silent inspect:archive -- FILE';

async function inspectArchive(): Promise<void> {
  const [filePath, ...otherArguments] = parseArgs({allowPositionals: true}).positionals;
  if (filePath === undefined || otherArguments.length > 0) {
    throw new Error(USAGE);
  }
  const request = await createImportRequest(filePath);
  await runWithTemporaryServices(async services => {
    await importBackup(services, request);
    const rowCounts = await services.repository.backup.countRows();
    const photoFileNames = await services.fileStorage.listPhotoFileNames();
    console.log(JSON.stringify({...rowCounts, photos: photoFileNames.length}, null, 2));
  });
}

inspectArchive().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
