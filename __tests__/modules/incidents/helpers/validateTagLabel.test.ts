import {validateTagLabel} from '@modules/incidents/helpers/validateTagLabel';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

test.each([
  ['nothing', ''],
  ['spaces', ' \u00A0\u3000\n'],
  ['a zero-width space', '\u200B'],
  ['a Hangul filler', '\u3164'],
  ['a direction mark', '\u200E'],
  ['a zero-width joiner', '\u200D'],
  ['a variation selector', '\uFE0F'],
  ['a control character', '\u0007'],
])('a label of %s is empty', (_name, input) => {
  expect(validateTagLabel(input, [])).toBe('empty');
});

describe.each([
  ['Latin letters', 'a'],
  ['Hangul syllables', '쿵'],
  ['decomposed Hangul syllables', '쿵'.normalize('NFD')],
  ['joined emoji', FAMILY_EMOJI],
])('%s', (_name, character) => {
  test('accepts 30', () => {
    expect(validateTagLabel(character.repeat(30), [])).toBeNull();
  });

  test('rejects 31', () => {
    expect(validateTagLabel(character.repeat(31), [])).toBe('tooLong');
  });
});

test('measures the length after trimming', () => {
  expect(validateTagLabel(`  ${'a'.repeat(30)}  `, [])).toBeNull();
});

test.each([
  ['case', 'DOOR slam', 'Door slam'],
  ['spacing', ' Door   slam ', 'Door slam'],
  ['normalisation form', '망치질'.normalize('NFD'), '망치질'],
  ['character width', 'ＴＶ', 'TV'],
  ['case that changes the length', 'STRASSE', 'Straße'],
  ['an emoji variation selector', '\u2764\uFE0F', '\u2764'],
  ['a soft hyphen', 'Ham\u00ADmer', 'Hammer'],
])('a label that differs only in %s is a duplicate', (_name, input, label) => {
  expect(validateTagLabel(input, [label])).toBe('duplicate');
});

test.each([
  ['🔨', '🎹'],
  ['발', '밤'],
  ['resume', 'résumé'],
])('%s is distinct from %s', (input, label) => {
  expect(validateTagLabel(input, [label])).toBeNull();
});
