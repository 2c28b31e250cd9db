import { seedCat } from '../../dev/scenarios/seedCat';
import { createTestContext } from '../../test/createTestContext';
import { grantPremium } from '../../test/grantPremium';
import { deleteCat } from '../cats/catCommands';
import { ENTITLEMENT } from '../premium/entitlement';
import { deleteBcsEntry, logBcs, restoreBcsEntry, updateBcsEntry } from './bcsCommands';
import { listBcsEntries } from './bcsRepository';

const INPUT = { date: '2027-01-10', score: 6, note: null, photo: null };
const PHOTO_INPUT = { ...INPUT, photo: { pickedUri: 'file:///cache/first.jpg' } };

/** A premium owner's cat with one entry that has a photo. */
async function createFixture() {
  const context = await createTestContext();
  await grantPremium(context);
  const cat = await seedCat(context);
  const listEntries = () => context.database.read((reader) => listBcsEntries(reader, cat.id));
  const endPremium = () => context.preferences.set(ENTITLEMENT, ENTITLEMENT.defaultValue);
  await logBcs(context, cat.id, PHOTO_INPUT);
  const [entry] = await listEntries();
  return { context, files: context.files, cat, entry, listEntries, endPremium };
}

test('lists entries by date, then by creation', async () => {
  const { context, cat, listEntries } = await createFixture();

  await logBcs(context, cat.id, { ...INPUT, score: 7 });
  await logBcs(context, cat.id, { ...INPUT, score: 8, date: '2026-12-01' });

  expect((await listEntries()).map(({ score }) => score)).toEqual([7, 6, 8]);
});

test('removes the file of a replaced photo', async () => {
  const { context, files, entry, listEntries } = await createFixture();

  await updateBcsEntry(context, entry, { ...INPUT, photo: { pickedUri: 'file:///cache/second.jpg' } });

  const [updatedEntry] = await listEntries();
  expect(updatedEntry.photoFile).not.toBe(entry.photoFile);
  expect(files.list('photos')).toEqual([updatedEntry.photoFile]);
});

test('removes the photo file with its entry', async () => {
  const { context, files, entry } = await createFixture();

  await deleteBcsEntry(context, entry);

  expect(files.list('photos')).toEqual([]);
});

test('restores a deleted entry with the content of its photo', async () => {
  const { context, files, entry, listEntries } = await createFixture();
  const originalContent = await files.read('photos', entry.photoFile, 'base64');

  await restoreBcsEntry(context, await deleteBcsEntry(context, entry));

  expect(await listEntries()).toEqual([entry]);
  expect(await files.read('photos', entry.photoFile, 'base64')).toBe(originalContent);
});

test('deletes and restores an entry whose photo file is missing', async () => {
  const { context, files, entry, listEntries } = await createFixture();
  files.remove('photos', entry.photoFile);

  await restoreBcsEntry(context, await deleteBcsEntry(context, entry));

  expect(await listEntries()).toEqual([entry]);
});

test('resolves to null for a second deletion', async () => {
  const { context, entry } = await createFixture();
  await deleteBcsEntry(context, entry);

  expect(await deleteBcsEntry(context, entry)).toBeNull();
});

test('removes the scores and photo files of a deleted cat', async () => {
  const { context, files, cat, listEntries } = await createFixture();

  await deleteCat(context, cat.id);

  expect(await listEntries()).toEqual([]);
  expect(files.list('photos')).toEqual([]);
});

test('rejects a new photo without premium', async () => {
  const { context, cat, endPremium } = await createFixture();
  await endPremium();

  await expect(logBcs(context, cat.id, PHOTO_INPUT)).rejects.toThrow('requires the premium entitlement');
});

test('rejects a score for a read-only cat', async () => {
  const { context } = await createFixture();
  const archivedCat = await seedCat(context, { archived: true });

  await expect(logBcs(context, archivedCat.id, INPUT)).rejects.toThrow('is read-only');
});
