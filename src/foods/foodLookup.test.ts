import { openDatabaseWithFoods } from '../../test/foodFixtures';
import { createFoodLookup } from './foodLookup';

test.each([
  ['0036000291452', 'food'],
  ['036000291452', 'food'],
  ['4006381333931', undefined],
  ['not a barcode', undefined],
])('byBarcode(%j) resolves to id %s', async (code, expectedId) => {
  const lookup = createFoodLookup(await openDatabaseWithFoods([{ id: 'food', barcode: '0036000291452' }]));

  expect((await lookup.byBarcode(code))?.id).toBe(expectedId);
});
