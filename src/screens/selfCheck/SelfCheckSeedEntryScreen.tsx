import { type ReactElement } from 'react';

import { DraftNotice } from '../../components/forms/DraftNotice';
import { Screen } from '../../components/layout/Screen';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { TextField } from '../../components/ui/TextField';
import { extractSeed, findSeedProblem } from '../../domain/selfCheck/selfCheckSeed';
import { useForm } from '../../hooks/useForm';
import { useRouteActions } from '../../hooks/useRouteActions';
import { useSelfCheckStore } from '../../hooks/useStores';
import { defineTextDraft } from '../../hooks/useTextForm';
import { translate } from '../../i18n/translate';
import { LATEST_POOL_VERSION } from '../../content/selfCheckPools';
import { THEME_IDS } from '../../schemas/content';

const SEED_DRAFT = defineTextDraft();

export function SelfCheckSeedEntryScreen(): ReactElement {
  const { replaceScreen } = useRouteActions();
  const { attempt, startAttempt } = useSelfCheckStore((state) => state);
  const form = useForm({
    draft: SEED_DRAFT,
    initialValue: { text: '' },
    textFields: { text: {} },
    crisisPolicy: 'ignore',
    findErrors({ text }) {
      const problem = findSeedProblem(extractSeed(text), LATEST_POOL_VERSION);
      return problem ? { text: translate(`selfCheck.seedEntry.problems.${problem}`) } : {};
    },
    onSubmit({ text }) {
      const seed = extractSeed(text);
      startAttempt(seed);
      replaceScreen('SelfCheckQuestions', { seed });
    },
  });

  return (
    <Screen>
      <AppText role="heading" variant="scene">
        {translate('selfCheck.seedEntry.heading')}
      </AppText>
      <AppText color="textMuted" className="mb-2">
        {translate('selfCheck.seedEntry.body', { count: THEME_IDS.length })}
      </AppText>
      {Boolean(attempt?.answers.length) && (
        <Notice isStatic message={translate('selfCheck.seedEntry.replacesAttempt')} />
      )}
      <DraftNotice draft={form} />
      <TextField
        {...form.getField('text')}
        label={translate('selfCheck.seedEntry.label')}
        hint={translate('selfCheck.seedEntry.hint')}
        onSubmitEditing={form.submitForm}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <Button label={translate('selfCheck.introduction.start')} onPress={form.submitForm} />
    </Screen>
  );
}
