/** Each language under its own name. */
export const LANGUAGE_NAMES = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  pt: 'Português',
  nl: 'Nederlands',
  pl: 'Polski',
  ru: 'Русский',
  uk: 'Українська',
  tr: 'Türkçe',
  ar: 'العربية',
  hi: 'हिन्दी',
  id: 'Bahasa Indonesia',
  vi: 'Tiếng Việt',
  ja: '日本語',
  ko: '한국어',
  'zh-Hans': '简体中文',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;
export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

export const directionOf = (language: Language) => (language === 'ar' ? 'rtl' : 'ltr');

// Older Android versions still call Indonesian "in".
const baseOf = (tag: string) =>
  tag
    .toLowerCase()
    .replace(/[-_].*/, '')
    .replace(/^in$/, 'id');

/** The first of someone's preferred BCP 47 tags that we speak, or else English. */
export function pickLanguage(tags: readonly string[]): Language {
  const spoken = tags.flatMap(tag =>
    LANGUAGES.filter(language => baseOf(language) === baseOf(tag)),
  );
  return spoken[0] ?? 'en';
}
