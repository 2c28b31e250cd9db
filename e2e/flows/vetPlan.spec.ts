import { expect, test } from '../support/app';

const WEIGH_INS = [
  ['2027-01-31', '6.82'],
  ['2027-02-21', '6.66'],
  ['2027-03-14', '6.48'],
  ['2027-04-10', '6.3'],
];

test('three months on a plan from the vet end in a report', async ({ app, page }) => {
  await app.seedCat({ weighIns: [{ daysAgo: 0, weightKg: 7 }] });
  await app.press(/Target 360 kcal/);
  await app.press('Change the plan');
  await app.press('Lose', 'radio');
  await app.enterText('Target weight (optional) in kg', '5.5');
  await app.enterText('Vet’s daily calories (optional) in kcal', '205');
  await app.press('Save');
  await app.expectText('Target 205 kcal');

  for (const [date, weight] of WEIGH_INS) {
    await app.setTime(`${date}T09:00:00`);
    await app.press('Log weight');
    await app.enterText('Weight in kg', weight);
    await app.press('Save');
    await app.press('Log meal');
    await app.press(/Typical dry/);
    await app.enterText('Amount in g', '55');
    await app.press('Save');
  }

  await app.press('Weight', 'tab');
  await app.expectText(/Losing about 0\.8% a week/);
  await app.expectNoAxeViolations();

  await app.press('Reports', 'tab');
  await app.press('Generate report');
  const report = page.frameLocator('iframe').locator('body');
  await expect(report).toContainText('205 kcal');
  await expect(report).toContainText('100%');
});
