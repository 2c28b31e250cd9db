type Palette = Record<'background' | 'primary' | 'accent' | 'chartPoint' | 'outline', string>;

/** The SVG attributes of each kind of mark, shared by the charts, their legends and the report. */
export function getChartStyles(colors: Palette) {
  const line = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return {
    band: { fill: colors.primary, fillOpacity: 0.18 },
    trend: { ...line, stroke: colors.primary, strokeWidth: 2.5 },
    gap: { ...line, stroke: colors.primary, strokeWidth: 1.5, strokeDasharray: '3 5' },
    hollowDots: { fill: colors.background, stroke: colors.chartPoint, strokeWidth: 1.4 },
    denseDots: { fill: colors.chartPoint, fillOpacity: 0.7 },
    target: { fill: 'none', stroke: colors.accent, strokeWidth: 1.5, strokeDasharray: '6 4' },
    marker: { ...line, stroke: colors.outline, strokeWidth: 1.25, strokeDasharray: '0.5 4' },
    axisBreak: { ...line, stroke: colors.outline, strokeWidth: 1.25 },
  };
}
