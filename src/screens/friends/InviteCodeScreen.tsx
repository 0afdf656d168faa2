import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';

import { FRIEND_MAX_COUNT } from '../../../contract/limits';
import { ConfirmedServerAction } from '../../components/friends/ConfirmedServerAction';
import { FriendsGate } from '../../components/friends/FriendsGate';
import { Screen } from '../../components/layout/Screen';
import { CodeCard } from '../../components/sharing/CodeCard';
import { AppText } from '../../components/ui/AppText';
import { Notice } from '../../components/ui/Notice';
import { StatusLine } from '../../components/ui/StatusLine';
import { useFriendsStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';

export function InviteCodeScreen(): ReactElement {
  const regenerateCode = useFriendsStore((state) => state.regenerateCode);
  const [isRegenerated, setIsRegenerated] = useState(false);

  async function replaceCode(): Promise<void> {
    setIsRegenerated(false);
    await regenerateCode();
    setIsRegenerated(true);
  }

  return (
    <Screen>
      <FriendsGate>
        {({ profile: { inviteCode }, friends }) => (
          <>
            <AppText color="textMuted">
              {translate(
                friends.length >= FRIEND_MAX_COUNT ? 'friends.list.full' : 'friends.code.body',
              )}
            </AppText>
            <CodeCard
              code={inviteCode}
              shareMessage={translate('friends.code.shareMessage', { code: inviteCode })}
            />
            <Notice isStatic message={translate('friends.code.warning')} />
            {isRegenerated && <StatusLine message={translate('friends.code.regenerated')} />}
            <ConfirmedServerAction
              icon={RefreshCw}
              label={translate('friends.code.regenerate')}
              question={translate('friends.code.regenerateQuestion')}
              confirmLabel={translate('friends.code.regenerateConfirm')}
              onConfirm={replaceCode}
            />
          </>
        )}
      </FriendsGate>
    </Screen>
  );
}
