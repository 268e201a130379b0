import {
  getLocalMonth,
  type LocalDate,
  type LocalDateRange,
} from '@helpers/localDate';
import type {ReportContext} from '../../types/ReportContext';
import {formatHour, HOURS_OF_DAY, isNightHour} from '../hours';
import {buildChartRows, type ChartCell, type ChartRow} from './buildChartRows';
import {formatPeriod} from './formatPeriod';
import {renderHtml, type Html} from './renderHtml';

const HOUR_LABEL_SPAN = 2;
/** In descending order. Fixed limits keep two reports comparable. */
const COUNT_CLASSES = [
  {minimumCount: 6, className: 'high', label: '6+'},
  {minimumCount: 3, className: 'medium', label: '3–5'},
  {minimumCount: 1, className: 'low', label: '1–2'},
];

/** One table for each month, with a row for each day and a cell for each hour. */
export function renderChart(context: ReportContext): Html {
  const {t, log, monitoredIntervals} = context;
  const rowsByMonth = new Map<string, ChartRow[]>();
  for (const row of buildChartRows(log, monitoredIntervals)) {
    const month = getLocalMonth(row.kind === 'day' ? row.date : row.range.from);
    rowsByMonth.set(month, [...(rowsByMonth.get(month) ?? []), row]);
  }
  const tables = [...rowsByMonth].map(([month, rows]) =>
    renderMonth(`${month}-01`, rows, context),
  );
  return renderHtml`
  <section id="chart">
    <h2>${t('report.chart.title')}</h2>
    <p class="secondary">${t('report.chart.description')}</p>
    ${renderLegend(context)}
    ${tables}
  </section>`;
}

function renderLegend({t, log}: ReportContext): Html {
  const entries = [
    {className: 'none', label: t('report.chart.notMonitored')},
    {className: 'partial', label: t('report.chart.partlyMonitored')},
    {
      className: 'full',
      // An hour with only omitted incidents was not quiet.
      label:
        log.omittedCount > 0
          ? t('report.chart.noTaggedIncident')
          : t('report.chart.quiet'),
    },
    ...[...COUNT_CLASSES].reverse().map(({className, label}) => ({
      className,
      label: t('report.chart.incidentRange', {range: label}),
    })),
  ];
  const items = entries.map(
    ({className, label}) =>
      renderHtml`<li><span class="${className}"></span>${label}</li>`,
  );
  return renderHtml`<ul class="legend">${items}</ul>`;
}

function renderMonth(
  firstDate: LocalDate,
  rows: ChartRow[],
  context: ReportContext,
): Html {
  const {t, formatters} = context;
  const hourHeaders = HOURS_OF_DAY.filter(
    hour => hour % HOUR_LABEL_SPAN === 0,
  ).map(
    hour =>
      renderHtml`<th colspan="${HOUR_LABEL_SPAN}" class="${isNightHour(hour) ? 'night' : 'day'}">${formatHour(hour)}</th>`,
  );
  const tableRows = rows.map(row =>
    row.kind === 'day'
      ? renderDay(row, context)
      : renderGap(row.range, context),
  );
  return renderHtml`
    <table class="chart">
      <caption>${formatters.formatMonth(firstDate)}</caption>
      <thead><tr><td class="date"></td>${hourHeaders}<th class="total">${t('report.chart.total')}</th></tr></thead>
      <tbody>${tableRows}</tbody>
    </table>`;
}

function renderDay(
  {date, incidentCount, cells}: Extract<ChartRow, {kind: 'day'}>,
  {formatters}: ReportContext,
): Html {
  const label = formatters.formatDayOfMonth(date);
  const header =
    incidentCount > 0 ? renderHtml`<a href="#day-${date}">${label}</a>` : label;
  return renderHtml`
<tr><th scope="row">${header}</th>${cells.map(renderCell)}<td class="total">${formatters.formatCount(incidentCount)}</td></tr>`;
}

function renderCell({incidentCount, coverage}: ChartCell): Html {
  const countClass = COUNT_CLASSES.find(
    ({minimumCount}) => incidentCount >= minimumCount,
  );
  return countClass
    ? renderHtml`<td class="${countClass.className}">${incidentCount}</td>`
    : renderHtml`<td class="${coverage}"></td>`;
}

function renderGap(
  range: LocalDateRange,
  {t, formatters}: ReportContext,
): Html {
  const period = formatPeriod(range, formatters);
  return renderHtml`
<tr><td></td><td colspan="${HOURS_OF_DAY.length}" class="none gap">${t('report.chart.gap', {period})}</td><td></td></tr>`;
}
