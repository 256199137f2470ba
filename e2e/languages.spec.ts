import { LANGUAGES, sharedTranslations } from '@askyonder/core';
import { readFileSync } from 'node:fs';
import { openSettings, tap } from './support/actions';
import { SMALL_AND_STILL } from './support/options';
import { expect, test } from './support/test';
import { ORDINARY_TEXTS, postEverything } from './tour/content';
import { overflowOn, wordsOn } from './tour/inspect';
import { tourEverything } from './tour/tour';

const RAW_KEY = /^[a-z]\w*(\.\w+)+$|\{\{/;
const ENGLISH_DATE = /\b(ago|Mon|Tue|Wed|Thu|Fri|Sat|Sun)(,|$)/;

const stringsOf = tree =>
  typeof tree === 'string' ? [tree] : Object.values(tree).flatMap(stringsOf);

/** A language's strings, cut at their placeholders. */
function phrasesOf(language) {
  const app = JSON.parse(
    readFileSync(new URL(`../mobile/src/i18n/locales/${language}.json`, import.meta.url), 'utf8'),
  );
  return stringsOf([app, sharedTranslations[language]]).flatMap(text => text.split(/\{\{.*?\}\}/));
}

for (const language of LANGUAGES) {
  test(`acceptance check 11: every screen changes to ${language} without a restart`, async ({
    server,
    phoneOf,
  }) => {
    test.slow();
    const startsIn = language === 'en' ? 'de' : 'en';
    const own = phrasesOf(language).join('\n');
    const foreign = phrasesOf(startsIn).filter(
      phrase => /\p{L}{2}/u.test(phrase) && !own.includes(phrase),
    );
    const isLeftover = text =>
      foreign.some(
        phrase =>
          text === phrase || (phrase.includes(' ') && phrase.length > 6 && text.includes(phrase)),
      ) ||
      (startsIn === 'en' && ENGLISH_DATE.test(text));

    const posts = await postEverything(server, await server.person('Ana'), ORDINARY_TEXTS);
    const phone = await phoneOf('Ana', { ...SMALL_AND_STILL, locale: startsIn });
    await openSettings(phone);
    await expect
      .poll(async () => (await wordsOn(phone.page)).filter(isLeftover).length)
      .toBeGreaterThan(10);
    await tap(
      phone,
      'settings-language-button',
      `language-${language}-option`,
      'language-back-button',
      'settings-back-button',
      'tabs-map-button',
    );

    await tourEverything(phone, server, posts, ORDINARY_TEXTS, async screen => {
      const words = await wordsOn(phone.page);
      expect
        .soft(
          words.filter(text => RAW_KEY.test(text) || isLeftover(text)),
          `untranslated on ${screen}`,
        )
        .toEqual([]);
      expect.soft(await overflowOn(phone.page), `overflowing on ${screen}`).toEqual([]);
    });
  });
}

test('the layout flips with Arabic and back, while the number and the code stay left to right', async ({
  newPhone,
}) => {
  const phone = await newPhone();
  const xOf = async (testId, index = 0) => (await phone.byId(testId).nth(index).boundingBox()).x;
  await phone.byId('signin-number-input').fill('99 100 200');

  for (const [language, mirrored] of [
    ['en', false],
    ['ar', true],
    ['en', false],
  ]) {
    await tap(phone, 'signin-language-button', `language-${language}-option`);
    await expect.poll(async () => (await xOf('language-back-button')) > 200).toBe(mirrored);
    await tap(phone, 'language-back-button');
    expect(await xOf('signin-code-text')).toBeLessThan(await xOf('signin-number-input'));
    await expect(phone.byId('signin-number-input')).toHaveCSS('direction', 'ltr');
    await tap(phone, 'signin-send-button');
    expect(await xOf('otp-input', 0)).toBeLessThan(await xOf('otp-input', 5));
    await tap(phone, 'code-back-button');
  }
});
