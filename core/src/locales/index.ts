import en from './en.json';

/** The words that the server says too. The app's own are in `mobile/src/i18n/locales`. */
export const sharedTranslations = { en };
export type SharedTranslations = typeof en;
