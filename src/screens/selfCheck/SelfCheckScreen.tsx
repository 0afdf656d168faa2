import { useNavigation } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { SelfCheckOverview } from '../../components/selfCheck/SelfCheckOverview';
import { ReadFailureNotice } from '../../components/storage/ReadFailureNotice';
import { UnfinishedAnswersNotice } from '../../components/storage/UnfinishedAnswersNotice';
import { Button } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { createSeed } from '../../domain/selfCheck/selfCheckSeed';
import { useLoadOnFocus } from '../../hooks/useLoadOnFocus';
import { useServices } from '../../hooks/useServices';
import { useSelfCheckStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { LATEST_POOL_VERSION } from '../../content/selfCheckPools';

export function SelfCheckScreen(): ReactElement {
  const navigation = useNavigation();
  const { random } = useServices();
  const { latest, attempt, isAttemptUnsaved, loadSelfChecks, startAttempt } = useSelfCheckStore(
    (state) => state,
  );
  const loadStatus = useLoadOnFocus(loadSelfChecks);

  function openQuestions(seed = createSeed(LATEST_POOL_VERSION, random.getFraction)): void {
    startAttempt(seed);
    navigation.navigate('SelfCheckQuestions', { seed });
  }

  return (
    <Screen
      footer={
        <Button
          label={translate(`selfCheck.introduction.${attempt ? 'resume' : 'start'}`)}
          isDisabled={loadStatus === 'loading'}
          onPress={() => openQuestions(attempt?.seed)}
        />
      }
    >
      {loadStatus === 'failed' && <ReadFailureNotice />}
      {attempt && (
        <UnfinishedAnswersNotice
          message={translate(
            `selfCheck.introduction.${isAttemptUnsaved ? 'unsavedAttemptNote' : 'attemptNote'}`,
            { seed: attempt.seed },
          )}
          onDiscard={() => openQuestions()}
        />
      )}
      {latest && (
        <ListRow
          icon={Compass}
          tone="accent"
          title={translate('selfCheck.introduction.lastResult')}
          onPress={() => navigation.navigate('SelfCheckResult', { result: latest })}
        />
      )}
      <SelfCheckOverview />
      <ListRow
        icon={Users}
        title={translate('selfCheck.introduction.enterSeed')}
        subtitle={translate('selfCheck.introduction.enterSeedDetail')}
        onPress={() => navigation.navigate('SelfCheckSeedEntry')}
      />
    </Screen>
  );
}
