import type { Cat } from '../../cats/cat';
import { formatAge, LIFE_STAGE_LABELS, SEX_LABELS } from '../../cats/catLabels';
import { CAT_MARK, FACE_SIZE } from '../../components/artwork/catFacePaths';
import type { EmbeddedFonts, PaperSize } from '../../services/pdfPrinter';
import { LIGHT_COLORS } from '../../theme/tokens';
import { formatFullDate } from '../../utils/dateFormat';
import type { LocalDate } from '../../utils/localDate';
import type { WeightUnit } from '../../utils/units';
import { formatPeriod } from '../periodText';
import type { ReportData } from '../reportData';
import { renderBcsSection } from './bcsSection';
import { renderComplianceSection } from './complianceSection';
import { renderFoodsSection } from './foodsSection';
import { markup, type Markup } from './markup';
import { BODY_LINE_HEIGHT, getPageLayout, renderStyles, type PageLayout } from './pageStyles';
import { renderPlanSection } from './planSection';
import { renderPath } from './svg';
import { estimateLineCount, estimateProseWidth, fitNote } from './textFit';
import { renderWeightSection } from './weightSection';

const APP_NAME = 'Tabbyweight';
/** A wider name, in em, is set in smaller type. */
const MAX_LARGE_NAME_WIDTH_EM = 14;
/** The typical height of everything but the weight chart and the note, in CSS pixels. */
const FIXED_CONTENT_HEIGHT = 672;
const NOTE_HEADING_HEIGHT = 51;

type PageOptions = {
  note: string | null;
  unit: WeightUnit;
  paperSize: PaperSize;
  /** Null selects the system font. */
  fonts: EmbeddedFonts | null;
};

function describeProfile(cat: Cat, today: LocalDate): string {
  const neuteredText = cat.neuterDate === null ? 'Neutered' : `Neutered ${formatFullDate(cat.neuterDate)}`;
  return [
    SEX_LABELS[cat.sex],
    formatAge(cat.birthDate, today),
    cat.neutered ? neuteredText : 'Not neutered',
    `Life stage: ${LIFE_STAGE_LABELS[cat.lifeStage]}`,
  ].join(' · ');
}

function renderCatMark(): Markup {
  const { primary, surface } = LIGHT_COLORS;
  return markup`<svg width="24" height="24" viewBox="0 0 ${FACE_SIZE} ${FACE_SIZE}" aria-hidden="true">
    ${renderPath(CAT_MARK.silhouette, { fill: primary })}
    ${renderPath(CAT_MARK.cutouts, { fill: surface })}
    ${CAT_MARK.lines.map(({ d, width }) => renderPath(d, { fill: 'none', stroke: surface, strokeWidth: width, strokeLinecap: 'round' }))}
  </svg>`;
}

function renderHeader({ cat, period, today }: ReportData): Markup {
  const isNameLong = estimateProseWidth(cat.name, 1) > MAX_LARGE_NAME_WIDTH_EM;
  return markup`<header class="spread">
    <div>
      <h1 class="${isNameLong && 'long'}"><bdi>${cat.name}</bdi></h1>
      <p class="profile">${describeProfile(cat, today)}</p>
    </div>
    <div class="masthead fixed">
      <strong class="brand">${renderCatMark()}${APP_NAME}</strong>
      <p class="period"><span class="muted">Vet report</span> <strong>${formatPeriod(period)}</strong></p>
    </div>
  </header>`;
}

/** The page runs no script, so it cannot measure. If this is too high, CSS scales the chart down. */
function estimateChartHeight({ height, contentWidth }: PageLayout, note: string | null): number {
  const noteHeight =
    note === null ? 0 : NOTE_HEADING_HEIGHT + BODY_LINE_HEIGHT * estimateLineCount(note, contentWidth);
  return height - FIXED_CONTENT_HEIGHT - noteHeight;
}

/** Builds a self-contained document of exactly one page, without scripts or remote resources. */
export function buildReportHtml(data: ReportData, { note, unit, paperSize, fonts }: PageOptions): string {
  const layout = getPageLayout(paperSize);
  const noteText = note === null ? null : fitNote(note, layout.contentWidth);
  const chartSize = { width: layout.contentWidth, height: estimateChartHeight(layout, noteText) };
  return markup`<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; font-src data:">
<meta name="viewport" content="width=${layout.width}">
<title>${data.cat.name}: vet report, ${formatPeriod(data.period)}</title>
${renderStyles(layout, fonts)}
</head>
<body>
<main class="page">
  ${renderHeader(data)}
  ${renderWeightSection(data, unit, chartSize)}
  <div class="columns">${renderBcsSection(data, layout.columnWidth)} ${renderComplianceSection(data)}</div>
  <div class="columns">${renderPlanSection(data, unit)} ${renderFoodsSection(data.foods, layout.columnWidth)}</div>
  ${noteText !== null && markup`<section class="note"><h2>Owner’s note</h2> <p dir="auto">${noteText}</p></section>`}
  <footer class="spread fine">
    <p>Weighed, scored and logged at home by the owner. RER = 70 × kg<sup>0.75</sup>.</p>
    <p class="fixed">Made with ${APP_NAME} on ${formatFullDate(data.today)}</p>
  </footer>
</main>
</body>
</html>`.html;
}
