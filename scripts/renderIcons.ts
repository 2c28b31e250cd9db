import { chromium } from '@playwright/test';
import path from 'node:path';

import { CAT_MARK, FACE_SIZE } from '../src/components/artwork/catFacePaths';
import { COATS } from '../src/components/artwork/illustrationColors';
import { DARK_COLORS, LIGHT_COLORS } from '../src/theme/tokens';
import { findChromium } from './findChromium';

type Icon = {
  fileName: string;
  size: number;
  /** The side of the mark's view box as a fraction of `size`. */
  markScale: number;
  color: string;
  /** Omitted for a transparent image. */
  backgroundColor?: string;
};

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');

/** Keeps the ear tips inside the safe zone of an adaptive icon, a circle of 66/108 of its side. */
const ADAPTIVE_MARK_SCALE = 0.5;

const ICONS: Icon[] = [
  {
    fileName: 'icon.png',
    size: 1024,
    markScale: 0.76,
    color: COATS.ginger.fur,
    backgroundColor: LIGHT_COLORS.primary,
  },
  {
    fileName: 'adaptive-foreground.png',
    size: 1024,
    markScale: ADAPTIVE_MARK_SCALE,
    color: COATS.ginger.fur,
  },
  { fileName: 'adaptive-monochrome.png', size: 1024, markScale: ADAPTIVE_MARK_SCALE, color: 'white' },
  { fileName: 'notification.png', size: 96, markScale: 1, color: 'white' },
  { fileName: 'splash-light.png', size: 1024, markScale: 1, color: LIGHT_COLORS.primary },
  { fileName: 'splash-dark.png', size: 1024, markScale: 1, color: DARK_COLORS.primary },
];

/** The features are masked out, not painted, because Android reads only the alpha channel of some icons. */
function createIconHtml({ markScale, color, backgroundColor = 'transparent' }: Icon): string {
  const side = FACE_SIZE / markScale;
  const origin = (FACE_SIZE - side) / 2;
  const lines = CAT_MARK.lines.map(({ d, width }) => `<path d="${d}" stroke-width="${width}" />`);
  return `
    <body style="margin: 0; background: ${backgroundColor}">
      <svg viewBox="${origin} ${origin} ${side} ${side}" style="display: block">
        <mask id="mark">
          <path d="${CAT_MARK.silhouette}" fill="white" />
          <path d="${CAT_MARK.cutouts}" fill="black" />
          <g fill="none" stroke="black" stroke-linecap="round" stroke-linejoin="round">${lines.join('')}</g>
        </mask>
        <rect width="${FACE_SIZE}" height="${FACE_SIZE}" fill="${color}" mask="url(#mark)" />
      </svg>
    </body>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-background-networking'],
  });
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await page.setViewportSize({ width: icon.size, height: icon.size });
      await page.setContent(createIconHtml(icon));
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, icon.fileName),
        omitBackground: icon.backgroundColor === undefined,
      });
      console.log(`${icon.fileName}: ${icon.size} x ${icon.size}`);
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
