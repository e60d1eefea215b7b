import {advanceBill} from '@useCases/bills/advanceBill';
import {deleteBill} from '@useCases/bills/deleteBill';
import {updateBill} from '@useCases/bills/updateBill';

import {
  cloneJournal,
  createJournal,
  editExpense,
  exportArchive,
  importArchive,
} from '../../support/backupBuilders';
import {addBill, addPastPayments} from '../../support/billBuilders';

it('links the payments of a deleted bill that is brought back', async () => {
  const services = await createJournal();
  const bill = await addBill(services);
  const [payment] = await addPastPayments(services, bill, ['45.00']);
  const archive = await exportArchive(services);
  await deleteBill(services, bill.id);

  await importArchive(services, archive, {shouldRestoreDeleted: true});

  expect(await services.repository.expenses.getById(payment.id)).toMatchObject({billId: bill.id});
});

describe('when autopay catches up in a copy after the user has edited the original', () => {
  const paymentId = 'autopay-streaming-2027-01-05';
  let repository;

  beforeAll(async () => {
    const original = await createJournal();
    await addBill(original, {id: 'streaming', autopay: true, nextDueDate: '2027-01-05'});
    const copy = await cloneJournal(original);
    await advanceBill(original, 'streaming');
    await editExpense(original, paymentId, {amount: '17.99'});
    await updateBill(original, {id: 'streaming', active: false});
    await advanceBill(copy, 'streaming');

    await importArchive(copy, await exportArchive(original));
    repository = copy.repository;
  });

  it('keeps the edit of the payment', async () => {
    expect(await repository.expenses.getById(paymentId)).toMatchObject({amount: '17.99'});
  });

  it('keeps the edit of the bill', async () => {
    expect(await repository.bills.getById('streaming')).toMatchObject({active: false});
  });
});
