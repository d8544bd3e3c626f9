import { shortDate } from '../dates.js';
import { markup } from '../html.js';
import { chartGeometry } from '../progress/chartGeometry.js';
import { chartInWords } from '../progress/chartWords.js';

const HEIGHT = 150;

const keyItem = (name) =>
  markup`<span><svg width="18" height="6"><path class="${name.toLowerCase()}" d="M1,3H17"/></svg> ${name}</span>`;

/** The burn-up chart. Its lines differ in pattern and weight, so they survive a grey printer. */
export function pageChart({ progress, chart }, width) {
  const { period, team } = progress;
  const geometry = chartGeometry(progress, chart, width, HEIGHT);
  const { x, top, floor, lastDay, scope, plan, done, flags, forecast } = geometry;
  const day = (date) => shortDate(date, period.today);
  const endX = x(period.days - 1);
  const names = [done && 'Done', 'Plan', 'Total', forecast && 'Forecast'].filter(Boolean);

  return markup`<svg class="chart" viewBox="0 0 ${width} ${HEIGHT}" role="img" aria-label="${chartInWords(progress)}">
${forecast && markup`<path class="band" d="${forecast.range}"/>`}
${done && markup`<path class="area" d="${done.area}"/>`}
<path class="axis" d="M${x(-1)},${floor}H${x(lastDay)}M${endX},${floor}V${top}"/>
<path class="plan" d="${plan}"/><path class="total" d="${scope}"/>
${flags.map(({ pole, cloth }) => markup`<path class="axis" d="${pole}"/><path class="flag" d="${cloth}"/>`)}
${forecast && markup`<path class="forecast" d="${forecast.line}"/>`}
${done && markup`<path class="done" d="${done.line}"/>`}
<text x="${x(-1)}" y="${top - 8}">${team.total} in all</text>
<text x="${x(-1)}" y="${floor + 15}">${day(period.startDate)}</text>
<text x="${Math.max(endX, width / 3)}" y="${floor + 15}" text-anchor="end">End ${day(period.endDate)}</text>
</svg>
<p class="key">${names.map(keyItem)}${flags.length > 0 && markup`<span>⚑ Deadline</span>`}</p>`;
}
