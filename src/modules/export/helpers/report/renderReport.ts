import type {ReportContext} from '../../types/ReportContext';
import {formatPeriod} from './formatPeriod';
import {renderChart} from './renderChart';
import {renderHtml, type Html} from './renderHtml';
import {renderMethod} from './renderMethod';
import {renderSummary} from './renderSummary';
import {REPORT_STYLES} from './reportStyles';

/** Returns a document with no script and no external resource but the clips. */
export function renderReport(
  context: ReportContext,
  daySections: Html[],
): string {
  const {t, formatters, language, log} = context;
  return renderHtml`<!doctype html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${t('report.title')} · ${formatPeriod(log.range, formatters)}</title>
  <style>${REPORT_STYLES}</style>
</head>
<body>
<main>
  ${renderSummary(context)}
  ${renderChart(context)}
  <section id="incidents">
    <h2>${t('report.incidents.title')}</h2>
    <p class="secondary screen-only">${t('report.incidents.playbackHint')}</p>
    ${daySections}
  </section>
  ${renderMethod(context)}
  ${renderSignatures(context)}
</main>
</body>
</html>
`.markup;
}

function renderSignatures({t}: ReportContext): Html {
  const lines = (['name', 'signature', 'date'] as const).map(
    field => renderHtml`<p class="line">${t(`report.signatures.${field}`)}</p>`,
  );
  const blocks = (['resident', 'witness'] as const).map(
    role => renderHtml`
      <div><h3>${t(`report.signatures.${role}`)}</h3>${lines}</div>`,
  );
  return renderHtml`
  <section id="signatures">
    <h2>${t('report.signatures.title')}</h2>
    <div class="columns">${blocks}</div>
  </section>`;
}
