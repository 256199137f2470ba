import en from './en.json';

export const appTranslations = { en };
