import {writeSync} from 'node:fs';
import path from 'node:path';

import {createNodeServices} from '../../dev/node/createNodeServices';
import {importCsvFile} from '../../dev/operations/importCsvFile';
import {addTextFile} from '../../dev/operations/operationInputs';
import {addExpense} from '../support/builders';
import {buildStatement} from '../support/csvBuilders';

const [workloadName, dataDirectory, importRowCount] = process.argv.slice(2);

const WORKLOADS = {
  save: (services, stepIndex) => addExpense(services, {id: `expense-${stepIndex}`, amount: '1.00'}),
  async import(services, stepIndex) {
    const rows = Array(Number(importRowCount)).fill(`${2000 + stepIndex}-01-15,Metro,-1.00`);
    await importCsvFile(services, await addTextFile(services, buildStatement(...rows)));
  },
  async migration(_services, stepIndex) {
    const {repository} = await createNodeServices(path.join(dataDirectory, String(stepIndex)));
    await repository.close();
  },
};

/** Repeats one workload until it is killed, and writes one byte after each acknowledged step. */
async function runWorkload() {
  const services = await createNodeServices(dataDirectory);
  for (let stepIndex = 0; ; stepIndex++) {
    await WORKLOADS[workloadName](services, stepIndex);
    writeSync(process.stdout.fd, '.');
  }
}

runWorkload();
