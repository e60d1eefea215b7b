import {
  cloneJournal,
  createJournal,
  exportArchive,
  previewArchive,
  readStoredState,
} from '../../support/backupBuilders';
import {addExpense} from '../../support/builders';
import {seedEveryTable} from '../../support/seedEveryTable';

let source;
let target;

beforeEach(async () => {
  source = await createJournal();
  target = await createJournal();
});

describe('the preview', () => {
  it('changes nothing', async () => {
    await seedEveryTable(source);
    const previousState = await readStoredState(target);

    await previewArchive(target, await exportArchive(source));

    expect(await readStoredState(target)).toEqual(previousState);
  });

  it('recognises an archive of another journal', async () => {
    await addExpense(target);

    expect(await previewArchive(target, await exportArchive(source))).toMatchObject({
      target: 'otherJournal',
    });
  });

  it('treats a restored journal as the same journal', async () => {
    await addExpense(source);
    const clone = await cloneJournal(source);

    expect(await previewArchive(source, await exportArchive(clone))).toMatchObject({
      target: 'sameJournal',
    });
  });
});
