import { foldForSearch, foldNames, type Language } from '@askyonder/core';
import ar from 'cldr-localenames-full/main/ar/territories.json';
import de from 'cldr-localenames-full/main/de/territories.json';
import en from 'cldr-localenames-full/main/en/territories.json';
import es from 'cldr-localenames-full/main/es/territories.json';
import fr from 'cldr-localenames-full/main/fr/territories.json';
import hi from 'cldr-localenames-full/main/hi/territories.json';
import id from 'cldr-localenames-full/main/id/territories.json';
import it from 'cldr-localenames-full/main/it/territories.json';
import ja from 'cldr-localenames-full/main/ja/territories.json';
import ko from 'cldr-localenames-full/main/ko/territories.json';
import nl from 'cldr-localenames-full/main/nl/territories.json';
import pl from 'cldr-localenames-full/main/pl/territories.json';
import pt from 'cldr-localenames-full/main/pt/territories.json';
import ru from 'cldr-localenames-full/main/ru/territories.json';
import tr from 'cldr-localenames-full/main/tr/territories.json';
import uk from 'cldr-localenames-full/main/uk/territories.json';
import vi from 'cldr-localenames-full/main/vi/territories.json';
import zh from 'cldr-localenames-full/main/zh/territories.json';
import { getCountries, getCountryCallingCode, type CountryCode } from 'libphonenumber-js/min';

const NAMES: Record<Language, { localeDisplayNames: { territories: Record<string, string> } }> = {
  en: en.main.en,
  es: es.main.es,
  fr: fr.main.fr,
  de: de.main.de,
  it: it.main.it,
  pt: pt.main.pt,
  nl: nl.main.nl,
  pl: pl.main.pl,
  ru: ru.main.ru,
  uk: uk.main.uk,
  tr: tr.main.tr,
  ar: ar.main.ar,
  hi: hi.main.hi,
  id: id.main.id,
  vi: vi.main.vi,
  ja: ja.main.ja,
  ko: ko.main.ko,
  'zh-Hans': zh.main.zh,
};

export function countryName(country: CountryCode, language: Language) {
  return NAMES[language].localeDisplayNames.territories[country] ?? country;
}

/** The countries whose name, English name, ISO code or calling code matches, in the language's order. */
export function searchCountries(query: string, language: Language) {
  const wanted = foldForSearch(query);
  const { compare } = new Intl.Collator(language);
  return getCountries()
    .map(country => ({
      country,
      name: countryName(country, language),
      callingCode: getCountryCallingCode(country),
    }))
    .filter(({ country, name, callingCode }) =>
      foldNames([name, countryName(country, 'en'), country, callingCode]).includes(wanted),
    )
    .sort((a, b) => compare(a.name, b.name));
}
