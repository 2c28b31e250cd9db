import { buildGridPath, listAxisTexts, type Axes, type ChartText } from '../../charts/axes';
import { getChartStyles } from '../../charts/chartStyles';
import { roundCoordinate } from '../../charts/plot';
import { LIGHT_COLORS } from '../../theme/tokens';
import { markup, type Markup } from './markup';

/** Presentation attributes under the camel-case names that react-native-svg uses. */
type Attributes = Record<string, string | number>;

export const CHART_STYLES = getChartStyles({ ...LIGHT_COLORS, background: LIGHT_COLORS.surface });
/** Gives labels of 10.5 px. */
export const CHART_FONT_SCALE = 0.875;

function renderAttributes(attributes: Attributes): Markup[] {
  return Object.entries(attributes).map(
    ([name, value]) => markup` ${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`,
  );
}

export function renderPath(path: string, attributes: Attributes): Markup | null {
  return path === '' ? null : markup`<path d="${path}"${renderAttributes(attributes)}/>`;
}

export function renderText({ x, y, label, anchor }: ChartText, attributes: Attributes): Markup {
  const position = { x: roundCoordinate(x), y: roundCoordinate(y), textAnchor: anchor };
  return markup`<text${renderAttributes({ ...position, ...attributes })}>${label}</text>`;
}

export function renderAxes(axes: Axes): Markup {
  const textAttributes = { fontSize: axes.fontSize, fill: LIGHT_COLORS.textMuted };
  return markup`${renderPath(buildGridPath(axes), { fill: 'none', stroke: LIGHT_COLORS.divider })}
    ${listAxisTexts(axes).map((text) => renderText(text, textAttributes))}`;
}
