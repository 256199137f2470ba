test('the tests run without what Hermes lacks', () => {
  expect([globalThis.crypto, [].toSorted, Object.groupBy, [].values().map, Intl.Segmenter]).toEqual(
    Array(5).fill(undefined),
  );
});

test('Russian plurals are right where the engine has no Intl.PluralRules', () => {
  expect(Intl.PluralRules).toBeUndefined();
  const { t } = jest.requireActual('../src/i18n/translations').createTranslator('ru');

  expect([1, 2, 5, 21].map(count => t('answers.count', { count }))).toEqual([
    '1 ответ',
    '2 ответа',
    '5 ответов',
    '21 ответ',
  ]);
});
