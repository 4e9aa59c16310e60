import { characterCount, fitsLimit, NOTE_LIMIT } from '../src';

test.each(['a', 'e\u0301', '🚬', '🇬🇧', '👨‍👩‍👧‍👦', '👩🏽‍❤️‍💋‍👨🏿', '🏴󠁧󠁢󠁳󠁣󠁴󠁿'])('%s is one character of a note', (character) => {
  expect(characterCount(character)).toBe(1);
  expect(fitsLimit(character.repeat(200), NOTE_LIMIT)).toBe(true);
  expect(fitsLimit(character.repeat(201), NOTE_LIMIT)).toBe(false);
});

test('one letter under thousands of accents does not fit', () => {
  expect(fitsLimit(`a${'\u0301'.repeat(5000)}`, NOTE_LIMIT)).toBe(false);
});
