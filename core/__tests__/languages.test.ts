import { expect, test } from 'vitest';
import { pickLanguage } from '../src';

test.each([
  [['pt-BR'], 'pt'],
  [['zh-Hans-CN'], 'zh-Hans'],
  [['zh_CN'], 'zh-Hans'],
  [['in-ID'], 'id'],
  [['sv-SE', 'DE-at'], 'de'],
  [['sv'], 'en'],
  [[], 'en'],
])('a phone that prefers %j starts in %s', (tags, language) => {
  expect(pickLanguage(tags)).toBe(language);
});
