import { themed } from '../../../ui/useTheme.js';

const line = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

/** Each line differs in pattern or weight as well as in colour. Shared by the chart and its key. */
export const useChartLines = themed(({ colors }) => ({
  Done: { ...line, stroke: colors.accent, strokeWidth: 3 },
  Forecast: { ...line, stroke: colors.blue, strokeWidth: 2, strokeDasharray: '5 5' },
  Plan: { ...line, stroke: colors.outline, strokeWidth: 1.5, strokeDasharray: '1 4' },
  Total: { ...line, stroke: colors.outline, strokeWidth: 1.5 },
  Deadline: { ...line, stroke: colors.muted, fill: colors.muted },
}));
