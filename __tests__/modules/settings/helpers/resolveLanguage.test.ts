import {resolveLanguage} from '@modules/settings/helpers/resolveLanguage';

test('a selected language overrides the system languages', () => {
  expect(resolveLanguage('en', ['ko'])).toBe('en');
});

test('follows the first supported system language', () => {
  expect(resolveLanguage('system', ['ja', 'ko', 'en'])).toBe('ko');
});

test('falls back to English', () => {
  expect(resolveLanguage('system', ['fr'])).toBe('en');
});
