import fc from 'fast-check';
import {limitNote} from '@modules/incidents/helpers/limitNote';

test('shortens only the text that is pasted in the middle', () => {
  const [start, end] = ['a'.repeat(1000), 'z'.repeat(998)];

  expect(limitNote(start + end, `${start}1234${end}`)).toBe(`${start}12${end}`);
});

test('rejects a character that is typed in the middle of a full note', () => {
  const [start, end] = ['a'.repeat(1000), 'z'.repeat(1000)];

  expect(limitNote(start + end, `${start}1${end}`)).toBe(start + end);
});

test('lets an IME compose the last syllable of a full note', () => {
  const start = '가'.repeat(1999);

  expect(limitNote(`${start}하`, `${start}한`)).toBe(`${start}한`);
});

test('keeps the last syllable when an IME starts one past the limit', () => {
  const start = '가'.repeat(1999);

  expect(limitNote(`${start}한`, `${start}하나`)).toBe(`${start}한`);
});

test('inserts as many whole graphemes as fit, at any index', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 0, max: 1995}),
      fc.array(fc.constantFrom('a', '한', '👍🏽', '🇰🇷', '👨‍👩‍👧‍👦', '\n'), {
        maxLength: 12,
      }),
      (index, inserted) => {
        const [start, end] = ['x'.repeat(index), 'y'.repeat(1995 - index)];

        expect(limitNote(start + end, start + inserted.join('') + end)).toBe(
          start + inserted.slice(0, 5).join('') + end,
        );
      },
    ),
  );
});
