import { I18n } from 'i18n-js';

import { ptBR } from './ptBR';

const LOCALE = 'pt-BR';

/** The dotted path of each string, and of each `{ one, other }` plural, in `Tree`. */
type KeyPath<Tree> = {
  [Key in keyof Tree & (string | number)]: Tree[Key] extends string | { one: string; other: string }
    ? `${Key}`
    : `${Key}.${KeyPath<Tree[Key]>}`;
}[keyof Tree & (string | number)];

export type TranslationKey = KeyPath<typeof ptBR>;

const i18n = new I18n({ [LOCALE]: ptBR }, { locale: LOCALE, defaultLocale: LOCALE });

// The default substitutes repeatedly, so it would expand a placeholder typed in a nickname.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(\w+)\}/g, (placeholder, name: string) => `${values[name] ?? placeholder}`);

/** Returns the interface string at `key`. A `count` value selects the plural form. */
export function translate(key: TranslationKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}
