import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppearance } from '../../hooks/useAppearance';
import { translate } from '../../i18n/translate';
import type { FollowUp } from '../../schemas/content';
import type { PhraseSource } from '../../schemas/savedPhrase';
import { SavePhraseButton } from '../phrases/SavePhraseButton';
import { ActionRow } from '../ui/ActionRow';
import { AppText } from '../ui/AppText';

interface FollowUpDialogueProps {
  followUp: FollowUp;
  /** The response that `followUp` continues. */
  source: PhraseSource;
}

/** What the other person may say next, and a reply that the user can save. */
export function FollowUpDialogue({ followUp, source }: FollowUpDialogueProps): ReactElement {
  const { isLargeText } = useAppearance();
  const bubbleClass = `rounded-button bg-surface pt-2.5 ${isLargeText ? 'w-full px-2' : 'max-w-[92%] px-3.5'}`;
  return (
    <View className="gap-2 pb-3.5">
      <AppText role="heading" variant="label" color="primary">
        {translate('practice.followUp.heading')}
      </AppText>
      <View className={`${bubbleClass} self-start rounded-tl pb-2.5`}>
        <AppText variant="label" color="textMuted">
          {translate('practice.followUp.prompt')}
        </AppText>
        <AppText hasLongWords>{`“${followUp.prompt}”`}</AppText>
      </View>
      <View className={`${bubbleClass} self-end rounded-tr border border-primary`}>
        <AppText variant="label" color="textMuted">
          {translate('practice.followUp.reply')}
        </AppText>
        <AppText hasLongWords variant="emphasis">{`“${followUp.reply}”`}</AppText>
        <ActionRow>
          <SavePhraseButton source={{ ...source, isFollowUp: true }} />
        </ActionRow>
      </View>
    </View>
  );
}
