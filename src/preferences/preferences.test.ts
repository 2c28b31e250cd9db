import { createFakeKeyValueStorage } from '../../test/fakes/storage';
import { WEIGHT_UNIT } from '../settings/weightUnit';
import { loadPreferences } from './preferences';

test('a stored value is read after a restart', async () => {
  const storage = createFakeKeyValueStorage();
  await (await loadPreferences(storage)).set(WEIGHT_UNIT, 'lb');
  expect((await loadPreferences(storage)).get(WEIGHT_UNIT)).toBe('lb');
});

test('a stored value that fails its schema gives the default', async () => {
  const storage = createFakeKeyValueStorage();
  await storage.multiSet([[WEIGHT_UNIT.key, '"stone"']]);
  expect((await loadPreferences(storage)).get(WEIGHT_UNIT)).toBeNull();
});

test('a failed write keeps the previous value', async () => {
  const preferences = await loadPreferences({
    ...createFakeKeyValueStorage(),
    multiSet: () => Promise.reject(new Error('Disk full')),
  });
  await expect(preferences.set(WEIGHT_UNIT, 'lb')).rejects.toThrow('Disk full');
  expect(preferences.get(WEIGHT_UNIT)).toBeNull();
});
