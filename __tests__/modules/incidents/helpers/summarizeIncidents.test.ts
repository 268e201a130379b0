import {summarizeIncidents} from '@modules/incidents/helpers/summarizeIncidents';
import {createIncident} from '../../../../test/createIncident';

test('totals the durations as they are exported, rounded to 0.1 s', () => {
  const incidents = Array(40).fill(createIncident({durationMs: 1040}));

  expect(summarizeIncidents(incidents).totalDurationMs).toBe(40_000);
});
