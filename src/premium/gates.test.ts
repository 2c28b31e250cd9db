import { seedCat } from '../../dev/scenarios/seedCat';
import { exportText } from '../../test/backupData';
import { createTestContext } from '../../test/createTestContext';
import { createDocument } from '../../test/fakes/documentPicker';
import { grantPremium, lapsePremium } from '../../test/grantPremium';
import { parseBackup } from '../backup/parseBackup';
import { restoreBackup } from '../backup/restoreBackup';
import { addCat, deleteCat, switchToMaintain, updateCat } from '../cats/catCommands';
import { listCats } from '../cats/catRepository';
import { archiveCat, unarchiveCat } from '../cats/switcher/archiveCommands';
import { logWeight } from '../weight/weightCommands';
import { FREE_REPORT_USED } from './entitlement';
import { GATED_FEATURES, isCatEditable, isFeatureAllowed } from './gates';

const WEIGH_IN = { date: '2027-01-10', weightKg: 4.1, note: null };

let context;
beforeEach(async () => {
  context = await createTestContext();
});

async function listAllowedFeatures() {
  const cats = await context.database.read(listCats);
  return GATED_FEATURES.filter((feature) => isFeatureAllowed(context.preferences, cats, feature));
}

async function listEditableNames() {
  const cats = await context.database.read(listCats);
  return cats.filter((cat) => isCatEditable(context.preferences, cats, cat)).map(({ name }) => name);
}

function readRecords() {
  return context.database.read(async (reader) => [
    await reader.getAll('SELECT * FROM weightEntries'),
    await reader.getAll('SELECT * FROM bcsEntries'),
    await reader.getAll('SELECT * FROM meals'),
  ]);
}

function createInput({ name, sex, birthDate, neutered, neuterDate, lifeStage, lifeStageManual, goal }) {
  const profile = { name, sex, birthDate, neutered, neuterDate, lifeStage, lifeStageManual, goal };
  return { profile: { ...profile, targetWeightKg: null, kcalOverride: null }, weightKg: 4, photo: null };
}

describe('the free tier', () => {
  test('allows the first cat and the first report', async () => {
    expect(await listAllowedFeatures()).toEqual(['addCat', 'report']);
  });

  test('allows no gated feature once both are used', async () => {
    await seedCat(context);
    await context.preferences.set(FREE_REPORT_USED, true);
    expect(await listAllowedFeatures()).toEqual([]);
  });

  test('refuses to write a second cat', async () => {
    const cat = await seedCat(context);
    await expect(addCat(context, createInput(cat))).rejects.toMatchObject({
      userMessage: 'A second cat needs Premium.',
    });
  });
});

test('premium allows every feature', async () => {
  await seedCat(context);
  await context.preferences.set(FREE_REPORT_USED, true);
  await grantPremium(context);
  expect(await listAllowedFeatures()).toEqual(GATED_FEATURES);
});

test('a backup from a premium phone changes neither the entitlement nor the free report', async () => {
  const premiumContext = await createTestContext();
  await seedCat(premiumContext);
  await grantPremium(premiumContext);
  await context.preferences.set(FREE_REPORT_USED, true);

  await restoreBackup(context, await parseBackup(createDocument(await exportText(premiumContext))));

  expect(await listAllowedFeatures()).toEqual([]);
});

describe('after a lapse', () => {
  let miso, biscuit;
  beforeEach(async () => {
    miso = await seedCat(context);
    biscuit = await seedCat(context, { name: 'Biscuit', mealDayCount: 2 });
    await seedCat(context, { name: 'Pixel' });
    await lapsePremium(context);
  });

  test('only the oldest cat is editable', async () => {
    expect(await listEditableNames()).toEqual(['Miso']);
  });

  test('archiving the oldest cat makes the next one editable', async () => {
    await archiveCat(context, miso.id);
    expect(await listEditableNames()).toEqual(['Biscuit']);
  });

  test.each([
    ['logWeight', () => logWeight(context, biscuit.id, WEIGH_IN)],
    ['updateCat', () => updateCat(context, biscuit.id, createInput(biscuit))],
    ['switchToMaintain', () => switchToMaintain(context, biscuit.id)],
  ])('%s is refused for a read-only cat', async (_name, runCommand) => {
    await expect(runCommand()).rejects.toMatchObject({
      userMessage: 'Biscuit is read-only without Premium. Nothing has been deleted.',
    });
  });

  test('a read-only cat is exported', async () => {
    expect(await exportText(context)).toContain('Biscuit');
  });

  test('a read-only cat can be archived', async () => {
    await archiveCat(context, biscuit.id);
    expect(await context.database.read(listCats)).toMatchObject([{}, { archived: true }, {}]);
  });

  test('a read-only cat can be deleted', async () => {
    await deleteCat(context, biscuit.id);
    expect(await context.database.read(listCats)).toMatchObject([{ name: 'Miso' }, { name: 'Pixel' }]);
  });

  test('a renewal makes every cat editable', async () => {
    await grantPremium(context);
    expect(await listEditableNames()).toEqual(['Miso', 'Biscuit', 'Pixel']);
  });
});

describe('an archived cat', () => {
  test('keeps its records', async () => {
    const cat = await seedCat(context, { mealDayCount: 2, scores: [{ daysAgo: 0, score: 5 }] });
    const expected = await readRecords();

    await archiveCat(context, cat.id);

    expect(await readRecords()).toEqual(expected);
  });

  test('does not count toward the free limit', async () => {
    const cat = await seedCat(context, { archived: true });
    await addCat(context, createInput({ ...cat, name: 'Biscuit' }));
    expect(await listEditableNames()).toEqual(['Biscuit']);
  });

  test('is read-only with premium too', async () => {
    const cat = await seedCat(context, { archived: true });
    await grantPremium(context);
    await expect(logWeight(context, cat.id, WEIGH_IN)).rejects.toThrow('read-only');
  });

  test('cannot be unarchived beside an active cat on the free tier', async () => {
    const cat = await seedCat(context, { archived: true });
    await seedCat(context, { name: 'Biscuit' });
    await expect(unarchiveCat(context, cat.id)).rejects.toThrow('requires the premium entitlement');
  });

  test('can be unarchived on the free tier if no cat is active', async () => {
    const cat = await seedCat(context, { archived: true });
    await unarchiveCat(context, cat.id);
    expect(await listEditableNames()).toEqual(['Miso']);
  });

  test('is unarchived without a refusal by two concurrent calls', async () => {
    const cat = await seedCat(context, { archived: true });
    await Promise.all([unarchiveCat(context, cat.id), unarchiveCat(context, cat.id)]);
    expect(await listEditableNames()).toEqual(['Miso']);
  });
});
