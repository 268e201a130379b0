import {getNoAudioReason} from '@modules/incidents/helpers/getNoAudioReason';
import type {ExportDay, ExportRow} from '../../types/ExportLog';
import type {ReportContext} from '../../types/ReportContext';
import {renderHtml, type Html} from './renderHtml';

const COLUMN_NAMES = ['time', 'duration', 'peak', 'leq', 'threshold'] as const;

/** Returns the function that renders one day's heading, totals and incidents. */
export function createDayRenderer(
  context: ReportContext,
): (day: ExportDay) => Html {
  const {t, formatters} = context;
  const columnHeaders = COLUMN_NAMES.map(
    name => renderHtml`<th scope="col">${t(`report.columns.${name}`)}</th>`,
  );

  return ({date, rows, summary}) => {
    const totals = t('report.incidents.dayTotals', {
      count: summary.incidentCount,
      peak: formatters.formatDecibels(summary.peakDb ?? 0, 1),
      duration: formatters.formatDuration(summary.totalDurationMs),
    });
    return renderHtml`
<article id="day-${date}">
<table class="incidents">
<thead>
<tr><td colspan="${COLUMN_NAMES.length}"><div class="day-heading"><h3>${formatters.formatFullDate(date)}</h3><p>${totals}</p></div></td></tr>
<tr>${columnHeaders}</tr>
</thead>${rows.map(row => renderIncident(row, context))}
</table>
</article>`;
  };
}

function renderIncident(row: ExportRow, context: ReportContext): Html {
  const {formatLevel, formatTimeWithSeconds} = context.formatters;
  const tags = row.tagLabels.map(
    label => renderHtml`<span class="tag">${label}</span> `,
  );
  const note =
    row.note === '' ? null : renderHtml`<p class="note">${row.note}</p>`;
  return renderHtml`
<tbody><tr><th scope="row">${formatTimeWithSeconds(row.startedAt)} <span>– ${formatTimeWithSeconds(row.endedAt)}</span></th>
<td>${(row.durationMs / 1000).toFixed(1)}</td><td class="peak">${formatLevel(row.peakDb, 1)}</td><td>${formatLevel(row.leqDb, 1)}</td><td>${formatLevel(row.thresholdDb, 1)}</td></tr>
<tr><td colspan="${COLUMN_NAMES.length}"><div class="details"><div class="remarks">${tags}${note}</div>${renderAudio(row, context)}</div></td></tr></tbody>`;
}

function renderAudio(row: ExportRow, {t, clipPathById}: ReportContext): Html {
  const path = clipPathById.get(row.id);
  if (path === undefined) {
    const reason = getNoAudioReason(row);
    return renderHtml`<p class="no-audio">${t(`report.noAudio.${reason}`)}</p>`;
  }
  // With preload="none", a report with thousands of players loads no audio.
  return renderHtml`<div class="clip"><audio controls preload="none" src="${path}"></audio><a href="${path}">${path}</a></div>`;
}
