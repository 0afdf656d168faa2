import { translate } from '../../i18n/translate';
import type { Situation, SituationOption } from '../../schemas/content';
import { joinLabels } from '../ui/joinLabels';

/** Returns the text that "Ouvir" reads for a scene: its title, the scene and the three responses. */
export function getSpokenScene({ title, text, options }: Situation): string {
  const responses = options.map((option, index) =>
    translate('practice.spokenResponse', { number: index + 1, text: option.text }),
  );
  return [joinLabels(title, text), translate('practice.question'), ...responses].join(' ');
}

/** Returns the text that "Ouvir" reads for an outcome, including its follow-up. */
export function getSpokenOutcome({ outcome, followUp }: SituationOption): string {
  const spokenOutcome = `${translate('practice.outcomeHeading')}: ${outcome}`;
  if (!followUp) return spokenOutcome;
  return joinLabels(
    spokenOutcome,
    translate('practice.followUp.heading'),
    `${translate('practice.followUp.prompt')}: ${followUp.prompt}`,
    `${translate('practice.followUp.reply')}: ${followUp.reply}`,
  );
}
