import { PALETTES } from '@/shared/theme/palettes';

import { markup } from './html';

const colors = PALETTES.light;

export const STYLES = markup`<style>
@page { margin: 36pt; @bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt sans-serif; color: ${colors.textMuted}; } }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; font: 9pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${colors.text}; overflow-wrap: anywhere; }
h1 { margin: 0; font-size: 19pt; line-height: 1.2; }
h2 { margin: 11pt 0 3pt; font-size: 11pt; break-after: avoid; }
p { margin: 0 0 4pt; }
small, .muted { color: ${colors.textMuted}; }
.footnote { font-size: 8pt; }
.brand { color: ${colors.primary}; font-weight: 700; }
.facts { display: flex; gap: 6pt; margin: 7pt 0; }
.facts div { flex: 1 0 auto; max-width: 36%; padding: 5pt 8pt; border-radius: 7pt; background: ${colors.background}; }
.facts b { display: block; }
.notice { padding: 5pt 8pt; border-radius: 7pt; background: ${colors.slateSoft}; }
.alert { background: ${colors.roseSoft}; color: ${colors.rose}; }
.new-page { break-before: page; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; margin-bottom: 8pt; }
thead { break-after: avoid; }
tr { break-inside: avoid; }
th, td { padding: 2pt 4pt; text-align: left; vertical-align: top; }
th { background: ${colors.background}; font-size: 8pt; }
td { border-bottom: 0.5pt solid ${colors.border}; }
.note { color: ${colors.text}; font-weight: 400; white-space: pre-line; }
.day th:first-child { width: 14%; font-size: 9pt; }
.day th:nth-child(2) { width: 14%; }
.day th:last-child { width: 32%; }
.signals { table-layout: auto; margin-bottom: 4pt; }
.signals th { overflow-wrap: normal; }
.signals th:first-child { width: 29%; }
.signals td + td { white-space: nowrap; }
.emphasis td { color: ${colors.rose}; font-weight: 600; }
.key { display: inline-block; width: 7pt; height: 7pt; margin: 0 3pt 0 8pt; border-radius: 2pt; }
.key:first-child { margin-left: 0; }
svg text { font-size: 10px; fill: ${colors.textMuted}; }
</style>`;
