import {normalizeTagLabel} from '@modules/incidents/helpers/normalizeTagLabel';

test('trims the label and collapses its white space', () => {
  expect(normalizeTagLabel('  Door \n\t slam ')).toBe('Door slam');
});

test('composes Hangul', () => {
  expect(normalizeTagLabel('망치질'.normalize('NFD'))).toBe('망치질');
});

test('composes characters that an invisible character separated', () => {
  expect(normalizeTagLabel('e\u200B\u0301')).toBe('\u00E9');
});

test('removes a direction override, which would reverse adjacent text', () => {
  expect(normalizeTagLabel('\u202EPiano')).toBe('Piano');
});

test.each(['👨‍👩‍👧‍👦', '❤️', '🇰🇷'])('keeps the emoji %s whole', emoji => {
  expect(normalizeTagLabel(emoji)).toBe(emoji);
});
