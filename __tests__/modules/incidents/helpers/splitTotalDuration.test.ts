import {createI18n} from '@locales/createI18n';
import {splitTotalDuration} from '@modules/incidents/helpers/splitTotalDuration';

test.each([
  [42_000, 'en', '42 s'],
  [59_600, 'en', '1:00 min'],
  [372_000, 'en', '6:12 min'],
  [1_516_000, 'en', '25 min'],
  [3_599_600, 'en', '1:00 h'],
  [3_900_000, 'en', '1:05 h'],
  [372_000, 'ko', '6분 12 초'],
  [3_900_000, 'ko', '1시간 05 분'],
])('%d ms in %s reads %s', (durationMs, language, expectedText) => {
  const {t} = createI18n(language);

  const {format, ...parts} = splitTotalDuration(durationMs);

  const key = `timeline.summary.totals.${format}`;
  expect(`${t(`${key}.value`, parts)} ${t(`${key}.unit`)}`).toBe(expectedText);
});
