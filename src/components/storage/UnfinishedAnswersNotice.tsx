import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { ConfirmedAction } from '../ui/ConfirmedAction';
import { Notice } from '../ui/Notice';

interface UnfinishedAnswersNoticeProps {
  message: string;
  onDiscard(): void;
}

/** Shows `message` with a link that calls `onDiscard` after a confirmation. */
export function UnfinishedAnswersNotice({
  message,
  onDiscard,
}: UnfinishedAnswersNoticeProps): ReactElement {
  return (
    <ConfirmedAction
      isClosedOnConfirm
      question={translate('common.discardAnswers.question')}
      confirmLabel={translate('common.discardAnswers.confirm')}
      onConfirm={async () => onDiscard()}
      renderTrigger={(showQuestion) => (
        <Notice
          isStatic
          message={message}
          action={{ label: translate('common.discardAnswers.open'), onPress: showQuestion }}
        />
      )}
    />
  );
}
