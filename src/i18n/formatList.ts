import { translate } from './translate';

/** Joins `items` as in "Rafa, Bia e Caio". Hermes lacks `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  const last = items.at(-1) ?? '';
  if (items.length <= 1) return last;
  return translate('common.list', { others: items.slice(0, -1).join(', '), last });
}
