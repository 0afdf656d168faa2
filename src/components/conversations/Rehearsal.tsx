import { type ReactElement, useState } from 'react';

import { getTurns, type Turn } from '../../domain/conversations/script';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useRouteActions } from '../../hooks/useRouteActions';
import { translate } from '../../i18n/translate';
import type { Conversation, Exchange } from '../../schemas/conversation';
import { Screen } from '../layout/Screen';
import { SpeakButton } from '../speech/SpeakButton';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { ScrollTarget } from '../ui/ScrollTarget';
import { LinesCard } from './LinesCard';

/** The reply is hidden at first, so that the user can try one from memory. */
function ExchangeTurn({ prompt, reply }: Exchange): ReactElement {
  const [isReplyShown, setIsReplyShown] = useState(false);
  useAnnouncement(isReplyShown ? reply : null);
  return (
    <>
      <Card className="gap-1">
        <AppText role="heading" variant="label" color="textMuted">
          {translate('conversations.editor.prompt')}
        </AppText>
        <AppText hasLongWords variant="scene">{`“${prompt}”`}</AppText>
        <SpeakButton
          text={prompt}
          label={translate('conversations.rehearsal.listen')}
          className="mt-2"
        />
      </Card>
      {isReplyShown ? (
        <ScrollTarget>
          <LinesCard isHero heading={translate('conversations.editor.reply')} lines={[reply]} />
        </ScrollTarget>
      ) : (
        <Button
          variant="secondary"
          label={translate('conversations.rehearsal.showReply')}
          onPress={() => setIsReplyShown(true)}
        />
      )}
    </>
  );
}

function TurnView({ turn }: { turn: Turn }): ReactElement {
  if (turn.type === 'exchange') return <ExchangeTurn prompt={turn.prompt} reply={turn.reply} />;
  const heading = translate(`conversations.parts.${turn.type}Lines`);
  return <LinesCard isHero heading={heading} lines={turn.lines} />;
}

/** Shows one turn at a time. It stores nothing. */
export function Rehearsal({ conversation }: { conversation: Conversation }): ReactElement {
  const { closeScreen } = useRouteActions();
  const [turnIndex, setTurnIndex] = useState(0);
  const turns = getTurns(conversation);
  const turn = turns[turnIndex];
  const isLastTurn = turnIndex >= turns.length - 1;
  const stepLabel = translate('conversations.rehearsal.step', {
    number: turnIndex + 1,
    total: turns.length,
  });
  useAnnouncement(stepLabel);
  useKeepAwake();

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={translate('conversations.rehearsal.previous')}
        isDisabled={turnIndex === 0}
        onPress={() => setTurnIndex(turnIndex - 1)}
      />
      <Button
        label={translate(`conversations.rehearsal.${isLastTurn ? 'finish' : 'next'}`)}
        onPress={isLastTurn ? closeScreen : () => setTurnIndex(turnIndex + 1)}
      />
    </ButtonRow>
  );

  return (
    <Screen key={turnIndex} footer={footer}>
      <AppText variant="label" color="textMuted">
        {stepLabel}
      </AppText>
      <AppText role="heading" variant="heading">
        {conversation.title}
      </AppText>
      {turn && <TurnView turn={turn} />}
      <AppText variant="caption" color="textMuted">
        {translate(`conversations.rehearsal.${turnIndex === 0 ? 'hint' : 'orderHint'}`)}
      </AppText>
    </Screen>
  );
}
