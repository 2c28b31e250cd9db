import { exportText, populateContext } from '../../test/backupData';
import { createTestContext } from '../../test/createTestContext';
import { createDocument } from '../../test/fakes/documentPicker';
import { parseBackup } from './parseBackup';

let validText;

beforeAll(async () => {
  const context = await createTestContext();
  await populateContext(context);
  validText = await exportText(context);
});

function editBackup(edit) {
  const backup = JSON.parse(validText);
  edit(backup, backup.cats[0]);
  return JSON.stringify(backup);
}

function getErrorMessage(text) {
  return parseBackup(createDocument(text)).catch((error) => error.userMessage);
}

function reverseKeys(_key, value) {
  return value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test.each([
  ['a byte order mark', (text) => `\uFEFF${text}`],
  ['indentation and CRLF', (text) => JSON.stringify(JSON.parse(text), null, '\t').replaceAll('\n', '\r\n')],
  ['another key order', (text) => JSON.stringify(JSON.parse(text), reverseKeys)],
  ['an unknown key in a record', () => editBackup((_, cat) => (cat.meals[0]['kcal) --'] = 1))],
])('a backup with %s parses the same', async (_title, rewriteText) => {
  expect(await parseBackup(createDocument(rewriteText(validText)))).toEqual(JSON.parse(validText));
});

test('a truncated backup is called incomplete', async () => {
  expect(await getErrorMessage(validText.slice(0, -20))).toContain('incomplete or damaged');
});

test.each(['{"name":"other"}', '[]', 'null', '', 'date,weight'])(
  'the text "%s" is not a backup',
  async (text) => {
    expect(await getErrorMessage(text)).toContain('not a Tabbyweight backup');
  },
);

test('a file over 100 MB is refused before it is read', async () => {
  const readText = jest.fn();
  await expect(parseBackup({ sizeBytes: 100_000_001, readText })).rejects.toMatchObject({
    userMessage: expect.stringContaining('100 MB'),
  });
  expect(readText).not.toHaveBeenCalled();
});

test.each([
  ['a newer format', (backup) => (backup.formatVersion = 2), 'newer version of Tabbyweight'],
  [
    'a weight out of range',
    (_, cat) => (cat.weightEntries[1].weightKg = 58),
    '“cats › no. 1 › weightEntries › no. 2 › weightKg” must be from 0.2 to 15',
  ],
  ['an impossible date', (_, cat) => (cat.meals[0].date = '2027-02-30'), 'date” must be a date'],
  ['a missing field', (_, cat) => delete cat.profile.sex, 'sex” is missing'],
  ['a cat without a weigh-in', (_, cat) => (cat.weightEntries = []), 'must have at least one entry'],
  ['an unknown unit', (backup) => (backup.settings.weightUnit = 'stone'), 'must be one of kg, lb'],
  ['a duplicate id', (_, cat) => cat.meals.push(cat.meals[0]), 'more than once'],
  ['a dangling food', (backup) => (backup.foods = []), 'refers to a food that is not in the file'],
  ['a dangling photo', (backup) => (backup.photos = []), 'refers to a photo that is not in the file'],
  ['a damaged photo', (backup) => (backup.photos[0].base64 = 'a!b='), 'must be base64'],
])('the error for %s names the cause', async (_title, edit, expected) => {
  expect(await getErrorMessage(editBackup(edit))).toContain(expected);
});

test.each(['../a.jpg', '/a.jpg', '..\\a.jpg', '%2e%2e%2fa.jpg', '.jpg', 'file:a.jpg'])(
  'the photo name %s is refused',
  async (fileName) => {
    expect(await getErrorMessage(editBackup((backup) => (backup.photos[0].fileName = fileName)))).toContain(
      'plain file name',
    );
  },
);

test('a backup cannot set the entitlement', async () => {
  const text = editBackup((backup) => (backup.settings['premium.entitlement'] = { premium: true }));
  expect((await parseBackup(createDocument(text))).settings).toEqual(JSON.parse(validText).settings);
});
