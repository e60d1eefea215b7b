import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import Database from 'better-sqlite3';

import {createNodeServices} from '../../dev/node/createNodeServices';
import {createRandom} from '../../dev/scenarios/random';

/** `npm run test:crash` raises it to 100. */
const KILL_COUNT = Number(process.env.KILL_COUNT ?? 3);
const IMPORT_ROW_COUNT = 1500;
const random = createRandom(20_270_109);
const KILL_DELAYS_MS = Array.from({length: KILL_COUNT}, () => random.nextInteger(0, 150));

let dataDirectory;

beforeEach(() => {
  dataDirectory = mkdtempSync(path.join(tmpdir(), 'spentiment-crash-'));
});

afterEach(() => rmSync(dataDirectory, {recursive: true}));

/** Kills the worker `delayMs` after its first step. Returns how many steps it had acknowledged. */
async function killWorker(workloadName, delayMs) {
  const workerArguments = [
    path.join(__dirname, 'crashWorker.ts'),
    workloadName,
    dataDirectory,
    IMPORT_ROW_COUNT,
  ];
  const worker = spawn(process.execPath, ['--import', 'tsx', ...workerArguments], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let acknowledgedCount = 0;
  worker.stdout.on('data', bytes => (acknowledgedCount += bytes.length));
  worker.stdout.once('data', () => setTimeout(() => worker.kill('SIGKILL'), delayMs));
  const [, signal] = await once(worker, 'close');
  expect(signal).toBe('SIGKILL');
  return acknowledgedCount;
}

/** Opens the journal as the app does, then inspects its file. */
async function inspectJournal(directory) {
  const {repository} = await createNodeServices(directory);
  await repository.close();
  const database = new Database(path.join(directory, 'spentiment.sqlite'));
  const state = database
    .prepare(
      `SELECT (SELECT group_concat(integrity_check) FROM pragma_integrity_check) AS integrity,
        (SELECT count(*) FROM categories) AS categoryCount,
        (SELECT count(*) FROM expenses) AS expenseCount,
        (SELECT total(expenseCount) FROM dailyTotals) AS totalledCount`,
    )
    .get();
  database.close();
  return state;
}

describe.each(KILL_DELAYS_MS)('after SIGKILL at %i ms', delayMs => {
  it.each([
    ['save', 1],
    ['import', IMPORT_ROW_COUNT],
  ])('has every acknowledged %s and no partial one', async (workloadName, rowsPerStep) => {
    const acknowledgedCount = await killWorker(workloadName, delayMs);

    const {expenseCount, ...state} = await inspectJournal(dataDirectory);

    expect(state).toMatchObject({integrity: 'ok', totalledCount: expenseCount});
    expect([acknowledgedCount, acknowledgedCount + 1]).toContain(expenseCount / rowsPerStep);
  });

  it('completes the interrupted migration', async () => {
    const acknowledgedCount = await killWorker('migration', delayMs);

    const state = await inspectJournal(path.join(dataDirectory, String(acknowledgedCount)));

    expect(state).toMatchObject({integrity: 'ok', categoryCount: 12});
  });
});
