import {createI18n} from '@i18n/createI18n';
import {formatReminder} from '@i18n/formatReminder';

import {buildStoredBill} from '../support/billBuilders';

const {t} = createI18n('en');
const rent = buildStoredBill({id: 'rent', name: 'Rent'});
const water = buildStoredBill({name: 'Water'});

function buildBillReminder(bills, date = '2027-06-07') {
  const notices = bills.map(bill => ({bill, date, dueDate: '2027-06-10'}));
  return {kind: 'bills', date, time: '09:00', notices};
}

it('names a single bill without its amount, and targets it', () => {
  expect(formatReminder(buildBillReminder([rent]), t, false)).toEqual({
    id: 'bills-2027-06-07',
    title: 'Rent',
    body: 'Due in 3 days.',
    date: '2027-06-07',
    time: '09:00',
    repeatsDaily: false,
    target: {screen: 'bill', billId: 'rent'},
  });
});

it.each([
  ['2027-06-09', 'Due tomorrow.'],
  ['2027-06-10', 'Due today.'],
  ['2027-06-11', 'It was due yesterday. Already paid? Tap to mark it.'],
])('describes 10 June on %s as "%s"', (date, expectedBody) => {
  expect(formatReminder(buildBillReminder([rent], date), t, false).body).toBe(expectedBody);
});

it('lists several bills and targets the list', () => {
  expect(formatReminder(buildBillReminder([rent, water]), t, false)).toMatchObject({
    title: '2 bills to look at',
    body: 'Rent, Water',
    target: {screen: 'bills'},
  });
});

it.each([
  ['one bill', [rent], {title: 'Bill reminder', body: 'Due in 3 days.'}],
  [
    'several bills',
    [rent, water],
    {title: '2 bills to look at', body: 'Open Spentiment to see them.'},
  ],
])('hides the name of %s on request', (_description, bills, expectedTexts) => {
  expect(formatReminder(buildBillReminder(bills), t, true)).toMatchObject(expectedTexts);
});

it('repeats the daily reminder and targets Today', () => {
  expect(
    formatReminder({kind: 'daily', date: '2027-06-01', time: '21:00'}, t, false),
  ).toMatchObject({repeatsDaily: true, target: {screen: 'today'}});
});
