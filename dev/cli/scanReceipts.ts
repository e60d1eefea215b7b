import {parseArgs} from 'node:util';

import {scanReceiptFile} from '../node/scanReceiptFile';

const USAGE = 'Usage: npm run --silent scan:receipts -- [--locale en-US] FILE...';

async function scanReceipts(): Promise<void> {
  const {values, positionals: files} = parseArgs({
    options: {locale: {type: 'string', default: 'en-US'}},
    allowPositionals: true,
  });
  if (files.length === 0) {
    throw new Error('At least one FILE is required');
  }
  for (const file of files) {
    console.log(JSON.stringify(await scanReceiptFile(file, values.locale)));
  }
}

scanReceipts().catch((error: unknown) => {
  console.error(`${String(error)}\n${USAGE}`);
  process.exitCode = 2;
});
