import {buildMerchantField, buildReviewField, buildTotalField} from '@domain/receipts/reviewFields';

it.each([
  [0.49, 'flagged'],
  [0.5, 'clear'],
])('marks a field with confidence %d as %s', (confidence, expectedStatus) => {
  expect(buildReviewField('2024-03-02', confidence).status).toBe(expectedStatus);
});

it('marks a known merchant as clear at any confidence', () => {
  expect(buildMerchantField({name: 'Metro', match: 'exact'}, 0.2).status).toBe('clear');
});

it('flags a merchant that is known only by a prefix', () => {
  expect(buildMerchantField({name: 'Metro', match: 'prefix'}, 0.9).status).toBe('flagged');
});

it('pads a total to the fraction digits of its currency', () => {
  expect(buildTotalField('24', 0.9, 'USD')).toEqual({status: 'clear', value: '24.00'});
});

it('flags a total with more fraction digits than its currency', () => {
  expect(buildTotalField('24.50', 0.9, 'JPY')).toEqual({status: 'flagged', value: '25'});
});
