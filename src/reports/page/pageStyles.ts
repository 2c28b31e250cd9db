import type { EmbeddedFonts, PaperSize } from '../../services/pdfPrinter';
import { LIGHT_COLORS as COLORS } from '../../theme/tokens';
import { markup, type Markup } from './markup';
import { PIXELS_PER_POINT } from './paperSize';

// All lengths are CSS pixels.
const MARGIN_X = 46;
const MARGIN_Y = 38;
const COLUMN_GAP = 32;
/** Keeps a print engine's rounding from starting a blank second page. */
const HEIGHT_ALLOWANCE = 6;
export const BODY_FONT_SIZE = 12;
export const BODY_LINE_HEIGHT = 16;

export type PageLayout = { width: number; height: number; contentWidth: number; columnWidth: number };

export function getPageLayout(paperSize: PaperSize): PageLayout {
  const width = Math.floor(paperSize.width * PIXELS_PER_POINT);
  const contentWidth = width - 2 * MARGIN_X;
  return {
    width,
    height: Math.floor(paperSize.height * PIXELS_PER_POINT) - HEIGHT_ALLOWANCE,
    contentWidth,
    columnWidth: (contentWidth - COLUMN_GAP) / 2,
  };
}

function renderFontFace(weight: number, base64: string): Markup {
  // Base64 has no character that needs escaping.
  const source = { html: `url(data:font/ttf;base64,${base64})` };
  return markup`@font-face { font-family: Figtree; font-weight: ${weight}; font-display: swap; src: ${source}; }`;
}

/** The page has a fixed height, and only the weight chart shrinks, so text is never clipped. */
export function renderStyles(
  { width, height, columnWidth }: PageLayout,
  fonts: EmbeddedFonts | null,
): Markup {
  return markup`<style>
${fonts && [renderFontFace(400, fonts.regular), renderFontFace(600, fonts.semibold)]}
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { width: ${width}px; color: ${COLORS.text}; font: ${BODY_FONT_SIZE}px/${BODY_LINE_HEIGHT}px Figtree, sans-serif; overflow-wrap: anywhere; }
@media screen { html { display: flex; min-height: 100%; } body { flex: none; margin: auto; } }
svg { display: block; flex: none; overflow: visible; }
h1, h2, strong { font-weight: 600; }
sup { font-size: 8px; line-height: 0; }

.page { display: flex; flex-direction: column; height: ${height}px; padding: ${MARGIN_Y}px ${MARGIN_X}px; gap: 18px; overflow: hidden; background: ${COLORS.surface}; }
.page > * { flex: none; }
.spread { display: flex; justify-content: space-between; align-items: baseline; gap: 16px; }
.columns { display: flex; gap: ${COLUMN_GAP}px; }
.columns > * { width: ${columnWidth}px; }
.muted { color: ${COLORS.textMuted}; }
.fine { font-size: 10.5px; line-height: 14px; font-weight: 400; color: ${COLORS.textMuted}; }
.fixed { flex: none; white-space: nowrap; }

header.spread { align-items: flex-end; }
h1 { font-size: 30px; line-height: 36px; }
h1.long { font-size: 19px; line-height: 24px; }
.profile, .period { font-size: 13px; line-height: 18px; }
.masthead { text-align: right; }
.brand { display: flex; justify-content: flex-end; align-items: center; gap: 6px; margin-bottom: 4px; font-size: 16px; color: ${COLORS.primary}; }

section { display: flex; flex-direction: column; gap: 6px; padding-top: 8px; border-top: 1px solid ${COLORS.outline}; }
section > * { flex: none; }
h2 { font-size: 14px; line-height: 18px; color: ${COLORS.primary}; }
.figure { font-size: 24px; line-height: 28px; }
.headline { display: flex; align-items: baseline; gap: 8px; }
.headline .figure { flex: none; }

.page > .charted { flex: 1 1 auto; min-height: 0; }
.weight { border-top: 2px solid ${COLORS.primary}; }
.figures { display: flex; }
.figures > * { flex: 1; padding-left: 14px; border-left: 1px solid ${COLORS.divider}; }
.figures > :first-child { padding-left: 0; border-left: 0; }
.figures .figure { display: block; }
.figure.unknown { font-size: 14px; color: ${COLORS.textMuted}; }
.figure small { font-size: 13px; line-height: 1; font-weight: 400; color: ${COLORS.textMuted}; }
.caution { padding: 6px 10px; border: 1.5px solid ${COLORS.warning}; border-radius: 6px; color: ${COLORS.warning}; background: ${COLORS.warningTint}; }
.charted > .chart { position: relative; flex: 1 1 0; min-height: 0; }
.chart > svg { position: absolute; width: 100%; height: 100%; }
.empty { height: 140px; display: flex; align-items: center; justify-content: center; border: 1px dashed ${COLORS.outline}; border-radius: 6px; color: ${COLORS.textMuted}; }
.legend, .legend > * { display: flex; align-items: center; gap: 4px; }
.legend { gap: 12px; }

table { width: 100%; border-collapse: collapse; }
td { padding: 1.5px 0; vertical-align: top; }
td.number { padding-left: 8px; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
.days td:first-child { white-space: nowrap; }
.days svg { margin: 4px 0 0 auto; }
.total { margin-top: -3px; padding-top: 4px; border-top: 1px solid ${COLORS.divider}; }
.scores { display: flex; gap: 4px; }
.scores > * { flex: 0 1 25%; }
.note p { white-space: pre-wrap; }
footer { margin-top: auto; padding-top: 6px; border-top: 1px solid ${COLORS.divider}; }
</style>`;
}
