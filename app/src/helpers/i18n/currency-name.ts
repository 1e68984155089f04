import { type Language } from '@tithe/ledger/records';

const names = new Map<Language, Intl.DisplayNames>();

/** The code, then the currency's name where the engine has names: Hermes has none. */
export function currencyName(code: string, language: Language): string {
  if (!('DisplayNames' in Intl)) return code;
  const known = names.get(language) ?? new Intl.DisplayNames(language, { type: 'currency' });
  names.set(language, known);
  return `${code} · ${known.of(code)}`;
}
