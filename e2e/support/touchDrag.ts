import type { Page } from '@playwright/test';

type Position = { x: number; y: number };

const STEP_COUNT = 12;
const STEP_DELAY_MS = 10;

/** Drags one finger from `start` to `end` with trusted touch events, which Playwright's own API lacks. */
export async function dragByTouch(page: Page, start: Position, end: Position, holdMs = 0): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    const share = step / STEP_COUNT;
    const position = { x: start.x + (end.x - start.x) * share, y: start.y + (end.y - start.y) * share };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [position] });
    await page.waitForTimeout(STEP_DELAY_MS);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
