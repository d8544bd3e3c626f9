import { markup } from '../html.js';

// Paper is white in either theme. The system's fonts cover every script without a download.
export const PAGE_STYLE = markup`
@page { margin: 14mm; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { background: #fff; -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
body { max-width: 190mm; margin: auto; color: #222; font: 9pt/1.35 Inter, system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif; font-variant-numeric: tabular-nums; overflow-wrap: anywhere; }
@media screen { body { padding: 16px; } }
header { padding-bottom: 8pt; border-bottom: 2pt solid #4fb6b8; }
h1 { font-size: 19pt; line-height: 1.2; margin: 2pt 0; }
h2 { font-size: 11pt; margin: 12pt 0 4pt; color: #286668; break-after: avoid; }
.goal { font-size: 11pt; margin-bottom: 2pt; }
small, .quiet, footer { color: #5c5c5c; font-size: 8pt; font-weight: 400; }
.facts { display: flex; flex-wrap: wrap; gap: 6pt; font-size: 8pt; margin-top: 10pt; }
.facts p { flex: auto; padding: 6pt 8pt; border-radius: 4pt; background: #eef7f7; }
.facts b { display: block; font-size: 13pt; white-space: nowrap; }
table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
thead { break-after: avoid; }
th, td { padding: 3pt 0 3pt 8pt; border-bottom: 0.5pt solid #d5d9de; text-align: right; vertical-align: baseline; white-space: nowrap; }
th:first-child, td:first-child { padding-left: 0; text-align: left; white-space: normal; }
thead th { color: #5c5c5c; font-size: 8pt; font-weight: 400; border-bottom-color: #8a9199; }
td small { display: block; }
.pair { display: flex; gap: 18pt; break-inside: avoid; }
.pair > :first-child { flex: 3; }
.pair > :nth-child(2) { flex: 2; }
.chart { display: block; width: 100%; }
text { fill: #5c5c5c; font-size: 11px; }
path { fill: none; stroke-linecap: round; stroke-linejoin: round; }
.done { stroke: #31787a; stroke-width: 2.5; }
.plan { stroke: #5c5c5c; stroke-width: 1.5; stroke-dasharray: 0.5 4; }
.total { stroke: #8a9199; stroke-width: 1.2; }
.forecast { stroke: #3049b5; stroke-width: 1.5; stroke-dasharray: 4 4; }
.axis { stroke: #c3c8ce; }
.area { fill: #dff1f1; }
.band { fill: #e7ecff; }
.flag { fill: #5c5c5c; }
.key { display: flex; gap: 12pt; color: #5c5c5c; font-size: 8pt; }
.work { margin-bottom: 8pt; }
.work thead th { color: inherit; font-size: 9.5pt; font-weight: 700; }
.work td { padding-block: 1.5pt; font-size: 8.5pt; }
.work td:first-child { width: 100%; padding-left: 12pt; text-indent: -12pt; }
.work td + td { min-width: 32pt; }
.work td:last-child { min-width: 62pt; }
.work td small { display: inline; margin-left: 4pt; }
.work i { display: inline-block; width: 12pt; text-indent: 0; font-style: normal; color: #31787a; }
.late { color: #a61e1e; }
footer { margin-top: 12pt; padding-top: 6pt; border-top: 0.5pt solid #8a9199; break-inside: avoid; }
`;
