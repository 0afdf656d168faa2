import type { Pain } from '../domain/cards/pain';
import { formatList } from './formatList';
import { translate } from './translate';

/** Returns the text of the pain card, such as "Estou com dor na cabeça e nos pés. A dor é forte." */
export function describePain({ regions, level }: Pain): string {
  const names = regions.map((region) => translate(`cards.pain.regions.${region}.phrase`));
  const regionList = formatList(names);
  const locationText = regionList
    ? translate('cards.pain.location', { regions: regionList })
    : translate('cards.builtIn.pain.text');
  if (!level) return locationText;
  const levelName = translate(`cards.pain.levels.${level}`).toLowerCase();
  return `${locationText} ${translate('cards.pain.level', { level: levelName })}`;
}
