import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';

import { useFriendsStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { ConfirmedAction } from '../ui/ConfirmedAction';
import { StatusLine } from '../ui/StatusLine';
import { AttemptFailure } from './AttemptFailure';
import { ServerButton } from './ServerButton';
import { useAttempt } from './useAttempt';

export function RegenerateCodeControl({ inviteCode }: { inviteCode: string }): ReactElement {
  const startAttempt = useFriendsStore((state) => state.startAttempt);
  const attempt = useAttempt('regenerateCode');
  return (
    <>
      {attempt?.status === 'succeeded' && (
        <StatusLine
          message={translate('friends.code.regenerated', { code: attempt.action.previousCode })}
        />
      )}
      <AttemptFailure attempt={attempt} />
      <ConfirmedAction
        isClosedOnConfirm
        question={translate('friends.code.regenerateQuestion')}
        confirmLabel={translate('friends.code.regenerateConfirm')}
        onConfirm={() => startAttempt({ name: 'regenerateCode', previousCode: inviteCode })}
        renderTrigger={(showQuestion) => (
          <ServerButton
            variant="plain"
            icon={KeyRound}
            label={translate('friends.code.regenerate')}
            isPending={attempt?.status === 'pending'}
            onPress={showQuestion}
          />
        )}
      />
    </>
  );
}
