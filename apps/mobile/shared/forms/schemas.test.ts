import { buildTextSchema } from './schemas';

it.each([
  ['removes NUL', 'wa\0ffle \0', 'waffle'],
  ['removes unpaired surrogates', '\ude00jam\ud83d', 'jam'],
  ['keeps emoji and line breaks', 'Zoë 👶🏽\nslept', 'Zoë 👶🏽\nslept'],
])('the text schema %s', (_, text, expectedText) => {
  expect(buildTextSchema(40).parse(text)).toBe(expectedText);
});
