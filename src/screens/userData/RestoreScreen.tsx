import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { CompanionCard } from '../../components/companion/CompanionCard';
import { Screen } from '../../components/layout/Screen';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { RestoreReview } from '../../components/userData/RestoreReview';
import { RestoreStart } from '../../components/userData/RestoreStart';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsScreenFocused } from '../../hooks/useIsActive';
import { useSessionStore } from '../../hooks/useStores';
import { useTapGuard } from '../../hooks/useTapGuard';
import { translate } from '../../i18n/translate';
import type { RestorePreview } from '../../stores/transferActions';

function RestoreResult({ isFirstRun }: { isFirstRun: boolean }): ReactElement {
  const navigation = useNavigation();
  const enterApp = useSessionStore((state) => state.enterApp);
  const isFocused = useIsScreenFocused();
  const guardTap = useTapGuard('mountOrTap');
  const heading = translate('userData.restore.doneHeading');
  useAnnouncement(heading);

  // Entering the app closes every open screen, so it waits while Crisis covers this one.
  useEffect(() => {
    if (isFirstRun && isFocused) enterApp();
  }, [enterApp, isFirstRun, isFocused]);

  function openHome(): void {
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  }

  return (
    <Screen
      footer={
        <Button label={translate('userData.restore.goHome')} onPress={() => guardTap(openHome)} />
      }
    >
      <CompanionCard title={heading}>
        <AppText color="textMuted">{translate('userData.restore.doneBody')}</AppText>
      </CompanionCard>
    </Screen>
  );
}

export function RestoreScreen(): ReactElement {
  const isFirstRun = useSessionStore((state) => state.phase === 'firstRun');
  const [step, setStep] = useState<'start' | RestorePreview | 'restored'>('start');

  if (step === 'start') return <RestoreStart onPicked={setStep} />;
  if (step === 'restored') return <RestoreResult isFirstRun={isFirstRun} />;
  return (
    <RestoreReview
      preview={step}
      isFirstRun={isFirstRun}
      onCancel={() => setStep('start')}
      onRestored={() => setStep('restored')}
    />
  );
}
