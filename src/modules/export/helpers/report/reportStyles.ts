import {DARK_COLORS, LIGHT_COLORS} from '@styles/colors';
import type {Html} from './renderHtml';

const {background, foreground, border} = LIGHT_COLORS;

/** Coverage differs in pattern as well as colour, so it survives a monochrome printer. */
export const REPORT_STYLES: Html = {
  markup: `
:root {
  --text: ${foreground.primary}; --secondary: ${foreground.secondary};
  --page: ${background.screen}; --card: ${background.card};
  --divider: ${border.divider}; --outline: ${border.control};
  --brand: ${background.brand}; --on-brand: ${foreground.onBrand};
  --brand-light: ${DARK_COLORS.background.brand};
  --tonal: ${background.tonal}; --on-tonal: ${foreground.onTonal};
  --warning: ${foreground.warning}; --quiet: #BFE3C1;
  color-scheme: light; -webkit-text-size-adjust: 100%;
  -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  background: var(--page); color: var(--text); overflow-wrap: anywhere; word-break: keep-all;
  font: 1rem/1.5 Inter, system-ui, -apple-system, "Segoe UI", Roboto, "Apple SD Gothic Neo", "Malgun Gothic", sans-serif;
}
main { max-width: 56rem; margin: 0 auto; padding: 3rem 1rem; }
header { padding-bottom: 1.25rem; }
section { margin-bottom: 1rem; padding: 1.75rem; border-radius: 1rem; background: var(--card); }
h1 { font-size: 2.25rem; line-height: 1.2; letter-spacing: -.02em; }
h2 { margin-bottom: .25rem; font-size: 1.375rem; break-after: avoid; }
h3 { font-size: 1.0625rem; }
a { color: var(--brand); }
table { width: 100%; table-layout: fixed; font-variant-numeric: tabular-nums; }
.period { margin: .25rem 0; color: var(--brand); font-size: 1.25rem; font-weight: 600; }
.secondary { color: var(--secondary); font-size: .875rem; }

.figures { display: grid; grid-template-columns: repeat(3, 1fr); gap: 1.25rem 1rem; }
.figures div { display: flex; flex-direction: column; justify-content: space-between; }
.figures dt { color: var(--secondary); font-size: .8125rem; }
.figures dd { font-size: 1.75rem; font-weight: 700; line-height: 1.25; letter-spacing: -.02em; }
.notice { margin-top: 1.25rem; padding-top: 1rem; border-top: 1px solid var(--divider); font-size: .875rem; }

.legend { display: flex; flex-wrap: wrap; gap: .25rem 1rem; margin-top: .75rem; font-size: .8125rem; list-style: none; }
.legend li { display: flex; align-items: center; gap: .375rem; }
.legend span { width: .875rem; height: .875rem; border-radius: 3px; }
.chart { margin-top: 1.25rem; border-spacing: 2px; font-size: .75rem; line-height: 1.25rem; white-space: nowrap; }
.chart caption { font-size: 1rem; font-weight: 600; line-height: 1.75; text-align: left; }
.chart th { color: var(--secondary); font-weight: 400; text-align: left; }
.chart th.night { color: var(--text); font-weight: 700; box-shadow: inset 0 -2px var(--text); }
.chart td { overflow: hidden; border-radius: 3px; font-weight: 600; text-align: center; }
.chart .date { width: 4.6em; }
.chart .total { width: 3.2em; text-align: right; }
.chart .gap { color: var(--secondary); font-weight: 400; white-space: normal; }
.none, .partial { box-shadow: inset 0 0 0 1px var(--divider); }
.partial { background: linear-gradient(135deg, var(--quiet) 50%, var(--card) 50%); }
.full { background: var(--quiet); }
.low { background: var(--brand-light); }
.medium { background: var(--brand); color: var(--on-brand); }
.high { background: ${DARK_COLORS.foreground.onBrand}; color: var(--on-brand); }

article { margin-top: 1.75rem; }
.day-heading { display: flex; flex-wrap: wrap; align-items: baseline; justify-content: space-between; gap: 0 1rem; padding: .5rem .75rem; border-radius: .5rem; background: var(--tonal); color: var(--on-tonal); text-align: left; }
.day-heading p { font-size: .875rem; }
.incidents { table-layout: auto; border-collapse: collapse; text-align: right; }
.incidents thead th { width: 17%; padding: .5rem 0 .25rem; color: var(--secondary); font-size: .75rem; font-weight: 400; vertical-align: bottom; overflow-wrap: normal; }
.incidents thead th:first-child { width: 32%; }
.incidents th:first-child { text-align: left; }
.incidents tbody { border-top: 1px solid var(--divider); break-inside: avoid; }
.incidents tbody tr:first-child > * { padding-top: .5rem; vertical-align: top; white-space: nowrap; }
.incidents th span { display: inline-block; color: var(--secondary); font-size: .875rem; font-weight: 400; }
.peak { font-weight: 700; }
.details { display: flex; align-items: flex-start; gap: .25rem 1.5rem; padding: .25rem 0 .625rem; text-align: left; }
.remarks { flex: 1; min-width: 0; }
.tag { display: inline-block; margin-bottom: .25rem; padding: 0 .5rem; border-radius: .375rem; background: var(--tonal); color: var(--on-tonal); font-size: .8125rem; }
.note { font-size: .9375rem; white-space: pre-wrap; }
.clip { width: 19rem; font-size: .75rem; text-align: right; }
.clip audio { display: block; width: 100%; height: 2.25rem; }
.clip a { color: var(--secondary); }
.no-audio { color: var(--warning); font-size: .8125rem; }

.topics div { display: grid; grid-template-columns: 11rem 1fr; gap: 0 1rem; margin-top: .875rem; font-size: .9375rem; break-inside: avoid; }
.topics dt { font-weight: 600; }
#signatures { break-inside: avoid; }
.columns { display: grid; grid-template-columns: 1fr 1fr; gap: 1.5rem 2.5rem; margin-top: .75rem; }
.line { margin-top: 2.5rem; border-top: 1px solid var(--outline); color: var(--secondary); font-size: .8125rem; }

@media screen {
  article { content-visibility: auto; contain-intrinsic-size: auto 40rem; }
  .incidents thead th { position: sticky; top: 0; z-index: 1; background: var(--card); }
  .notice a { display: inline-block; }
}
@media screen and (max-width: 40rem) {
  main { padding: 1.5rem .75rem; }
  header { padding-inline: .25rem; }
  section { margin-bottom: .75rem; padding: 1rem; }
  h1 { font-size: 2rem; }
  .period { font-size: min(1.0625rem, 4.6vw); }
  .figures { grid-template-columns: 1fr 1fr; }
  .figures dt { font-size: .75rem; }
  .figures dd { font-size: min(1.375rem, 5.5vw); }
  .chart { border-spacing: 1px; font-size: .625rem; line-height: 1rem; }
  /* A cell is too narrow for two digits, so only its colour shows the count. */
  .chart td:is(.low, .medium, .high) { color: transparent; }
  .chart thead th:nth-child(odd) { color: transparent; }
  .day-heading p { font-size: .75rem; }
  .incidents thead th { font-size: min(.6875rem, 3.1vw); line-height: 1.25; }
  .incidents thead th + th { padding-left: .375rem; }
  .incidents tbody tr:first-child { font-size: min(1rem, 4vw); }
  .incidents th span { display: block; font-size: .875em; }
  .incidents thead th:first-child { width: 28%; }
  .details { flex-direction: column; align-items: stretch; }
  .clip { width: auto; text-align: left; }
  .topics div, .columns { grid-template-columns: 1fr; }
}
@page { size: A4; margin: 16mm; @bottom-right { content: counter(page) " / " counter(pages); color: ${foreground.secondary}; font: 8pt sans-serif; } }
@media print {
  html { font-size: 10pt; }
  body { background: none; }
  main { max-width: none; padding: 0; }
  section { margin-bottom: 2rem; padding: 0; border-radius: 0; }
  a { color: inherit; text-decoration: none; }
  article { margin-top: 1rem; }
  .chart { break-inside: avoid; }
  .details { padding: 0 0 .25rem; }
  .incidents tbody tr:first-child > * { padding-top: .25rem; }
  .clip audio, .screen-only { display: none; }
}
`,
};
