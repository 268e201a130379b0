import {selectOldClips} from '@modules/incidents/helpers/selectOldClips';

test('keeps a clip that is exactly maxAgeDays old', () => {
  const clips = [{date: '2026-03-02'}, {date: '2026-03-03'}];

  expect(selectOldClips(clips, 7, '2026-03-10')).toEqual({
    cutoffDate: '2026-03-03',
    clips: [{date: '2026-03-02'}],
  });
});

test('counts calendar days across a daylight-saving change', () => {
  setTimeZone('Europe/Berlin');

  expect(selectOldClips([], 1, '2026-03-30').cutoffDate).toBe('2026-03-29');
});
