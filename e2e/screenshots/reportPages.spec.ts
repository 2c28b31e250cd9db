import { test } from '@playwright/test';
import { mkdirSync, writeFileSync } from 'node:fs';

import { PAPERS, printReportCase, REPORT_CASES } from '../support/reportCases';

test.use({ viewport: { width: 900, height: 1200 } });

test('The report page, as a PDF and in colour and greyscale', async ({ page }) => {
  mkdirSync('screenshots', { recursive: true });
  for (const [paperName, { regionCode }] of Object.entries(PAPERS)) {
    for (const [caseName, reportCase] of Object.entries(REPORT_CASES)) {
      const path = `screenshots/report-page-${caseName.replace(/\W+/g, '-')}.${paperName}`;
      writeFileSync(`${path}.pdf`, await printReportCase(page, reportCase, regionCode));
      await page.locator('.page').screenshot({ path: `${path}.png` });
      await page
        .locator('.page')
        .screenshot({ path: `${path}.greyscale.png`, style: 'html { filter: grayscale(1) }' });
    }
  }
});
