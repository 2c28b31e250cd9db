import type { getChartStyles } from '../../charts/chartStyles';
import { buildCirclesPath } from '../../charts/plot';
import type { WeightChartGeometry } from './geometry';

export const SWATCH_SIZE = { width: 16, height: 10 };

const DOT_CENTERS = [{ x: 11, y: 5 }];
const LINE_PATH = 'M2,5H14';
const BAND_PATH = 'M0,1H16V9H0Z';

/** Names each kind of mark that `geometry` contains. The target line carries its own label. */
export function listLegendItems(
  geometry: WeightChartGeometry,
  chartStyles: ReturnType<typeof getChartStyles>,
  readingLabel: string,
) {
  const dots = geometry.isDense
    ? { d: buildCirclesPath(DOT_CENTERS, 2), ...chartStyles.denseDots }
    : { d: buildCirclesPath(DOT_CENTERS, 3.25), ...chartStyles.hollowDots };
  return [
    { label: readingLabel, path: geometry.readingsPath, swatch: dots },
    { label: 'Trend', path: geometry.trendPath, swatch: { d: LINE_PATH, ...chartStyles.trend } },
    { label: 'Likely range', path: geometry.bandPath, swatch: { d: BAND_PATH, ...chartStyles.band } },
    { label: 'Not weighed', path: geometry.gapPath, swatch: { d: LINE_PATH, ...chartStyles.gap } },
  ].filter(({ path }) => path !== '');
}
