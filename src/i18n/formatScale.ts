import {
  SCALE_NAMES,
  type ScaleAnswer,
  type ScaleAnswers,
  type ScaleName,
} from '../schemas/moodEntry';
import { translate } from './translate';

/** Returns a label such as "muito ruim", or "não sei" for null. */
export function getValueLabel(scale: ScaleName, answer: ScaleAnswer): string {
  return answer === null
    ? translate('diary.unknown').toLowerCase()
    : translate(`diary.${scale}.values.${answer}`);
}

/** Returns a label such as "Humor: muito ruim", or "Humor" without an `answer`. */
export function getScaleLabel(scale: ScaleName, answer?: ScaleAnswer): string {
  const name = translate(`diary.${scale}.name`);
  return answer === undefined ? name : `${name}: ${getValueLabel(scale, answer)}`;
}

/** Returns a description such as "Humor muito ruim", or "Humor: não sei" for null. */
export function describeAnswer(scale: ScaleName, answer: ScaleAnswer): string {
  return answer === null
    ? getScaleLabel(scale, null)
    : `${getScaleLabel(scale)} ${getValueLabel(scale, answer)}`;
}

/** Returns `describeAnswer` for each scale that has an answer. */
export function describeAnswers(answers: ScaleAnswers): string[] {
  return SCALE_NAMES.flatMap((scale) => {
    const answer = answers[scale];
    return answer === undefined ? [] : [describeAnswer(scale, answer)];
  });
}
