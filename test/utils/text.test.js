import { countCharacters, getInitials } from '../../src/utils/text';

test.each([
  ['Lucía del Mar Moreno', 'LM'],
  ['élodie', 'É'],
  ['🌸 @maya 🌸', 'M'],
  ['Иван Петров', 'ИП'],
  ['+34 600 123 456', ''],
  ['', ''],
])('getInitials(%j) returns %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('countCharacters counts an emoji once', () => {
  expect(countCharacters('a🍋')).toBe(2);
});
