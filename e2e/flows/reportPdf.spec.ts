import { expect, test, type Page } from '@playwright/test';

import { PAPERS, printReportCase, REPORT_CASES } from '../support/reportCases';

const MIN_CHART_HEIGHT_PX = 120;

test.use({ viewport: { width: 900, height: 1200 } });

/** Lists the size of each page in points. Chromium writes page objects uncompressed. */
function listPageSizes(pdf: Buffer) {
  const pageObjects = pdf
    .toString('latin1')
    .matchAll(/\/Type \/Page\b.*?\/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/gs);
  return [...pageObjects].map(([, width, height]) => ({ width: Number(width), height: Number(height) }));
}

/** Lists each text that leaves the page's margins or its section, or that overlaps another text. */
function findLayoutViolations(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const TOLERANCE_PX = 3;
    const pageElement = document.querySelector('.page')!;
    const bottomLimit =
      pageElement.getBoundingClientRect().bottom - parseFloat(getComputedStyle(pageElement).paddingBottom);
    const violations: string[] = [];
    const placedTexts: { text: string; box: DOMRect }[] = [];
    const walker = document.createTreeWalker(pageElement, NodeFilter.SHOW_TEXT);

    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const text = node.textContent!.trim().slice(0, 40);
      if (text === '') continue;
      const range = document.createRange();
      range.selectNodeContents(node);
      const section = node.parentElement!.closest('section, header, footer')!.getBoundingClientRect();
      const boxes = [...range.getClientRects()];
      for (const box of boxes) {
        const excess = Math.max(
          section.left - box.left,
          box.right - section.right,
          section.top - box.top,
          box.bottom - Math.min(section.bottom, bottomLimit),
        );
        if (excess > TOLERANCE_PX) violations.push(`"${text}" overflows by ${excess} px`);
        for (const other of placedTexts) {
          const overlapX = Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left);
          const overlapY = Math.min(box.bottom, other.box.bottom) - Math.max(box.top, other.box.top);
          if (Math.min(overlapX, overlapY) > TOLERANCE_PX)
            violations.push(`"${text}" overlaps "${other.text}"`);
        }
      }
      placedTexts.push(...boxes.map((box) => ({ text, box })));
    }
    return violations;
  });
}

for (const [paperName, paper] of Object.entries(PAPERS)) {
  for (const [caseName, reportCase] of Object.entries(REPORT_CASES)) {
    test(`${caseName}: prints completely on one ${paperName} page`, async ({ page }) => {
      const pdf = await printReportCase(page, reportCase, paper.regionCode);

      // Chromium rounds the paper size to its device pixels.
      expect(listPageSizes(pdf)).toEqual([
        { width: expect.closeTo(paper.width, -0.5), height: expect.closeTo(paper.height, -0.5) },
      ]);
      for (const text of reportCase.expectedTexts) await expect(page.locator('main')).toContainText(text);
      expect(await findLayoutViolations(page)).toEqual([]);
      expect((await page.locator('.chart').boundingBox())?.height).toBeGreaterThan(MIN_CHART_HEIGHT_PX);
    });
  }
}

test('the PDF embeds Figtree and needs no script or request', async ({ page }) => {
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  const pdf = await printReportCase(page, REPORT_CASES['markup in a name, a food and a note'], 'US');

  expect(pdf.toString('latin1')).toMatch(/\/FontName \/\w+\+Figtree/);
  await expect(page.locator('script, img, link')).toHaveCount(0);
  expect(requestedUrls.filter((url) => !url.startsWith('data:'))).toEqual([]);
});
