import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackInterceptor } from '../../hooks/useBackInterceptor';
import { useSessionStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import type { SectionResult } from '../../repositories/restore';
import type { RestoreOutcome } from '../../stores/userDataStore';
import { CompanionCard } from '../companion/CompanionCard';
import { Screen } from '../layout/Screen';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { formatSectionResult, hasChanges } from './formatRestore';
import { QuotedTexts } from './QuotedTexts';
import { SectionSummary } from './SectionSummary';

interface RestoreResultProps {
  outcome: RestoreOutcome;
  isFirstRun: boolean;
}

function isRestored(result: SectionResult): boolean {
  return result.choice
    ? result.selection === 'file' || result.choice.isPhoneValueCompleted
    : result.selection !== 'omitted' && hasChanges(result);
}

function isPartlyLeftOut({ selection, choice, counts }: SectionResult): boolean {
  return (
    selection === 'omitted' || counts.skipped > 0 || (choice !== null && selection === 'phone')
  );
}

function getHeadingName(results: SectionResult[]): 'all' | 'some' | 'none' {
  if (!results.some(isRestored)) return 'none';
  return results.some(isPartlyLeftOut) ? 'some' : 'all';
}

/** Summarizes the result of the restore for each section. */
export function RestoreResult({ outcome, isFirstRun }: RestoreResultProps): ReactElement {
  const { results, isReminderLeftOff } = outcome;
  const navigation = useNavigation();
  const enterApp = useSessionStore((state) => state.enterApp);
  const heading = translate(`userData.restore.doneHeading.${getHeadingName(results)}`);
  useAnnouncement(heading);
  // The restore has completed first run, so Back must not return to the Welcome screen.
  useBackInterceptor(isFirstRun, enterApp);

  function openHome(): void {
    if (isFirstRun) enterApp();
    else navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  }

  return (
    <Screen footer={<Button label={translate('userData.restore.goHome')} onPress={openHome} />}>
      <CompanionCard scene="about" title={heading}>
        <AppText color="textMuted">{translate('userData.restore.doneBody')}</AppText>
      </CompanionCard>
      {isReminderLeftOff && (
        <Notice isStatic icon={Bell} message={translate('userData.restore.reminderLeftOff')} />
      )}
      <QuotedTexts kind="skippedTexts" reviews={results} />
      {results.length > 0 && (
        <RowGroup>
          {results.map((result) => (
            <SectionSummary
              key={result.name}
              title={translate(result.label)}
              lines={formatSectionResult(result)}
            />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}
