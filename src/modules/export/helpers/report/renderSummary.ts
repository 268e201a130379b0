import {toLocalDate} from '@helpers/localDate';
import {sumIntervalsMs} from '@modules/monitoring/helpers/sumIntervalsMs';
import type {ReportContext} from '../../types/ReportContext';
import {countNightIncidents} from '../exportSummary';
import {formatPeriod} from './formatPeriod';
import {renderHtml, type Html} from './renderHtml';

const NO_VALUE = '–';

export function renderSummary(context: ReportContext): Html {
  const {t, formatters, log, timeZone, createdAtMs} = context;
  const createdAt = `${formatters.formatDate(toLocalDate(createdAtMs))} ${formatters.formatTime(createdAtMs)}`;
  const selection = log.includesUntagged
    ? t('report.summary.untaggedIncluded')
    : t('report.summary.untaggedOmitted', {count: log.omittedCount});

  return renderHtml`
  <header>
    <h1>${t('report.title')}</h1>
    <p class="period">${formatPeriod(log.range, formatters)}</p>
    <p class="secondary">${t('report.summary.origin', {timeZone, createdAt})}</p>
  </header>
  <section id="summary">
    <dl class="figures">${renderFigures(context)}</dl>
    <p class="notice">${selection} ${t('report.summary.approximate')}
      <a class="screen-only" href="#method">${t('report.method.title')}</a></p>
  </section>`;
}

function renderFigures(context: ReportContext): Html[] {
  const {t, formatters, log, monitoredIntervals} = context;
  const {formatCount, formatDecibels, formatDuration} = formatters;
  const {incidentCount, dayCount, peakDb, totalDurationMs} = log.summary;
  const figures = [
    ['incidentCount', formatCount(incidentCount)],
    ['nightCount', formatCount(countNightIncidents(log.summary))],
    ['peak', peakDb === null ? NO_VALUE : formatDecibels(peakDb, 1)],
    ['noisyTime', formatDuration(totalDurationMs)],
    ['monitoredTime', formatDuration(sumIntervalsMs(monitoredIntervals))],
    ['dayCount', formatCount(dayCount)],
  ] as const;
  return figures.map(
    ([name, value]) => renderHtml`
      <div><dt>${t(`report.summary.${name}`)}</dt><dd>${value}</dd></div>`,
  );
}
