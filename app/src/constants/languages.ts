import { LANGUAGES, type Language } from '@tithe/ledger/records';

/** Each language under its own name, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  he: 'עברית',
  ru: 'Русский',
};

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({
  value,
  label: LANGUAGE_NAMES[value],
  testID: `language-${value}`,
}));

export type Direction = 'ltr' | 'rtl';

export const directionOf = (language: Language): Direction => (language === 'he' ? 'rtl' : 'ltr');
