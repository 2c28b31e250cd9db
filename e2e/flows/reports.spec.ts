import { readFileSync } from 'node:fs';

import { expect, test } from '../support/app';

test('a report is generated, previewed and shared as a PDF', async ({ app, page }) => {
  await app.loadScenario('diet');
  await app.press('Reports', 'tab');
  await app.enterText('Note for the vet (optional)', '<b>&"Mia"');

  await app.press('Generate report');
  await expect(page.frameLocator('iframe[title="Report for Miso"]').getByText('<b>&"Mia"')).toBeVisible();
  const pendingDownload = page.waitForEvent('download');
  await app.press('Share');

  expect(readFileSync(await (await pendingDownload).path(), 'latin1')).toMatch(/^%PDF-/);
});
