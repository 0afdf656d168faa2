import type { ScaleName } from '../domain/diary/checkIn';
import type { ScaleValue } from '../schemas/moodEntry';
import { translate } from './translate';

/** "muito ruim" */
export function getValueLabel(scale: ScaleName, value: ScaleValue): string {
  return translate(`checkIn.${scale}.values.${value}`);
}

/** "Humor: muito ruim", or "Humor" without a `value`. */
export function getScaleLabel(scale: ScaleName, value?: ScaleValue): string {
  const name = translate(`checkIn.${scale}.name`);
  return value ? `${name}: ${getValueLabel(scale, value)}` : name;
}
