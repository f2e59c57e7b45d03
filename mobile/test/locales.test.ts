import en from '@/locales/en.json';
import es from '@/locales/es.json';

/** Maps each dotted key to its message. */
function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

function listKeys(messages: object): string[] {
  return flattenMessages(messages)
    .map(([key]) => key)
    .sort();
}

function getPlaceholdersByKey(messages: object) {
  return Object.fromEntries(
    flattenMessages(messages).map(([key, text]) => [key, new Set(text.match(/%\{\w+\}/g))]),
  );
}

test('English and Spanish have the same keys', () => {
  expect(listKeys(es)).toEqual(listKeys(en));
});

test('each message has the same placeholders in English and Spanish', () => {
  expect(getPlaceholdersByKey(es)).toEqual(getPlaceholdersByKey(en));
});

test.each(Object.entries({ en, es }))('no message in %s is blank', (_language, messages) => {
  expect(flattenMessages(messages).filter(([, text]) => text.trim() === '')).toEqual([]);
});
