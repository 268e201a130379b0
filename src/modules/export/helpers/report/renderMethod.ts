import type {ExportRow} from '../../types/ExportLog';
import type {ReportContext} from '../../types/ReportContext';
import {CHECKSUM_FILE_NAME} from '../fileNames';
import {renderHtml, type Html} from './renderHtml';

export function renderMethod(context: ReportContext): Html {
  const {t, platform, timeZone} = context;
  const topics = [
    ['accuracy', t('report.method.accuracy.text')],
    [
      'levels',
      `${t('report.method.levels.text')} ${t(`report.method.levels.${platform}`)}`,
    ],
    ['thresholds', describeThresholds(context)],
    ['trigger', describeTrigger(context)],
    ['times', t('report.method.times.text', {timeZone})],
    [
      'checksums',
      t('report.method.checksums.text', {fileName: CHECKSUM_FILE_NAME}),
    ],
  ] as const;
  const entries = topics.map(
    ([name, text]) => renderHtml`
      <div><dt>${t(`report.method.${name}.title`)}</dt><dd>${text}</dd></div>`,
  );
  return renderHtml`
  <section id="method">
    <h2>${t('report.method.title')}</h2>
    <dl class="topics">${entries}</dl>
  </section>`;
}

function describeThresholds({t, formatters, log}: ReportContext): string {
  const rows = log.days.flatMap(day => day.rows);

  function formatDistinctLevels(getLevelDb: (row: ExportRow) => number) {
    return [...new Set(rows.map(getLevelDb))]
      .sort((first, second) => first - second)
      .map(levelDb =>
        formatters.formatDecibels(levelDb, Number.isInteger(levelDb) ? 0 : 1),
      )
      .join(', ');
  }

  return rows.length === 0
    ? t('report.method.thresholds.none')
    : t('report.method.thresholds.text', {
        thresholds: formatDistinctLevels(row => row.thresholdDb),
        offsets: formatDistinctLevels(row => row.calibrationOffsetDb),
      });
}

/** An incident does not store these settings, and the text says so. */
function describeTrigger({t, formatters, settings}: ReportContext): string {
  const start = settings.isImpulseDetectionEnabled
    ? t('report.method.trigger.startWithImpulses')
    : t('report.method.trigger.start');
  const end = t('report.method.trigger.end', {
    hangTime: formatters.formatDuration(settings.hangMs),
    minimumLength: formatters.formatDuration(settings.minEventMs),
    maximumLength: formatters.formatDuration(settings.maxClipMs),
  });
  return `${start} ${end}`;
}
