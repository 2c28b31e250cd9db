import { calculateYearlySavingPercent, describeTerms, listBenefits } from './paywallWording';

function createProduct(id, amount) {
  return { id, amount, displayPrice: `${amount} €` };
}

test.each([
  [2.99, 19.99, 44],
  [2, 12, 50],
  [1, 11.95, null],
  [1, 15, null],
])('%d a month and %d a year give a saving of %p percent', (monthlyAmount, yearlyAmount, expected) => {
  const products = [createProduct('monthly', monthlyAmount), createProduct('yearly', yearlyAmount)];
  expect(calculateYearlySavingPercent(products)).toBe(expected);
});

test('no saving is claimed without a monthly price', () => {
  expect(calculateYearlySavingPercent([createProduct('yearly', 20)])).toBeNull();
});

test.each([
  ['monthly', '5 € a month, renews until you cancel. No trial.'],
  ['yearly', '5 € a year, renews until you cancel. No trial.'],
  ['lifetime', '5 € once, nothing renews. No trial.'],
])('the terms of %s state the store price and the renewal', (productId, expected) => {
  expect(describeTerms(createProduct(productId, 5))).toBe(expected);
});

test('the requested benefit comes first', () => {
  expect(listBenefits('report')[0]).toMatchObject({ title: 'Unlimited vet reports', isRequested: true });
});
