import { useState, type ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { TextField } from '../../components/ui/TextField';
import {
  extractSeed,
  findSeedProblem,
  type SeedProblem,
} from '../../domain/selfCheck/selfCheckSeed';
import { defineDraft, useDraft } from '../../hooks/useDraft';
import { useRouteActions } from '../../hooks/useRouteActions';
import { useSelfCheckStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { LATEST_POOL_VERSION } from '../../content/selfCheckPools';
import { THEME_IDS } from '../../schemas/content';

const SEED_DRAFT = defineDraft<string>();

export function SelfCheckSeedEntryScreen(): ReactElement {
  const { replaceScreen } = useRouteActions();
  const hasAttempt = useSelfCheckStore(({ attempt }) => attempt !== null);
  const draft = useDraft(SEED_DRAFT, '');
  const [problem, setProblem] = useState<SeedProblem | null>(null);

  function changeText(text: string): void {
    draft.setValue(text);
    setProblem(null);
  }

  function submitSeed(): void {
    const seed = extractSeed(draft.value);
    const seedProblem = findSeedProblem(seed, LATEST_POOL_VERSION);
    setProblem(seedProblem);
    if (seedProblem) return;
    replaceScreen('SelfCheckQuestions', { seed });
    draft.discardDraft();
  }

  return (
    <Screen>
      <AppText role="heading" variant="scene">
        {translate('selfCheck.seedEntry.heading')}
      </AppText>
      <AppText color="textMuted" className="mb-2">
        {translate('selfCheck.seedEntry.body', { count: THEME_IDS.length })}
      </AppText>
      {hasAttempt && <Notice isStatic message={translate('selfCheck.seedEntry.replacesAttempt')} />}
      <TextField
        label={translate('selfCheck.seedEntry.label')}
        hint={translate('selfCheck.seedEntry.hint')}
        error={problem ? translate(`selfCheck.seedEntry.problems.${problem}`) : undefined}
        value={draft.value}
        onChangeText={changeText}
        onSubmitEditing={submitSeed}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <Button label={translate('selfCheck.introduction.start')} onPress={submitSeed} />
    </Screen>
  );
}
