import type { App } from './app';

const RENDER_DELAY_MS = 350;

const VARIANTS = {
  dark: { colorScheme: 'dark', width: 390, height: 844, textScale: 1 },
  narrow: { colorScheme: 'light', width: 320, height: 640, textScale: 1 },
  largeText: { colorScheme: 'light', width: 320, height: 640, textScale: 2 },
  light: { colorScheme: 'light', width: 390, height: 844, textScale: 1 },
} as const;

type Options = {
  /** Overrides the viewport height, to show all of a long screen. */
  height?: number;
  /** Limits the capture to light and dark, for one of many similar states. */
  isBrief?: boolean;
};

/** Writes screenshots/<name>.<variant>.png for each variant, and runs axe. Ends in the default viewport. */
export async function captureScreen(app: App, name: string, { height, isBrief }: Options = {}) {
  const { page } = app;
  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    if (isBrief && variant.width !== VARIANTS.light.width) continue;
    await page.emulateMedia({ colorScheme: variant.colorScheme });
    await page.setViewportSize({
      width: variant.width,
      height: height ? height * variant.textScale : variant.height,
    });
    await page.evaluate((scale) => tabbyweight.setTextScale(scale), variant.textScale);
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.screenshot({ path: `screenshots/${name}.${variantName}.png` });
  }
  await app.expectNoAxeViolations();
  await page.setViewportSize({ width: VARIANTS.light.width, height: VARIANTS.light.height });
}
