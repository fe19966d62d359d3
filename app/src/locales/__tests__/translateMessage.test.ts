import { i18n, translateMessage } from '..';

test.each([
  'Enter a real date.',
  'Line 3: no date. Check the file.',
  'No food is called "{{count}} $t(common.save) <b>&".',
  'common.save',
  'constructor',
])('leaves an untranslated sentence as it is: %s', sentence => {
  expect(translateMessage(sentence)).toBe(sentence);
});

test('uses a translation that is keyed by the sentence', () => {
  i18n.addResourceBundle('en', 'sentences', { 'Wait: too fast.': 'Slow down.' });
  expect(translateMessage('Wait: too fast.')).toBe('Slow down.');
});
