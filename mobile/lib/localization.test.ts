import { buildLocalization } from '@/test/support/builders';

test.each([
  [['ca-ES', 'es-ES', 'en-GB'], 'Hoy'],
  [['es-419'], 'Hoy'],
  [['zh-Hans-CN'], 'Today'],
  [[], 'Today'],
])('a phone with languages %j says "%s"', (languageTags, expected) => {
  expect(buildLocalization({ languageTags }).t('common.today')).toBe(expected);
});
