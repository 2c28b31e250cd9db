import LIBRARY_LICENSES from '../assets/licenses.json';
import { collectLicenses } from './collectLicenses';

test('assets/licenses.json matches the installed dependencies (update it with `npm run licenses`)', () => {
  expect(LIBRARY_LICENSES).toEqual(collectLicenses());
});
