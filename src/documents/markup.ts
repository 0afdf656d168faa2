import { translate, type TranslationKey } from '../i18n/translate';

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Returns the interface string at `key`, escaped together with its `values`. */
export function translateToHtml(
  key: TranslationKey,
  values?: Record<string, string | number>,
): string {
  return escapeHtml(translate(key, values));
}
