import {splitTotalDuration} from '@modules/incidents/helpers/splitTotalDuration';

test.each([
  [42_000, '42', 'seconds'],
  [59_600, '1:00', 'minutes'],
  [372_000, '6:12', 'minutes'],
  [1_516_000, '25', 'minutes'],
  [3_599_600, '1:00', 'hours'],
  [3_900_000, '1:05', 'hours'],
])('splits %d ms into %s %s', (durationMs, value, unit) => {
  expect(splitTotalDuration(durationMs)).toEqual({value, unit});
});
