import type { ReactElement } from 'react';
import { View } from 'react-native';

import { hasSpeech } from '../../domain/practice/phrases';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { translate } from '../../i18n/translate';
import type { SituationOption } from '../../schemas/content';
import type { PhraseSource } from '../../schemas/savedPhrase';
import { PrepareConversationLink } from '../conversations/PrepareConversationLink';
import { SavePhraseButton } from '../phrases/SavePhraseButton';
import { AppText } from '../ui/AppText';
import { FollowUpDialogue } from './FollowUpDialogue';
import { ListenActions } from './ListenActions';
import { getSpokenOutcome } from './spokenText';

interface OutcomePanelProps {
  option: SituationOption;
  /** Identifies `option` in its situation. */
  source: PhraseSource;
}

/** The outcome and follow-up of an open response. Only a response with speech can be saved. */
export function OutcomePanel({ option, source }: OutcomePanelProps): ReactElement {
  const heading = translate('practice.outcomeHeading');
  useAnnouncement(`${heading}: ${option.outcome}`);
  return (
    <View className="bg-primaryTint px-3.5 pt-3">
      <AppText role="heading" variant="label" color="primary" className="mb-0.5">
        {heading}
      </AppText>
      <AppText hasLongWords>{option.outcome}</AppText>
      <ListenActions
        text={getSpokenOutcome(option)}
        accessibleName={translate('practice.listenToOutcome')}
      >
        {hasSpeech(option.text) && <SavePhraseButton source={source} />}
      </ListenActions>
      {option.followUp && <FollowUpDialogue followUp={option.followUp} source={source} />}
      {hasSpeech(option.text) && <PrepareConversationLink source={source} />}
    </View>
  );
}
